import { expect, test } from 'vitest';
import { notices } from '@/core/notices/notices';
import { isClosed } from '../draft';
import { createTestDrawing, crowd, xy } from '../testing/test-drawing';

const withTrace = (options) => createTestDrawing({ tool: 'trace', ...options });
const CORNER = xy(100, 100, 300, 100, 300, 300);
const isNear = ([x, y], [toX, toY]) => Math.hypot(x - toX, y - toY) <= 2;
const wave = (count) =>
  Array.from({ length: count }, (_, i) => [20 + 5 * i, i % 2 ? 400 : 470]);

test('one finger draws on a still map, keeps corners, and is one undo step', () => {
  const app = withTrace();
  const view = app.camera.viewport();
  app.drag(CORNER);
  app.wait(1000);
  expect(app.camera.viewport()).toBe(view);
  expect(
    CORNER.map((corner) => app.points().some((at) => isNear(at, corner))),
  ).toEqual([true, true, true]);
  expect(Math.abs(app.metres() - 2000)).toBeLessThan(10);
  app.undo();
  expect(app.points()).toEqual([]);
});

test.each([
  ['180 ms late, after 110 pt', xy(100, 300, 210, 300), { stepPt: 10 }],
  ['a second late, after 30 pt', xy(100, 300, 130, 300), { holdMs: 1000 }],
])(
  'a second finger %s makes a pinch, and adds nothing',
  (_when, corners, pace) => {
    const app = withTrace();
    app.put(...CORNER.slice(0, 2));
    const before = app.draft();
    app.press(corners, pace);
    app.down([300, 400], 1);
    expect(app.liveState()).toEqual({});
    app.move([380, 480], 1);
    app.up([380, 480], 1);
    app.up(corners[1]);
    expect(app.draft()).toBe(before);
    expect(app.points()).not.toEqual(CORNER.slice(0, 2));
  },
);

test('a later second finger, and the button under it, are ignored', () => {
  const app = withTrace();
  app.press(CORNER.slice(0, 2));
  app.down([20, 500], 1);
  app.move([60, 400], 1);
  app.up([60, 400], 1);
  app.camera.zoomBy(1);
  app.slide(CORNER.slice(1));
  app.up(CORNER[2]);
  expect(isNear(app.points().at(-1), CORNER[2])).toBe(true);
  expect(Math.abs(app.metres() - 2000)).toBeLessThan(10);
});

test.each([
  ['in the open', xy(100, 400, 110, 400), 0],
  ['of a resting thumb', xy(100, 400, 120, 400), 2000],
  ['on the line', xy(150, 100, 150, 123), 0],
  ['back from the end', xy(300, 265, 310, 265), 0],
])('a slip %s changes nothing', (_where, corners, holdMs) => {
  const app = withTrace();
  app.put(...CORNER);
  const before = app.draft();
  app.drag(corners, { holdMs });
  expect(app.draft()).toBe(before);
  expect(app.liveState()).toEqual({});
});

test('a short stroke from the end counts', () => {
  const app = withTrace();
  app.put(...CORNER);
  app.drag(xy(300, 300, 300, 316));
  expect(app.metres()).toBeCloseTo(2080, -1);
});

test('ink and distance are live, and the route changes only on release', () => {
  const app = withTrace();
  const path = wave(60);
  app.press(path);
  const { ink, distanceM } = app.liveState();
  expect(app.points()).toEqual([]);
  expect(ink.wet[0][0]).toEqual(ink.settled.at(-1).at(-1));
  expect(isNear(Object.values(ink.wet[0].at(-1)), path.at(-1))).toBe(true);
  app.up(path.at(-1));
  expect(Math.abs(distanceM / app.metres() - 1)).toBeLessThan(0.001);
});

test.each([0, 1])(
  'resting on end %i neither deletes nor grabs, and moving on draws',
  (end) => {
    const app = withTrace();
    const route = xy(100, 300, 100, 100);
    const [x, y] = route[end];
    app.put(...route);
    app.drag([[x, y]], { holdMs: 2000 });
    app.drag(xy(x, y, x + 200, y), { holdMs: 2000 });
    expect(app.points()).toEqual(expect.arrayContaining(route));
    expect(Math.abs(app.metres() - 2000)).toBeLessThan(10);
  },
);

test('a stroke that ends at the start shows the snap and closes the loop', () => {
  const app = withTrace();
  app.press([...CORNER, [107, 107]]);
  expect([app.liveState().ink.ring.kind, app.ticks()]).toEqual(['snap', 1]);
  app.up([107, 107]);
  expect(isClosed(app.draft())).toBe(true);
});

