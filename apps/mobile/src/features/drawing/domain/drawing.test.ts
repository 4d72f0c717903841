import { expect, test } from 'vitest';
import { EMPTY_DRAFT, isClosed } from './draft';
import { putMemo } from './edits/memos';
import { removePoint } from './edits/remove-point';
import { closeLoop, outAndBack, reverse } from './edits/reshape';
import { createDesk, crowd, memoOn } from './testing/desk';

const SQUARE = [
  [100, 100],
  [300, 100],
  [300, 300],
  [100, 300],
];
const memoPlaces = (desk) =>
  desk.draft().memos.map(({ pointIdx }) => desk.points()[pointIdx]);

test('tools mix in one route; changing tool or tab moves nothing', () => {
  const desk = createDesk();
  const view = desk.camera.viewport();
  desk.tap([100, 300]);
  desk.session.setState({ tool: 'pointer' });
  desk.pointer.add();
  desk.session.setState({ tool: 'trace' });
  desk.drag([
    [200, 300],
    [200, 100],
  ]);
  const drawn = desk.draft();
  [2, 0].forEach(desk.drafts.select);
  expect(drawn.distanceM / 1500).toBeCloseTo(1, 2);
  expect(desk.draft()).toBe(drawn);
  expect(desk.camera.viewport()).toEqual(view);
});

test('each tab has its own undo and redo, over 100 deep', () => {
  const desk = createDesk();
  crowd(150).forEach((at) => desk.put(at));
  desk.drafts.select(1);
  desk.put([5, 5]);
  desk.drafts.select(0);
  for (let i = 0; i < 150; i++) desk.undo();
  expect(desk.points()).toEqual([]);
  for (let i = 0; i < 150; i++) desk.drafts.redo();
  expect(desk.points()).toEqual(crowd(150));
  expect(desk.drafts.draft(1).points).toHaveLength(1);
});

test('the routes in other tabs cannot be grabbed', () => {
  const desk = createDesk();
  desk.put(...SQUARE);
  desk.drafts.select(1);
  desk.drag([
    [100, 100],
    [50, 50],
  ]);
  desk.drafts.select(0);
  expect(desk.points()).toEqual(SQUARE);
});

test('Clear unlinks the saved route, and Undo links it again', () => {
  const desk = createDesk();
  desk.put(...SQUARE);
  desk.drafts.link(0, 'saved');
  desk.drafts.clear();
  expect(desk.draft()).toEqual(EMPTY_DRAFT);
  desk.undo();
  expect(desk.draft().savedRouteId).toBe('saved');
});

test('undoing an edit keeps the travel mode and the link', () => {
  const desk = createDesk();
  desk.put(...SQUARE);
  desk.put([5, 5]);
  desk.drafts.setMode('jog');
  desk.drafts.link(0, 'saved');
  desk.undo();
  expect(desk.draft()).toMatchObject({ mode: 'jog', savedRouteId: 'saved' });
});

test('opening a saved route fits it on screen, and is one undo step', () => {
  const desk = createDesk();
  desk.put([-5000, 0], [9000, 3000]);
  desk.openSaved(1, { ...desk.draft(), mode: 'bike' }, 'saved');
  expect(desk.points().map(([x]) => x)).toEqual([64, 336]);
  expect(desk.draft()).toMatchObject({ mode: 'bike', savedRouteId: 'saved' });
  desk.undo();
  expect(desk.draft()).toEqual(EMPTY_DRAFT);
});

test('Reverse, Out and back and Close loop reshape the route', () => {
  const desk = createDesk();
  const [a, b, c] = SQUARE;
  desk.put(a, b, c);
  desk.drafts.apply(reverse);
  desk.drafts.apply(outAndBack);
  expect(desk.points()).toEqual([c, b, a, b, c]);
  desk.undo();
  desk.drafts.apply(closeLoop);
  expect(desk.points()).toEqual([c, b, a, c]);
});

test('an edit that would pass 2,000 points is refused whole', () => {
  const desk = createDesk();
  desk.put(...crowd(1001));
  expect(desk.drafts.apply(outAndBack)).toBe(false);
  expect(desk.points()).toHaveLength(1001);
  expect(desk.notice().body).toContain('2,000');
});

test('deleting a loop’s shared vertex leaves a loop', () => {
  const desk = createDesk();
  desk.put(...SQUARE, SQUARE[0]);
  desk.drafts.apply(removePoint(4));
  expect(desk.points()).toEqual([...SQUARE.slice(1), SQUARE[1]]);
  expect(isClosed(desk.draft())).toBe(true);
});

test.each(['tap', 'pointer', 'trace', 'road'])(
  'in %s, the tap after Memo picks the nearest vertex and adds none',
  (tool) => {
    const desk = createDesk({ tool });
    desk.put(...SQUARE);
    desk.session.setState({ pickingMemo: true });
    desk.tap([260, 240]);
    expect(desk.session.getState()).toMatchObject({
      pickingMemo: false,
      openMemo: { pointIdx: 2 },
    });
    expect(desk.points()).toEqual(SQUARE);
  },
);

test('a tap on a pin opens every memo on that point', () => {
  const desk = createDesk();
  desk.put(...SQUARE);
  const memos = [memoOn(1), memoOn(1)];
  memos.forEach((memo) => desk.drafts.apply(putMemo(memo)));
  desk.tap([300, 72]);
  expect(desk.session.getState().openMemo.ids).toEqual(
    memos.map(({ id }) => id),
  );
  expect(desk.points()).toEqual(SQUARE);
});

test('memos follow their point, and go to the nearest when it is deleted', () => {
  const desk = createDesk();
  desk.put(...SQUARE, [290, 250]);
  desk.drafts.apply(putMemo(memoOn(2)));
  desk.drag([
    [200, 100],
    [200, 40],
  ]);
  desk.drafts.apply(reverse);
  expect(memoPlaces(desk)).toEqual([[300, 300]]);
  desk.drag([[300, 300]], { holdMs: 500 });
  expect(memoPlaces(desk)).toEqual([[290, 250]]);
});

test('at 20 memos no more are taken, and each stays editable', () => {
  const desk = createDesk();
  desk.put(...SQUARE);
  for (let i = 0; i < 21; i++) desk.drafts.apply(putMemo(memoOn(0)));
  desk.drafts.apply(putMemo({ ...desk.draft().memos[3], text: 'Shade' }));
  expect(desk.draft().memos).toHaveLength(20);
  expect(desk.draft().memos[3].text).toBe('Shade');
});
