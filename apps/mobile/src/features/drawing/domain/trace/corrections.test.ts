import { roundPoint } from '@route-distance/contract';
import { expect, test } from 'vitest';
import { isClosed } from '../draft';
import { activeTabOf } from '../drafts';
import { appendRoad } from '../edits/add-points';
import { putMemo } from '../edits/memos';
import { createTestDrawing, memoOn, xy } from '../testing/test-drawing';

const STREET = xy(60, 300, 200, 300, 340, 300);
const DETOUR = xy(120, 300, 120, 200, 260, 200, 260, 300);

function traced(...route) {
  const app = createTestDrawing({ tool: 'trace' });
  app.put(...route);
  return app;
}

/** The route has these corners, each to within 2 pt. */
function expectCorners(app, corners) {
  const near = (at, i) =>
    corners[i] && Math.hypot(at[0] - corners[i][0], at[1] - corners[i][1]) <= 2
      ? corners[i]
      : at;
  expect(app.points().map(near)).toEqual(corners);
}

const dimmed = (app) =>
  app
    .liveState()
    .ink.dimmed?.flat()
    .map(({ x, y }) => [Math.round(x), Math.round(y)]);

test.each([
  ['with', DETOUR],
  ['against', [...DETOUR].reverse()],
])(
  'a stroke from line to line, drawn %s the route, replaces the stretch between',
  (_way, corners) => {
    const app = traced(...STREET);
    app.drafts.apply(putMemo(memoOn(1)));
    const before = app.draft();
    app.press(corners);
    const { distanceM } = app.liveState();
    expect(dimmed(app)).toEqual(xy(120, 300, 200, 300, 260, 300));
    app.up(corners.at(-1));
    expectCorners(app, [STREET[0], ...DETOUR, STREET[2]]);
    expect(app.metres()).toBeCloseTo(distanceM, -1);
    expect(app.draft().memos[0].pointIdx).toBe(4);
    app.undo();
    expect(app.draft()).toEqual(before);
  },
);

test('near the line the ink stays under the finger, and a ring shows where it joins', () => {
  const app = traced(...STREET);
  app.press([...DETOUR.slice(0, 3), [260, 285]]);
  const { wet, ring } = app.liveState().ink;
  expect([wet[0].at(-1).y, ring.at.y].map(Math.round)).toEqual([285, 300]);
});

test('a stroke that comes back to where it left adds a loop there', () => {
  const app = traced(...STREET);
  const loop = xy(200, 300, 150, 200, 250, 200, 200, 300);
  app.drag(loop);
  expectCorners(app, [STREET[0], ...loop, STREET[2]]);
});

test('a stroke from the line into the open replaces the rest, which can be restored', () => {
  const app = traced(...STREET);
  app.press(xy(260, 303, 260, 150));
  expect(dimmed(app)).toEqual(xy(260, 300, 340, 300));
  app.up([260, 150]);
  expectCorners(app, xy(60, 300, 200, 300, 260, 300, 260, 150));
  expect(activeTabOf(app.drafts.state.getState()).earlier).toHaveLength(1);
  app.restore(0);
  expect(app.points()).toEqual(STREET);
});

test('a stroke from just before the end takes back an overshoot', () => {
  const app = traced(...STREET);
  app.drag(xy(305, 300, 305, 150));
  expectCorners(app, xy(60, 300, 200, 300, 305, 300, 305, 150));
});

test('a stroke from the start extends the route before it, and memos keep their point', () => {
  const app = traced(...STREET);
  app.drafts.apply(putMemo(memoOn(0)));
  app.drag(xy(66, 304, 60, 280, 60, 150, 160, 150));
  expect(app.points().slice(-3)).toEqual(STREET);
  expect(app.points()[0]).toEqual([160, 150]);
  expect(app.metres()).toBeCloseTo(2650, -1.3);
  expect(app.points()[app.draft().memos[0].pointIdx]).toEqual(STREET[0]);
});

test.each([-15, -6, 0, 15])(
  'six strokes that restart %i pt along a street add up to its length',
  (offPt) => {
    const app = traced();
    for (let i = 0; i < 6; i++)
      app.drag(xy(60 + 45 * i + (i && offPt), 300, 105 + 45 * i, 300));
    expect(app.metres()).toBeCloseTo(1350, -1);
  },
);

test.each([340, 328])(
  'drawing back from x = %i doubles back from the end',
  (x) => {
    const app = traced(...STREET);
    app.drag(xy(x, 300, 140, 300));
    expectCorners(app, [...STREET, [140, 300]]);
  },
);

