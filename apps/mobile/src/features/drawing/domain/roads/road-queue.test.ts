import { expect, test, vi } from 'vitest';
import { FailureError } from '@/core/errors/failure';
import { createTestDrawing } from '../testing/test-drawing';

const LIMIT = 'Segments are limited to 4 km; add an intermediate point.';

function withRoads(options) {
  const calls = [];
  const findRoad = (request) =>
    new Promise((resolve, reject) => calls.push({ request, resolve, reject }));
  const app = createTestDrawing({ tool: 'road', findRoad, ...options });
  const settle = () => app.clock.tickAsync(0);
  const answer = (...via) => {
    calls.at(-1).resolve(via.map(app.ground));
    return settle();
  };
  return {
    ...app,
    calls,
    answer,
    settle,
    kinds: () => app.draft().segments.map(({ kind }) => kind),
  };
}

test('without premium a tap adds nothing and asks for nothing', () => {
  const offerPremium = vi.fn();
  const app = withRoads({ isPremium: () => false, offerPremium });
  app.tap([100, 100], [200, 100]);
  expect([app.points(), app.calls]).toEqual([[], []]);
  expect(offerPremium).toHaveBeenCalled();
});

test('the first tap places the start; the line is joined to both taps', async () => {
  const app = withRoads();
  app.drafts.setMode('bike');
  app.tap([100, 100]);
  expect(app.calls).toEqual([]);
  app.tap([200, 100]);
  expect(app.calls[0].request.mode).toBe('bike');
  await app.answer([100, 140], [200, 140]);
  expect(app.kinds()).toEqual(['road']);
  expect(app.points()).toHaveLength(2);
  expect(app.draft().distanceM).toBeCloseTo(900, 0);
});

test('quick taps are answered in order, into the tab that they were made in', async () => {
  const app = withRoads();
  app.tap([100, 100], [200, 100], [300, 100]);
  expect(app.calls).toHaveLength(1);
  app.drafts.select(1);
  await app.answer([150, 120]);
  await app.answer([250, 120]);
  expect(app.points()).toEqual([]);
  app.drafts.select(0);
  expect(app.points()).toEqual([
    [100, 100],
    [200, 100],
    [300, 100],
  ]);
});

test('a reply that lands under a finger loses neither its tap nor an open memo', async () => {
  const app = withRoads();
  app.tap([100, 100], [200, 100]);
  app.down([300, 100]);
  await app.answer([150, 120]);
  app.up([300, 100]);
  app.tools.openMemo({ ids: ['a'] });
  await app.answer([250, 120]);
  expect(app.kinds()).toEqual(['road', 'road']);
  expect(app.tools.state.getState().openMemo).toEqual({ ids: ['a'] });
});

test('a gap over 4 km is refused before any call, and one of 4 km is not', () => {
  const app = withRoads();
  app.tap([100, 0], [100, 800.1]);
  expect([app.calls, app.notice().body]).toEqual([[], LIMIT]);
  app.wait(500);
  app.tap([100, 799.97]);
  expect(app.calls).toHaveLength(1);
});

test.each([
  [
    'a result over 4 km',
    (app) => app.calls[0].resolve([app.ground([150, 600])]),
    LIMIT,
  ],
  [
    'no route',
    (app) => app.calls[0].resolve([]),
    'No road or path joins those points.',
  ],
  [
    'the server’s own 4 km rule',
    (app) =>
      app.calls[0].reject(
        new FailureError({ kind: 'refused', code: 'road-too-long' }),
      ),
    LIMIT,
  ],
  [
    'being offline',
    (app) => app.calls[0].reject(new FailureError({ kind: 'offline' })),
    'Offline — try again when connected.',
  ],
])('%s offers a straight leg, then goes on', async (_cause, fail, message) => {
  const app = withRoads();
  app.tap([100, 100], [200, 100], [300, 100]);
  fail(app);
  await app.settle();
  expect([app.kinds(), app.notice().body]).toEqual([[], message]);
  app.notice().action.run();
  await app.answer([250, 120]);
  expect(app.kinds()).toEqual(['straight', 'road']);
});

test.each([
  ['Undo', (app) => app.undo(), 1],
  ['Clear', (app) => app.drafts.clear(), 0],
])('a reply that arrives after %s is dropped', async (_name, act, left) => {
  const app = withRoads();
  app.tap([100, 100], [200, 100]);
  act(app);
  await app.answer([150, 120]);
  expect(app.points()).toHaveLength(left);
});

test.each([
  [
    'moving',
    [
      [200, 100],
      [200, 50],
    ],
    0,
  ],
  ['deleting', [[200, 100]], 500],
])(
  '%s an end makes the leg straight, with a notice',
  async (_name, path, holdMs) => {
    const app = withRoads();
    app.tap([100, 100], [200, 100]);
    await app.answer([150, 140]);
    app.put([300, 100]);
    app.drag(path, { holdMs });
    expect(app.kinds()).not.toContain('road');
    expect(app.notice().body).toContain('turns straight');
  },
);

test('road geometry does not count towards the 2,000 points', async () => {
  const app = withRoads();
  app.tap([100, 100], [300, 100]);
  await app.answer(
    ...Array.from({ length: 2500 }, (_, i) => [100 + i * 0.08, 110]),
  );
  expect(app.kinds()).toEqual(['road']);
});
