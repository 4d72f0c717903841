import { decodedRouteSchema, encodeRoute } from '@route-distance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FailureError } from '@/core/errors/failure';
import { insertPoint } from '../edits/add-points';
import { movePoint } from '../edits/move-point';
import { removePoint } from '../edits/remove-point';
import { memoOn, xy } from '../testing/test-drawing';
import { createTestRoads } from '../testing/test-roads';

const WALKED = ['150,110', '250,110'];
const RIDDEN = ['150,130', '250,130'];

function offline() {
  throw new FailureError({ kind: 'offline' });
}

async function withTwoLegs({ mode = 'walk', ...options } = {}) {
  const app = createTestRoads(options);
  app.roads.setMode(mode);
  await app.follow([100, 100], [200, 100], [300, 100]);
  app.calls.length = 0;
  return app;
}

test.each([
  ['a move', (app) => app.drag(xy(200, 100, 200, 180)), ['150,160', '250,160']],
  ['a delete', (app) => app.drag(xy(200, 100), { holdMs: 500 }), ['200,110']],
  [
    'an insert',
    (app) => app.roads.reshape(insertPoint(0, app.ground([140, 90]))),
    ['120,110', '170,110', '250,110'],
  ],
  ['Close loop', (app) => app.roads.closeLoop(), [...WALKED, '200,110']],
  ['choosing Bike', (app) => app.roads.setMode('bike'), RIDDEN],
])('%s finds its roads within one undo step', async (_name, edit, vias) => {
  const app = await withTwoLegs();
  const before = app.draft();
  edit(app);
  await app.answer();
  expect([app.vias(), app.notice()]).toEqual([vias, undefined]);
  app.undo();
  await app.answer();
  expect(app.draft()).toEqual(before);
  app.redo();
  expect(app.vias()).toEqual(vias);
});

test.each([
  ['reverse', 'bike', ['250,160', '150,160'], 2],
  ['reverse', 'walk', ['250,110', '150,110'], 0],
  ['outAndBack', 'bike', [...RIDDEN, '250,160', '150,160'], 2],
  ['outAndBack', 'jog', [...WALKED, '250,110', '150,110'], 0],
])('%s of a %s', async (command, mode, vias, calls) => {
  const app = await withTwoLegs({ mode });
  app.roads[command]();
  await app.answer();
  expect([app.vias(), app.calls.length]).toEqual([vias, calls]);
});

test('in another tool a moved end is joined, a middle point has no spur, and a loop closes straight', async () => {
  const app = await withTwoLegs();
  app.chooseTool('tap');
  app.drag(xy(300, 100, 300, 140));
  app.drag(xy(200, 100, 200, 180));
  app.roads.closeLoop();
  await app.answer();
  expect(app.points()).toEqual(xy(100, 100, 200, 200, 300, 140, 100, 100));
  expect(app.vias()).toEqual(['150,160', '250,160 300,100']);
});

test('a straight leg at a moved point stays straight', async () => {
  const app = await withTwoLegs();
  app.put([300, 300]);
  app.roads.outAndBack();
  app.drag(xy(300, 300, 340, 300));
  app.drag(xy(300, 100, 340, 120));
  await app.answer();
  expect(app.kinds().join(' ')).toBe('road road straight straight road road');
  expect(app.points().slice(2, 5)).toEqual(xy(340, 100, 340, 300, 340, 100));
  expect(app.calls).toHaveLength(1);
});

test('Jog keeps a walk’s roads, and changing back from Bike restores them with no call', async () => {
  const app = await withTwoLegs();
  const { points } = app.draft();
  app.roads.setMode('jog');
  expect(app.calls).toEqual([]);
  app.roads.setMode('bike');
  const onCycleway = ({ lat, lng }) => ({ lat: lat + 0.0005, lng });
  await app.answer(({ from, to }) => ({ geometry: [from, onCycleway(to)] }));
  expect(app.draft().points).not.toEqual(points);
  app.drafts.apply((outline) => ({ ...outline, memos: [memoOn(1)] }));
  app.roads.setMode('walk');
  await app.answer(offline);
  expect([app.draft().points, app.vias()]).toEqual([points, WALKED]);
  expect([app.draft().memos.length, app.calls.length]).toEqual([1, 2]);
});

test('a moved leg with no road is straight, and a notice says why', async () => {
  const app = await withTwoLegs();
  app.drag(xy(200, 100, 200, 180));
  await app.answer(() => (app.calls.length > 1 ? { geometry: [] } : undefined));
  expect(app.kinds()).toEqual(['road', 'straight']);
  expect(app.notice()).toMatchObject({
    title: 'Leg made straight',
    body: 'No road or path joins those points.',
  });
  app.put([300, 300]);
  expect(app.calls).toHaveLength(2);
});

