import { expect, test } from 'vitest';
import { isClosed } from '../draft';
import { createTestDrawing, crowd, xy } from '../testing/test-drawing';

function withPointer(...numbers) {
  const app = createTestDrawing({ tool: 'pointer' });
  app.put(...xy(...numbers));
  return { ...app, aim: app.pointer.state.getState };
}

function turnPhone({ camera }) {
  camera.resize({ width: 800, height: 400 });
  camera.setOpenArea({ x: 0, y: 0, width: 440, height: 400 });
}

test('Add puts the point under the crosshair, which keeps its spot as layout shifts', () => {
  const app = withPointer();
  app.pointer.add();
  expect(app.points()).toEqual([[200, 300]]);
  app.camera.setOpenArea({ x: 0, y: 50, width: 400, height: 550 });
  expect(app.points()).toEqual([[200, 325]]);
  turnPhone(app);
  expect(app.points()).toEqual([[220, 200]]);
});

test('Add stops a glide, and the point stays under the crosshair', () => {
  const app = withPointer();
  app.drag(xy(100, 100, 300, 100), { stepPt: 20 });
  app.wait(100);
  app.pointer.add();
  app.wait(3000);
  expect(app.points()).toEqual([[200, 300]]);
});

test('the zoom buttons, the wheel and a pinch keep the spot under the crosshair', () => {
  const app = withPointer(200, 300);
  const { zoom } = app.camera.viewport();
  app.camera.zoomBy(1, { eased: true });
  app.touches.wheel(1, { x: 20, y: 70 });
  app.down([20, 500]);
  app.down([70, 500], 1);
  app.move([220, 500], 1);
  expect(app.camera.viewport().zoom).toBeCloseTo(zoom + 4);
  expect(app.points()).toEqual([[200, 300]]);
});

test.each([
  [2, 0.05],
  [4, 4],
  [14, 14],
])('a drag of %i pt moves the map by just that', (pt, stepPt) => {
  const app = withPointer(200, 300);
  app.drag(xy(200, 300, 200 + pt, 300), { stepPt });
  app.wait(3000);
  expect(app.points()).toEqual([[200 + pt, 300]]);
});

test.each([1, 2])(
  '%i still taps bring their spot under the crosshair',
  (count) => {
    const app = withPointer();
    const ground = app.ground([80, 120]);
    app.tap(...Array(count).fill([80, 120]));
    expect(app.points()).toEqual([]);
    app.pointer.add();
    app.pointer.add();
    expect([app.screen(ground), ...app.points()]).toEqual(
      xy(200, 300, 200, 300),
    );
  },
);

test('the next leg shows with its length, and is not counted', () => {
  const app = withPointer(100, 300, 200, 300);
  app.aimAt([200, 260]);
  expect(app.aim().leg.lengthM).toBeCloseTo(200, 0);
  expect(app.aim().leg.totalM).toBeCloseTo(700, 0);
  expect(app.metres()).toBeCloseTo(500, 0);
  expect(app.liveState().distanceM).toBeUndefined();
});

test('a full route has no next leg', () => {
  expect(withPointer(...crowd(2000).flat()).aim().leg).toBeUndefined();
});

test('near the start the crosshair shows the snap, and Add closes the loop', () => {
  const app = withPointer(100, 100, 300, 100, 200, 300);
  app.aimAt([110, 100]);
  expect(app.aim().snap).toBe('start');
  app.pointer.add();
  app.pointer.add();
  expect(isClosed(app.draft())).toBe(true);
  expect(app.points()).toHaveLength(4);
});

test('on the line, it gives the distance from the start at each pass', () => {
  const app = withPointer(100, 305, 400, 305);
  app.roads.outAndBack();
  expect(app.aim().over.alongM.map(Math.round)).toEqual([500, 2500]);
  expect(app.aim().over.kind).toBe('leg');
});

test('Move picks up the line where there is no vertex', () => {
  const app = withPointer(150, 300, 400, 300);
  app.pointer.remove();
  app.pointer.pickUp();
  app.aimAt([200, 200]);
  app.pointer.place();
  expect(app.points()).toEqual(xy(150, 400, 200, 300, 400, 400));
});

test('over a vertex, Move picks it up and Place puts it down', () => {
  const app = withPointer(100, 300, 205, 300, 300, 300);
  const before = app.draft();
  app.pointer.pickUp();
  expect(app.liveState().distanceM).toBeCloseTo(before.distanceM, 3);
  app.drag(xy(50, 100, 50, 200));
  expect(app.draft()).toBe(before);
  app.pointer.place();
  app.wait(500);
  expect(app.points()).toEqual(xy(95, 400, 200, 300, 295, 400));
  expect(app.liveState()).toEqual({});
});

test('turning the phone during Move leaves the point where it is', () => {
  const app = withPointer(100, 300, 200, 300, 300, 200);
  const { points } = app.draft();
  app.pointer.pickUp();
  turnPhone(app);
  app.pointer.place();
  expect(app.draft().points).toBe(points);
});

test.each([
  ['a change of tool', (app) => app.chooseTool('tap')],
  ['Undo', (app) => app.undo()],
  ['a sheet', (app) => app.camera.setSheet({ heightPt: 0 })],
])('%s puts a carried vertex back, and does no more', (_cause, interrupt) => {
  const app = withPointer(100, 300, 200, 300);
  const before = app.draft();
  app.pointer.pickUp();
  app.aimAt([200, 200]);
  interrupt(app);
  expect([app.aim().carrying, app.liveState()]).toEqual([undefined, {}]);
  expect(app.draft()).toBe(before);
});

test('Delete takes the nearer of two points 10 m apart, though it has no handle', () => {
  const app = withPointer(198, 100, 198, 300, 200, 300, 300, 300);
  expect(app.aim().over).toMatchObject({ kind: 'vertex', index: 2 });
  app.pointer.remove();
  expect(app.points()).toEqual(xy(198, 100, 198, 300, 300, 300));
});

test('stepping visits every point in order, where the route repeats itself too', () => {
  const app = withPointer(50, 100, 100, 100, 100, 150);
  app.roads.outAndBack();
  const visited = [1, 1, 1, 1, 1, 1, -1].map(
    (by) => app.pointer.step(by).index,
  );
  expect(visited).toEqual([0, 1, 2, 3, 4, 4, 3]);
  expect(app.points()[3]).toEqual([200, 300]);
});
