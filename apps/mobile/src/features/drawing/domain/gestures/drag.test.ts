import { expect, test } from 'vitest';
import { isClosed } from '../draft';
import { createTestDrawing, xy } from '../testing/test-drawing';

const ROUTE = xy(100, 100, 300, 100, 300, 156);

function withRoute(tool = 'tap') {
  const app = createTestDrawing({ tool });
  app.put(...ROUTE);
  return app;
}

test.each(['tap', 'road'])(
  'in %s a drag keeps its offset, on a still map, with live figures',
  (tool) => {
    const app = withRoute(tool);
    const [before, view] = [app.draft(), app.camera.viewport()];
    app.press(xy(309, 91, 249, 61));
    expect(app.draft()).toBe(before);
    const { distanceM, lastLegM } = app.liveState();
    app.up([249, 61]);
    expect(app.camera.viewport()).toBe(view);
    expect(app.points()).toEqual(xy(100, 100, 240, 70, 300, 156));
    expect(app.metres()).toBeCloseTo(distanceM, 6);
    expect(app.draft().segments[1].lengthM).toBeCloseTo(lastLegM, 6);
    expect(app.notice()).toBeUndefined();
    app.undo();
    expect(app.points()).toEqual(ROUTE);
  },
);

test('a drag from over 14 pt pans, and leaves the route alone', () => {
  const app = withRoute();
  const before = app.draft();
  app.drag(xy(315, 100, 315, 200));
  expect(app.draft()).toBe(before);
  expect(app.points()[1]).toEqual([300, 200]);
});

test.each([3, 6, 20])('a slow nudge of %i pt is a move', (pt) => {
  const app = withRoute();
  app.drag(xy(300, 100, 300 + pt, 100), { stepPt: pt / 50 });
  expect(app.points()).toEqual(xy(100, 100, 300 + pt, 100, 300, 156));
});

test('a rest and then a brisk drag is a move, which stops at the dock', () => {
  const app = withRoute();
  app.drag(xy(300, 100, 320, 100), { holdMs: 400 });
  expect(app.points()[1]).toEqual([320, 100]);
  app.drag(xy(320, 100, 320, 700));
  expect(app.points()[1]).toEqual([320, 550]);
});

test('a nudge and then a rest is a move, not a delete', () => {
  const app = withRoute();
  app.press(xy(300, 100, 306, 100));
  app.wait(900);
  app.up([306, 100]);
  expect(app.points()[1]).toEqual([306, 100]);
});

test.each(['pointer', 'trace'])('in %s a drag needs a long press', (tool) => {
  const app = withRoute(tool);
  app.press(xy(300, 100, 340, 60));
  expect(app.liveState().lifted).toBeUndefined();
  const held = withRoute(tool);
  held.drag(xy(300, 100, 340, 60), { holdMs: 500 });
  expect(held.points()).toEqual(xy(100, 100, 340, 60, 300, 156));
});

test('dragging the midpoint of a leg over 56 pt inserts a vertex', () => {
  const app = createTestDrawing();
  app.put(...xy(100, 100, 158, 100, 158, 154));
  expect(app.marks().handles.filter(({ kind }) => kind === 'leg')).toHaveLength(
    1,
  );
  app.drag(xy(129, 100, 129, 60));
  expect(app.points()).toEqual(xy(100, 100, 129, 60, 158, 100, 158, 154));
});

test('moving the end to the start closes the loop, whose ends then move together', () => {
  const app = withRoute();
  app.put([200, 300]);
  app.press(xy(200, 300, 108, 106));
  expect(app.liveState().ink.ring.kind).toBe('snap');
  app.up([108, 106]);
  expect(isClosed(app.draft())).toBe(true);
  app.drag(xy(100, 100, 94, 100), { stepPt: 0.25 });
  expect(app.points()).toEqual(xy(94, 100, 300, 100, 300, 156, 94, 100));
});

test.each([
  ['moves', xy(300, 100, 340, 60), 0, xy(100, 100, 340, 60, 300, 156)],
  ['deletes', xy(300, 100), 500, xy(100, 100, 300, 156)],
  ['deletes the turn of', xy(300, 156), 500, xy(100, 100, 300, 100)],
  ['deletes the ends of', xy(100, 100), 500, xy(300, 100, 300, 156)],
  [
    'bends',
    xy(200, 100, 200, 60),
    0,
    xy(100, 100, 200, 60, 300, 100, 300, 156),
  ],
])(
  'one gesture %s both ways of an out-and-back',
  (_does, corners, holdMs, out) => {
    const app = withRoute();
    app.roads.outAndBack();
    app.press(corners, { holdMs });
    const { distanceM } = app.liveState();
    app.up(corners.at(-1));
    expect(app.points()).toEqual([...out, ...out.slice(0, -1).reverse()]);
    if (distanceM) expect(app.metres()).toBeCloseTo(distanceM, 6);
  },
);

test('a still long press marks a vertex, and deletes it on release', () => {
  const app = withRoute();
  app.press(xy(308, 108), { holdMs: 499 });
  expect(app.liveState().ink).toBeUndefined();
  app.wait(1);
  expect(app.liveState().ink.ring.kind).toBe('delete');
  expect(app.points()).toEqual(ROUTE);
  app.up([309, 109]);
  expect(app.points()).toEqual(xy(100, 100, 300, 156));
  expect([app.liveState(), app.notice()]).toEqual([{}, undefined]);
});

test('once a marked vertex moves, the mark shows a move, even back at its place', () => {
  const app = withRoute();
  app.press(xy(300, 100, 304, 100, 300, 100), { holdMs: 600 });
  expect(app.liveState().ink.ring.kind).toBe('move');
  app.up([300, 100]);
  expect(app.points()).toEqual(ROUTE);
});

test('a quick tap that a busy app reads late deletes nothing', () => {
  const app = withRoute();
  const lift = app.touch([300, 100], 0, { timeMs: app.clock.now + 80 });
  app.press(xy(300, 100), { holdMs: 900 });
  app.touches.up(lift);
  expect(app.points()).toEqual([...ROUTE, [300, 100]]);
});

test.each([
  ['a second finger', (app) => app.down([50, 400], 1)],
  ['a cancelled touch', (app) => app.touches.cancel()],
  ['a change of tab', (app) => [1, 0].forEach(app.selectTab)],
  ['a change of tool', (app) => app.chooseTool('trace')],
  ['Undo', (app) => app.undo()],
])('%s ends a drag with the vertex back', (_cause, interrupt) => {
  const app = withRoute();
  const before = app.draft();
  app.press(xy(300, 100, 340, 60));
  interrupt(app);
  expect(app.liveState()).toEqual({});
  app.move([360, 60]);
  app.up([360, 60]);
  expect(app.draft()).toBe(before);
});

test('a vertex that has no handle at this zoom gets one closer in', () => {
  const app = createTestDrawing();
  app.put(...xy(100, 100, 120, 100, 120, 150));
  const shown = () =>
    app.marks().handles.filter(({ kind }) => kind === 'vertex');
  expect(shown()).toHaveLength(2);
  app.camera.zoomBy(1, { about: { x: 120, y: 100 } });
  app.wait(200);
  app.drag(xy(130, 100, 130, 60));
  expect(app.points()).toEqual(xy(80, 100, 120, 60, 120, 200));
});