test('near the end a stroke goes on, whatever earlier lap lies there', () => {
  const lap = xy(100, 300, 300, 300, 300, 150, 200, 150, 200, 275);
  const app = traced(...lap);
  app.drag(xy(200, 300, 200, 450));
  expect(app.points().slice(0, 5)).toEqual(lap);
  expect(app.metres()).toBeCloseTo(3750, -1);
});

test('on an out-and-back, a redraw takes the way back', () => {
  const app = traced(...STREET);
  app.roads.outAndBack();
  app.drag(DETOUR);
  expectCorners(app, [...STREET, ...[...DETOUR].reverse(), STREET[0]]);
});

test('on a loop, a redraw never takes the stretch across the start', () => {
  const app = traced(...xy(100, 100, 300, 100, 300, 300, 100, 300, 100, 100));
  app.drag(xy(100, 200, 200, 200, 200, 100));
  expectCorners(app, xy(100, 100, 200, 100, 200, 200, 100, 200, 100, 100));
  expect(isClosed(app.draft())).toBe(true);
});

test('a redraw within a road leg keeps the road on both sides', () => {
  const app = traced(STREET[0]);
  const via = xy(80, 340, 100, 300, 280, 300, 310, 340).map((at) =>
    roundPoint(app.ground(at)),
  );
  app.drafts.apply(appendRoad({ via }, app.ground(STREET[2])));
  app.drag(DETOUR);
  expectCorners(app, [STREET[0], ...DETOUR, STREET[2]]);
  expect(app.draft().roads).toEqual([
    { fromIdx: 0, via: via.slice(0, 2) },
    { fromIdx: 4, via: via.slice(2) },
  ]);
});

test('a full route can be redrawn to fewer points, and refuses a redraw to more', () => {
  const dense = Array.from({ length: 1997 }, (_, i) => [60 + i / 20, 300]);
  const app = traced(...dense, ...xy(370, 300, 380, 300, 390, 300));
  const before = app.draft();
  app.drag(xy(220, 300, 260, 200, 300, 300));
  expect([app.draft(), app.notice().title]).toEqual([before, 'Route is full']);
  app.drag(DETOUR);
  expect(app.points().length).toBeLessThan(1210);
});

test.each([
  ['in the open', xy(100, 150, 300, 150), 'Add', 4],
  ['on the line', xy(200, 300, 200, 150), 'Replace', 3],
])(
  'with the end off screen, a stroke %s is only offered',
  (_where, corners, label, count) => {
    const app = traced(...xy(60, 300, 900, 300));
    const before = app.draft();
    app.drag(corners);
    expect(app.draft()).toBe(before);
    app.wait(1000);
    expect(app.liveState().ink.wet).toHaveLength(2);
    expect(app.notice().action.label).toBe(label);
    app.notice().action.run();
    expect(app.points()).toHaveLength(count);
  },
);

test.each([
  ['the system', DETOUR.slice(0, 3), 'cancel'],
  ['the dock', xy(120, 300, 120, 560, 260, 560, 260, 300), 'up'],
  ['a flick', xy(120, 300, 120, 270), 'up'],
])('a redraw that %s cuts short is only offered', (_cause, corners, end) => {
  const app = traced(...STREET);
  app.press(corners);
  app.touches[end](app.touch(corners.at(-1)));
  expect([app.points(), app.notice().action.label]).toEqual([
    STREET,
    'Replace',
  ]);
});

test.each([
  ['Undo', (app) => app.undo()],
  ['another tool', (app) => app.chooseTool('tap')],
  ['a sheet', (app) => app.camera.setSheet({ heightPt: 0 })],
  ['a zoom', (app) => app.camera.zoomBy(1)],
])('%s ends an offer, and does no more to the route', (_what, act) => {
  const app = traced(...xy(60, 300, 900, 300));
  const before = app.draft();
  app.drag(xy(100, 150, 300, 150));
  act(app);
  expect([app.notice(), app.liveState()]).toEqual([undefined, {}]);
  expect(app.draft()).toBe(before);
});

test('a redraw of most of a route keeps the old one among the earlier drafts', () => {
  const app = traced(...STREET);
  app.drag(xy(60, 300, 200, 100, 340, 300));
  app.restore(0);
  expect(app.points()).toEqual(STREET);
});

test('going on just after a U-turn keeps its tip', () => {
  const app = traced(...xy(60, 300, 300, 300, 280, 304));
  app.drag(xy(284, 300, 100, 304));
  expect(app.points()).toContainEqual([300, 300]);
});

test('a stroke in the open goes on by a joining leg that shows and counts', () => {
  const app = traced([100, 300]);
  app.press(xy(100, 100, 300, 100));
  expect(app.liveState().distanceM).toBeCloseTo(2000, -1);
  expect(app.liveState().ink.wet[1][0].y).toBeCloseTo(300, 0);
});
