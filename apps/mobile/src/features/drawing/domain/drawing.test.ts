import { expect, test } from 'vitest';
import { EMPTY_DRAFT, isClosed } from './draft';
import { removePoint } from './edits/remove-point';
import { createTestDrawing, crowd, xy } from './testing/test-drawing';

const SQUARE = xy(100, 100, 300, 100, 300, 300, 100, 300);

test('tools mix in one route; changing tool or tab moves nothing', () => {
  const app = createTestDrawing();
  const view = app.camera.viewport();
  app.tap([100, 300]);
  app.chooseTool('pointer');
  app.pointer.add();
  app.chooseTool('trace');
  app.drag(xy(200, 300, 200, 100));
  const drawn = app.draft();
  [2, 0].forEach(app.selectTab);
  app.wait(1000);
  expect(drawn.distanceM / 1500).toBeCloseTo(1, 2);
  expect(app.draft()).toBe(drawn);
  expect(app.camera.viewport()).toBe(view);
});

test.each([
  ['a change of tab', (app) => app.selectTab(1), (app) => app.selectTab(0)],
  ['Undo', (app) => app.clear(), (app) => app.undo()],
  ['Redo', (app) => app.undo(), (app) => app.redo()],
])(
  '%s moves the map only to a route that is wholly out of sight',
  (_what, leave, back) => {
    const app = createTestDrawing();
    const { zoom } = app.camera.viewport();
    const roundTrip = () => [leave(app), back(app), app.wait(1000)];
    app.put(...xy(-40, 100, 60, 20));
    roundTrip();
    expect(app.points()).toEqual(xy(-40, 100, 60, 20));
    app.aimAt([240, 300]);
    roundTrip();
    expect(app.points()).toEqual(xy(150, 340, 250, 260));
    expect(app.camera.viewport().zoom).toBe(zoom);
  },
);

test('each tab has its own undo and redo, over 100 deep', () => {
  const app = createTestDrawing();
  crowd(150).forEach((at) => app.put(at));
  app.selectTab(1);
  app.put([5, 55]);
  app.selectTab(0);
  for (let i = 0; i < 150; i++) app.undo();
  expect(app.points()).toEqual([]);
  for (let i = 0; i < 150; i++) app.redo();
  expect(app.points()).toEqual(crowd(150));
  expect(app.drafts.draft(1).points).toHaveLength(1);
});

test('the routes in other tabs cannot be grabbed', () => {
  const app = createTestDrawing();
  app.put(...SQUARE);
  const before = app.draft();
  app.selectTab(1);
  app.drag(xy(100, 100, 50, 60));
  expect(app.drafts.draft(0)).toBe(before);
});

test('Clear unlinks the saved route, and Undo links it again', () => {
  const app = createTestDrawing();
  app.put(...SQUARE);
  app.drafts.link(0, 'saved');
  app.clear();
  expect(app.draft()).toEqual(EMPTY_DRAFT);
  app.undo();
  expect(app.draft().savedRouteId).toBe('saved');
});

test('undoing an edit keeps the travel mode and the link', () => {
  const app = createTestDrawing();
  app.put(...SQUARE);
  app.put([5, 55]);
  app.drafts.setMode('jog');
  app.drafts.link(0, 'saved');
  app.undo();
  expect(app.draft()).toMatchObject({ mode: 'jog', savedRouteId: 'saved' });
});

test('opening a saved route fits it on screen, and is one undo step', () => {
  const app = createTestDrawing();
  app.put([-5000, 0], [9000, 3000]);
  app.openSaved(1, { ...app.draft(), mode: 'bike' }, 'saved');
  expect(app.points().map(([x]) => x)).toEqual([64, 336]);
  expect(app.draft()).toMatchObject({ mode: 'bike', savedRouteId: 'saved' });
  app.undo();
  expect(app.draft()).toEqual(EMPTY_DRAFT);
});

test('Copy opens a variant, which is edited apart from its original', () => {
  const app = createTestDrawing();
  app.put(...SQUARE);
  app.drafts.link(0, 'saved');
  const original = app.draft();
  app.copyTo(1);
  app.tap([50, 400]);
  expect(app.points()).toEqual([...SQUARE, [50, 400]]);
  expect(app.draft().savedRouteId).toBeUndefined();
  expect(app.drafts.draft(0)).toBe(original);
});

test('Reverse, Out and back and Close loop reshape the route', () => {
  const app = createTestDrawing();
  const [a, b, c] = SQUARE;
  app.put(a, b, c);
  app.roads.reverse();
  app.roads.outAndBack();
  expect(app.points()).toEqual([c, b, a, b, c]);
  app.undo();
  app.roads.closeLoop();
  expect(app.points()).toEqual([c, b, a, c]);
});

test('an edit that would pass 2,000 points is refused whole', () => {
  const app = createTestDrawing();
  app.put(...crowd(1001));
  app.roads.outAndBack();
  expect(app.points()).toHaveLength(1001);
  expect(app.notice().body).toContain('2,000');
});

test('deleting a loop’s shared vertex leaves a loop', () => {
  const app = createTestDrawing();
  app.put(...SQUARE, SQUARE[0]);
  app.drafts.apply(removePoint(4));
  expect(app.points()).toEqual([...SQUARE.slice(1), SQUARE[1]]);
  expect(isClosed(app.draft())).toBe(true);
});
