import { expect, test } from 'vitest';
import { isClosed } from './draft';
import { createDesk } from './testing/desk';

function pointerDesk(...points) {
  const desk = createDesk({ tool: 'pointer' });
  desk.put(...points);
  return { ...desk, aim: () => desk.pointer.state.getState() };
}

test('Add puts the point under the crosshair, wherever the open map is', () => {
  const desk = pointerDesk();
  desk.pointer.add();
  desk.camera.setOpenArea({ x: 0, y: 50, width: 400, height: 550 });
  desk.pointer.add();
  expect(desk.points()).toEqual([
    [200, 300],
    [200, 325],
  ]);
});

test('the zoom buttons and a pinch keep the spot under the crosshair', () => {
  const desk = pointerDesk([200, 300]);
  const { zoom } = desk.camera.viewport();
  desk.camera.zoomBy(1, { eased: true });
  desk.down([20, 500]);
  desk.down([70, 500], 1);
  desk.move([220, 500], 1);
  expect(desk.camera.viewport().zoom).toBeCloseTo(zoom + 3);
  expect(desk.points()).toEqual([[200, 300]]);
});

test('the next leg shows with its length, and is not counted', () => {
  const desk = pointerDesk([100, 300], [200, 300]);
  desk.aimAt([200, 260]);
  expect(desk.aim().leg.lengthM).toBeCloseTo(200, 0);
  expect(desk.aim().leg.totalM).toBeCloseTo(700, 0);
  expect(desk.aim().leg.line).toHaveLength(2);
  expect(desk.draft().distanceM).toBeCloseTo(500, 0);
  expect(desk.liveState().distanceM).toBeUndefined();
});

test('Add without moving, and a tap on the map, add nothing', () => {
  const desk = pointerDesk();
  desk.pointer.add();
  desk.pointer.add();
  desk.tap([50, 50]);
  expect(desk.points()).toHaveLength(1);
});

test('a slow pan is stopped dead, and a fling glides', () => {
  const desk = pointerDesk();
  desk.drag(
    [
      [100, 100],
      [300, 100],
    ],
    { stepPt: 20 },
  );
  expect(desk.map.stopGlide).not.toHaveBeenCalled();
  desk.drag(
    [
      [100, 100],
      [300, 100],
    ],
    { stepPt: 4 },
  );
  expect(desk.map.stopGlide).toHaveBeenCalledOnce();
});

test('near the start the crosshair shows the snap, and Add closes the loop', () => {
  const desk = pointerDesk([100, 100], [300, 100], [200, 300]);
  desk.aimAt([110, 100]);
  expect(desk.aim().closes).toBe(true);
  desk.pointer.add();
  expect(isClosed(desk.draft())).toBe(true);
  expect(desk.aim().closes).toBeFalsy();
});

test('over a vertex, Move picks it up and Place puts it down', () => {
  const desk = pointerDesk([100, 300], [205, 300], [300, 300]);
  const before = desk.draft();
  desk.pointer.pickUp();
  expect(desk.liveState().distanceM).toBeCloseTo(before.distanceM, 3);
  desk.aimAt([200, 200]);
  expect(desk.draft()).toBe(before);
  desk.pointer.place();
  expect(desk.points()).toEqual([
    [95, 400],
    [200, 300],
    [295, 400],
  ]);
  expect(desk.liveState()).toEqual({});
});

test('a change of tool puts a carried vertex back', () => {
  const desk = pointerDesk([100, 300], [200, 300]);
  const before = desk.draft();
  desk.pointer.pickUp();
  desk.aimAt([200, 200]);
  desk.session.setState({ tool: 'tap' });
  expect([desk.aim(), desk.liveState(), desk.draft()]).toEqual([
    {},
    {},
    before,
  ]);
});

test('over a vertex, Delete removes it; elsewhere it is not offered', () => {
  const desk = pointerDesk([100, 300], [200, 300], [300, 200]);
  desk.pointer.remove();
  expect(desk.points()).toEqual([
    [100, 300],
    [300, 200],
  ]);
  expect(desk.aim().over).toBeUndefined();
});
