import { expect, test } from 'vitest';
import { notices } from '@/core/notices/notices';
import { isClosed } from '../draft';
import { createDesk, crowd } from '../testing/desk';

const traceDesk = (options) => createDesk({ tool: 'trace', ...options });
const CORNER = [
  [100, 100],
  [300, 100],
  [300, 300],
];
const isNear = ([x, y], [toX, toY], reach = 2) =>
  Math.hypot(x - toX, y - toY) <= reach;
const wave = (count) =>
  Array.from({ length: count }, (_, i) => [20 + 6 * i, i % 2 ? 450 : 520]);

test('one finger draws on a still map, keeps corners, and is one undo step', () => {
  const desk = traceDesk();
  const view = desk.camera.viewport();
  desk.drag(CORNER);
  expect(desk.camera.viewport()).toEqual(view);
  expect(
    CORNER.every((corner) =>
      desk.points().some((point) => isNear(point, corner)),
    ),
  ).toBe(true);
  expect(Math.abs(desk.draft().distanceM - 2000)).toBeLessThan(10);
  desk.undo();
  expect(desk.points()).toEqual([]);
});

test('two fingers within 150 ms pan and zoom, and add nothing', () => {
  const desk = traceDesk();
  const { zoom } = desk.camera.viewport();
  const between = desk.ground([170, 100]);
  desk.down([100, 100]);
  desk.slide([
    [100, 100],
    [120, 100],
  ]);
  desk.down([220, 100], 1);
  desk.move([100, 200]);
  desk.move([300, 200], 1);
  desk.up([100, 200]);
  desk.move([350, 400], 1);
  desk.up([350, 400], 1);
  expect(desk.points()).toEqual([]);
  expect(desk.camera.viewport().zoom).toBeCloseTo(zoom + 1);
  expect(desk.screen(between)).toEqual([200, 200]);
});

test('ink and distance are live, and the route changes only on release', () => {
  const desk = traceDesk();
  const path = wave(60);
  desk.down(path[0]);
  desk.slide(path);
  const { ink, distanceM } = desk.liveState();
  expect(desk.points()).toEqual([]);
  expect(ink.settled.length).toBeGreaterThan(0);
  expect(ink.lines[0][0]).toEqual(ink.settled.at(-1).at(-1));
  expect(isNear(Object.values(ink.lines[0].at(-1)), path.at(-1))).toBe(true);
  desk.up(path.at(-1));
  expect(Math.abs(distanceM / desk.draft().distanceM - 1)).toBeLessThan(0.001);
});

test('a stroke continues from the route’s end, and the joining leg counts', () => {
  const desk = traceDesk();
  desk.put([100, 300]);
  desk.down([100, 100]);
  desk.slide(CORNER.slice(0, 2));
  expect(Math.abs(desk.liveState().distanceM - 2000)).toBeLessThan(10);
  expect(
    isNear(Object.values(desk.liveState().ink.lines[0][0]), [100, 300]),
  ).toBe(true);
});

test('starting on the end vertex draws, even after a pause', () => {
  const desk = traceDesk();
  desk.put([100, 300], [100, 100]);
  desk.drag(CORNER, { holdMs: 2000 });
  expect(desk.points().slice(0, 2)).toEqual([
    [100, 300],
    [100, 100],
  ]);
  expect(Math.abs(desk.draft().distanceM - 3000)).toBeLessThan(15);
});

test('a stroke that starts just behind the end adds no way back', () => {
  const desk = traceDesk();
  desk.drag([
    [100, 100],
    [200, 100],
  ]);
  desk.drag([
    [190, 104],
    [300, 100],
  ]);
  expect(Math.abs(desk.draft().distanceM - 1000)).toBeLessThan(5);
});

test('a stroke that ends at the start shows the snap and closes the loop', () => {
  const desk = traceDesk();
  desk.down(CORNER[0]);
  desk.slide([...CORNER, [107, 107]]);
  expect(desk.liveState().ink.ring.kind).toBe('snap');
  expect(desk.tick).toHaveBeenCalledOnce();
  desk.up([107, 107]);
  expect(isClosed(desk.draft())).toBe(true);
});

test('a stroke that only passes the start does not snap', () => {
  const desk = traceDesk();
  desk.drag([...CORNER, [50, 50]]);
  expect(isNear(desk.points().at(-1), [50, 50])).toBe(true);
});

test.each([
  ['a later second finger', (desk) => desk.down([20, 500], 1)],
  ['a cancelled touch', (desk) => desk.touches.cancel()],
  ['a change of tab', (desk) => [1, 0].forEach(desk.drafts.select)],
])('%s ends the stroke and keeps what was drawn', (_cause, interrupt) => {
  const desk = traceDesk();
  desk.down(CORNER[0]);
  desk.slide(CORNER);
  interrupt(desk);
  desk.move([30, 520], 1);
  desk.move([350, 350]);
  desk.up([350, 350]);
  desk.up([30, 520], 1);
  expect(isNear(desk.points().at(-1), CORNER[2])).toBe(true);
  expect(Math.abs(desk.draft().distanceM - 2000)).toBeLessThan(10);
});

test('a resting finger adds no length', () => {
  const desk = traceDesk();
  desk.down([100, 100]);
  desk.slide([
    [100, 100],
    [200, 100],
  ]);
  for (let i = 0; i < 600; i++) {
    desk.wait(16);
    desk.move([200 + Math.sin(i * 1.1), 100 + Math.cos(i * 0.9)]);
  }
  desk.slide([
    [200, 100],
    [300, 100],
  ]);
  desk.up([300, 100]);
  expect(Math.abs(desk.draft().distanceM - 1000)).toBeLessThan(10);
});

test('stored points are 5 m apart, and the lift-off point is kept', () => {
  const desk = traceDesk({ spot: { lat: 0, lng: 0, zoom: 19 } });
  desk.drag([...CORNER, [280, 300]]);
  expect(
    Math.min(...desk.draft().segments.map(({ lengthM }) => lengthM)),
  ).toBeGreaterThanOrEqual(5);
  expect(isNear(desk.points().at(-1), [280, 300])).toBe(true);
});

test('at 2,000 points the stroke stops, keeps its part, and toasts once', () => {
  const desk = traceDesk();
  desk.put(...crowd(1990));
  const toasts = [];
  const stop = notices.subscribe(({ current }) => toasts.push(current.body));
  desk.drag(wave(40));
  stop();
  expect(desk.points()).toHaveLength(2000);
  expect(toasts).toEqual(['A route holds at most 2,000 points.']);
});

test('a small, winding stroke brings the hint to zoom in', () => {
  const desk = traceDesk();
  desk.drag(
    [
      [100, 100],
      [140, 105],
      [100, 115],
      [140, 125],
      [100, 135],
      [140, 145],
    ],
    { stepPt: 2 },
  );
  expect(desk.notice().title).toContain('Zoom in');
});