test.each([
  ['a mode change', (app) => app.roads.setMode('walk'), RIDDEN],
  ['Reverse', (app) => app.roads.reverse(), [...RIDDEN].reverse()],
])('%s that fails halfway keeps every old road', async (_name, edit, vias) => {
  const app = await withTwoLegs({ mode: 'bike' });
  edit(app);
  await app.answer(() => (app.calls.length > 1 ? offline() : undefined));
  expect(app.vias()).toEqual(vias);
  expect(app.notice().title).toBe('Old roads kept');
  expect(app.notice().body).toContain('Offline');
});

test('once premium has ended nothing is sent, and the notices say so', async () => {
  let premium = true;
  const app = await withTwoLegs({ isPremium: () => premium });
  premium = false;
  app.roads.setMode('bike');
  await app.answer();
  expect([app.vias(), app.notice().title]).toEqual([WALKED, 'Old roads kept']);
  app.drag(xy(300, 100, 300, 140));
  await app.answer();
  expect([app.kinds(), app.calls]).toEqual([['road', 'straight'], []]);
  expect(app.notice().body).toContain('Premium');
});

test('a reply after Undo is dropped, and Redo asks again', async () => {
  const app = await withTwoLegs();
  app.drag(xy(200, 100, 200, 180));
  app.put([300, 300]);
  app.undo();
  app.undo();
  await app.answer();
  expect(app.vias()).toEqual(WALKED);
  for (const count of [3, 4]) {
    app.redo();
    await app.answer();
    expect([app.vias(), app.points().length]).toEqual([
      ['150,160', '250,160'],
      count,
    ]);
  }
});

test('a tap that waits through a mode change ends on the new mode’s road', async () => {
  const app = await withTwoLegs();
  app.tap([380, 100]);
  app.roads.setMode('bike');
  await app.answer();
  expect(app.vias()).toEqual([...RIDDEN, '340,130']);
});

test('a walk’s road that Undo brings back into a ride is found again', async () => {
  const app = createTestRoads();
  await app.follow([200, 100], [100, 100]);
  app.roads.reverse();
  app.roads.reshape(removePoint(1));
  app.roads.setMode('bike');
  app.undo();
  await app.answer();
  expect(app.vias()).toEqual(RIDDEN.slice(0, 1));
});

test('opening a saved route asks for nothing', async () => {
  const app = await withTwoLegs();
  const saved = decodedRouteSchema.parse({
    ...encodeRoute(app.draft()),
    mode: 'bike',
  });
  app.openSaved(1, saved, 'id');
  await app.answer();
  expect([app.metres(), app.calls]).toEqual([saved.distanceM, []]);
});

test('however edits and replies interleave, each leg ends on its mode’s road, or a notice says not', async () => {
  const commands = {
    tap: (app, _, to) => app.roads.goTo(to),
    move: (app, i, to) => app.roads.reshape(movePoint(i, to)),
    insert: (app, i, to) => i > 0 && app.roads.reshape(insertPoint(i - 1, to)),
    remove: (app, i) =>
      app.points().length > 3 && app.roads.reshape(removePoint(i)),
    mode: (app) =>
      app.roads.setMode(app.draft().mode === 'bike' ? 'walk' : 'bike'),
    reverse: (app) => app.roads.reverse(),
    back: (app) => app.roads.outAndBack(),
    close: (app) => app.roads.closeLoop(),
    undo: (app) => app.points().length > 1 && app.drafts.undo(),
    redo: (app) => app.drafts.redo(),
    answer: (app) => app.answer(),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(commands)), fc.nat(99));
  let checked = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 10 }), async (steps) => {
      const app = await withTwoLegs();
      for (const [i, [name, pick]] of steps.entries()) {
        const to = app.ground([12 + 32 * i, 100 + 4 * pick]);
        await commands[name](app, pick % app.points().length, to);
      }
      await app.answer();
      const { segments, mode } = decodedRouteSchema.parse(
        encodeRoute(app.draft()),
      );
      if (app.notice()) return;
      checked += 1;
      for (const { geometry } of segments) {
        const [, bend] = app.roadFor({
          from: geometry[0],
          to: geometry.at(-1),
          mode,
        }).geometry;
        expect(geometry.map(app.screen)).toContainEqual(app.screen(bend));
      }
    }),
    { numRuns: 500 },
  );
  expect(checked).toBeGreaterThan(450);
});