test('a stroke that only passes the start does not snap', () => {
  const app = withTrace();
  app.drag([...CORNER, [60, 60]]);
  expect(isNear(app.points().at(-1), [60, 60])).toBe(true);
});

test('a stroke takes its ends from another tab’s', () => {
  const app = withTrace();
  app.put(...CORNER);
  const { points } = app.draft();
  app.selectTab(1);
  app.drag(xy(105, 107, 100, 300, 293, 304));
  expect([0, -1].map((i) => app.draft().points.at(i))).toEqual([
    points[0],
    points[2],
  ]);
});

test.each([
  ['a cancelled touch', (app) => app.touches.cancel()],
  ['a change of tab', (app) => [1, 0].forEach(app.selectTab)],
])('%s ends the stroke and keeps what was drawn', (_cause, interrupt) => {
  const app = withTrace();
  app.press(CORNER);
  interrupt(app);
  app.move([350, 350]);
  app.up([350, 350]);
  expect(isNear(app.points().at(-1), CORNER[2])).toBe(true);
});

test.each([
  ['undo', 2],
  ['clear', 0],
])('%s during a stroke discards it, and leaves %i points', (command, count) => {
  const app = withTrace();
  app.put(...CORNER.slice(0, 2));
  app.press(CORNER.slice(1));
  app[command]();
  app.slide(xy(300, 300, 100, 300));
  app.up([100, 300]);
  expect([app.points().length, app.liveState()]).toEqual([count, {}]);
});

test('a stroke stops at the dock’s edge', () => {
  const app = withTrace();
  app.drag(xy(100, 350, 100, 700, 300, 400), { stepPt: 17 });
  expect(Math.abs(app.metres() - 1000)).toBeLessThan(10);
});

test.each([
  ['the right edge', xy(100, 200, 360, 200), true],
  ['the top bar', xy(100, 300, 100, 90), true],
  ['the dock', xy(100, 300, 120, 600), true],
  ['the zoom buttons', xy(100, 470, 300, 470), true],
  ['the zoom buttons, from above', xy(370, 150, 370, 420), true],
  ['the edge, from under the buttons', xy(345, 540, 345, 460), true],
  ['nowhere near an edge', xy(100, 200, 340, 200), false],
  ['along an edge', xy(380, 150, 380, 400), false],
  ['away from an edge', xy(399, 200, 360, 200), false],
])(
  'after a stroke heading for %s, the map follows: %j %s',
  (_where, corners, follows) => {
    const app = withTrace();
    app.drag(corners);
    app.wait(1000);
    expect(isNear(app.points().at(-1), follows ? [200, 300] : corners[1])).toBe(
      true,
    );
  },
);

test('a touch that begins while the map follows draws nothing', () => {
  const app = withTrace();
  app.drag(xy(100, 200, 380, 200));
  const before = app.draft();
  app.wait(100);
  app.drag(xy(300, 200, 300, 400));
  expect(app.draft()).toBe(before);
  expect(isNear(app.points().at(-1), [200, 300])).toBe(true);
});

test('a resting finger adds no length', () => {
  const app = withTrace();
  app.press(xy(100, 100, 200, 100));
  for (let i = 0; i < 600; i++) {
    app.wait(16);
    app.move([200 + Math.sin(i * 1.1), 100 + Math.cos(i * 0.9)]);
  }
  app.slide(xy(200, 100, 300, 100));
  app.up([300, 100]);
  expect(Math.abs(app.metres() - 1000)).toBeLessThan(10);
});

test('stored points are 5 m apart, and the lift-off point is kept', () => {
  const app = withTrace({ spot: { lat: 0, lng: 0, zoom: 19 } });
  app.drag([...CORNER, [280, 300]]);
  const lengths = app.draft().segments.map(({ lengthM }) => lengthM);
  expect(Math.min(...lengths)).toBeGreaterThanOrEqual(5);
  expect(isNear(app.points().at(-1), [280, 300])).toBe(true);
});

test('at 2,000 points the stroke stops, keeps its part, and toasts once', () => {
  const app = withTrace();
  app.put(...crowd(1990));
  const toasts = [];
  const stop = notices.subscribe(({ current }) => toasts.push(current.body));
  app.drag(wave(40));
  stop();
  expect(app.points()).toHaveLength(2000);
  expect(toasts).toEqual(['A route holds at most 2,000 points.']);
});

test('a small, winding stroke brings the hint to zoom in', () => {
  const app = withTrace();
  app.drag(xy(100, 100, 140, 105, 100, 115, 140, 125, 100, 135, 140, 145), {
    stepPt: 2,
  });
  expect(app.hints.state.getState().tip).toBe('zoom');
});
