import { expect, test } from 'vitest';
import { createDesk } from '../testing/desk';

const ROUTE = [
  [100, 100],
  [300, 100],
  [300, 180],
];

function deskWithRoute(tool = 'tap') {
  const desk = createDesk({ tool });
  desk.put(...ROUTE);
  return desk;
}

test.each(['tap', 'road'])(
  'in %s a drag keeps its offset, on a still map, with a live distance',
  (tool) => {
    const desk = deskWithRoute(tool);
    const before = desk.draft();
    desk.down([315, 85]);
    expect(desk.map.panning).toBe(false);
    desk.slide([
      [315, 85],
      [255, 45],
    ]);
    expect(desk.draft()).toBe(before);
    const { distanceM } = desk.liveState();
    desk.up([255, 45]);
    expect(desk.points()).toEqual([
      [100, 100],
      [240, 60],
      [300, 180],
    ]);
    expect(desk.draft().distanceM).toBeCloseTo(distanceM, 6);
    expect(desk.map.panning).toBe(true);
    desk.undo();
    expect(desk.points()).toEqual(ROUTE);
  },
);

test('the nearest handle within 22 pt is taken, and none beyond', () => {
  const desk = createDesk();
  desk.put([100, 100], [130, 100]);
  desk.drag([
    [153, 100],
    [153, 200],
  ]);
  desk.drag([
    [118, 100],
    [118, 150],
  ]);
  expect(desk.points()).toEqual([
    [100, 100],
    [130, 150],
  ]);
});

test.each(['pointer', 'trace'])(
  'in %s a drag needs a long press first',
  (tool) => {
    const desk = deskWithRoute(tool);
    desk.drag([
      [300, 100],
      [340, 60],
    ]);
    expect(desk.points().slice(0, 3)).toEqual(ROUTE);
    desk.drag(
      [
        [100, 100],
        [60, 60],
      ],
      { holdMs: 500 },
    );
    expect(desk.points()[0]).toEqual([60, 60]);
  },
);

test('dragging the midpoint of a leg over 88 pt inserts a vertex', () => {
  const desk = deskWithRoute();
  desk.drag([
    [300, 140],
    [360, 140],
  ]);
  expect(desk.points()).toEqual(ROUTE);
  desk.drag([
    [200, 100],
    [200, 40],
  ]);
  expect(desk.points()).toEqual([
    [100, 100],
    [200, 40],
    [300, 100],
    [300, 180],
  ]);
});

test('dragging a loop’s shared vertex moves both ends', () => {
  const desk = deskWithRoute();
  desk.tap([100, 100]);
  desk.drag([
    [100, 100],
    [60, 140],
  ]);
  expect(desk.points()).toEqual([
    [60, 140],
    [300, 100],
    [300, 180],
    [60, 140],
  ]);
});

test('a long press marks a vertex, deletes it on release and offers Undo', () => {
  const desk = deskWithRoute();
  desk.down([310, 110]);
  desk.wait(499);
  expect(desk.liveState().ink).toBeUndefined();
  desk.wait(1);
  expect(desk.liveState().ink.ring.kind).toBe('marked');
  expect(desk.points()).toEqual(ROUTE);
  desk.up([310, 110]);
  expect(desk.points()).toEqual([
    [100, 100],
    [300, 180],
  ]);
  desk.notice().action.run();
  expect(desk.points()).toEqual(ROUTE);
});

test('the offer of Undo ends with the next edit', () => {
  const desk = deskWithRoute();
  desk.drag([[300, 100]], { holdMs: 500 });
  desk.tap([50, 400]);
  expect(desk.notice()).toBeUndefined();
});

test('holding and then moving is a drag; a long press on open map is nothing', () => {
  const desk = deskWithRoute();
  desk.drag([[50, 400]], { holdMs: 600 });
  desk.drag(
    [
      [300, 100],
      [340, 100],
    ],
    { holdMs: 600 },
  );
  expect(desk.points()).toEqual([
    [100, 100],
    [340, 100],
    [300, 180],
  ]);
});

test.each([
  ['a second finger', (desk) => desk.down([50, 400], 1)],
  ['a cancelled touch', (desk) => desk.touches.cancel()],
  ['a change of tab', (desk) => [1, 0].forEach(desk.drafts.select)],
])('%s ends a drag with the vertex back', (_cause, interrupt) => {
  const desk = deskWithRoute();
  desk.down([300, 100]);
  desk.slide([
    [300, 100],
    [340, 40],
  ]);
  interrupt(desk);
  expect(desk.liveState()).toEqual({});
  desk.move([360, 40]);
  desk.up([360, 40]);
  expect(desk.points()).toEqual(ROUTE);
});

test('a vertex that has no handle at this zoom cannot be grabbed', () => {
  const desk = createDesk();
  desk.put([100, 100], [120, 100], [120, 300]);
  desk.drag([
    [130, 100],
    [130, 40],
  ]);
  expect(desk.points()[1]).toEqual([120, 100]);
  desk.camera.zoomBy(1, { about: { x: 120, y: 100 } });
  desk.wait(200);
  desk.drag([
    [130, 100],
    [130, 40],
  ]);
  expect(desk.points()[1]).toEqual([120, 40]);
});
