import { expect, test, vi } from 'vitest';
import { FailureError } from '@/core/errors/failure';
import { createDesk } from './testing/desk';

const LIMIT = 'Segments are limited to 4 km; add an intermediate point.';

function roadDesk(options) {
  const calls = [];
  const findRoad = (request) =>
    new Promise((resolve, reject) => calls.push({ request, resolve, reject }));
  const desk = createDesk({ tool: 'road', findRoad, ...options });
  desk.gate.mayFollowRoads = () => true;
  const settle = () => vi.advanceTimersByTimeAsync(0);
  const answer = (...via) => {
    calls.at(-1).resolve(via.map(desk.ground));
    return settle();
  };
  return {
    ...desk,
    calls,
    answer,
    settle,
    kinds: () => desk.draft().segments.map(({ kind }) => kind),
  };
}

test('without premium a tap adds nothing and asks for nothing', () => {
  const desk = roadDesk();
  desk.gate.mayFollowRoads = () => false;
  desk.tap([100, 100], [200, 100]);
  expect([desk.points(), desk.calls]).toEqual([[], []]);
});

test('the first tap places the start; the line is joined to both taps', async () => {
  const desk = roadDesk();
  desk.drafts.setMode('bike');
  desk.tap([100, 100]);
  expect(desk.calls).toEqual([]);
  desk.tap([200, 100]);
  expect(desk.calls[0].request.mode).toBe('bike');
  await desk.answer([100, 140], [200, 140]);
  expect(desk.kinds()).toEqual(['road']);
  expect(desk.points()).toHaveLength(2);
  expect(desk.draft().distanceM).toBeCloseTo(900, 0);
});

test('quick taps are answered in order, into the tab that they were made in', async () => {
  const desk = roadDesk();
  desk.tap([100, 100], [200, 100], [300, 100]);
  expect(desk.calls).toHaveLength(1);
  desk.drafts.select(1);
  await desk.answer([150, 120]);
  await desk.answer([250, 120]);
  expect(desk.points()).toEqual([]);
  desk.drafts.select(0);
  expect(desk.points()).toEqual([
    [100, 100],
    [200, 100],
    [300, 100],
  ]);
});

test('a reply that lands under a finger loses neither its tap nor an open memo', async () => {
  const desk = roadDesk();
  desk.tap([100, 100], [200, 100]);
  desk.down([300, 100]);
  await desk.answer([150, 120]);
  desk.up([300, 100]);
  desk.session.setState({ openMemo: { pointIdx: 0 } });
  await desk.answer([250, 120]);
  expect(desk.kinds()).toEqual(['road', 'road']);
  expect(desk.session.getState().openMemo).toEqual({ pointIdx: 0 });
});

test('a gap over 4 km is refused before any call, and one of 4 km is not', () => {
  const desk = roadDesk();
  desk.tap([100, 0], [100, 800.1]);
  expect([desk.calls, desk.notice().body]).toEqual([[], LIMIT]);
  desk.tap([100, 799.97]);
  expect(desk.calls).toHaveLength(1);
});

test.each([
  [
    'a result over 4 km',
    (desk) => desk.calls[0].resolve([desk.ground([150, 600])]),
    LIMIT,
  ],
  [
    'no route',
    (desk) => desk.calls[0].resolve([]),
    'No road or path joins those points.',
  ],
  [
    'the server’s own 4 km rule',
    (desk) =>
      desk.calls[0].reject(
        new FailureError({ kind: 'refused', code: 'road-too-long' }),
      ),
    LIMIT,
  ],
  [
    'being offline',
    (desk) => desk.calls[0].reject(new FailureError({ kind: 'offline' })),
    'Offline — try again when connected.',
  ],
])('%s offers a straight leg, then goes on', async (_cause, fail, message) => {
  const desk = roadDesk();
  desk.tap([100, 100], [200, 100], [300, 100]);
  fail(desk);
  await desk.settle();
  expect([desk.kinds(), desk.notice().body]).toEqual([[], message]);
  desk.notice().action.run();
  await desk.answer([250, 120]);
  expect(desk.kinds()).toEqual(['straight', 'road']);
});

test.each([
  ['Undo', (desk) => desk.undo(), 1],
  ['Clear', (desk) => desk.drafts.clear(), 0],
])('a reply that arrives after %s is dropped', async (_name, act, left) => {
  const desk = roadDesk();
  desk.tap([100, 100], [200, 100]);
  act(desk);
  await desk.answer([150, 120]);
  expect(desk.points()).toHaveLength(left);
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
    const desk = roadDesk();
    desk.tap([100, 100], [200, 100]);
    await desk.answer([150, 140]);
    desk.put([300, 100]);
    desk.drag(path, { holdMs });
    expect(desk.kinds()).not.toContain('road');
    expect(desk.notice().body).toContain('turns straight');
  },
);

test('road geometry does not count towards the 2,000 points', async () => {
  const desk = roadDesk();
  desk.tap([100, 100], [300, 100]);
  await desk.answer(
    ...Array.from({ length: 2500 }, (_, i) => [100 + i * 0.08, 110]),
  );
  expect(desk.kinds()).toEqual(['road']);
});
