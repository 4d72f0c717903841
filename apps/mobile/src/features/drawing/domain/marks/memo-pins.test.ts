import { expect, test } from 'vitest';
import { isClosed } from '../draft';
import { pinMemo, putMemo } from '../edits/memos';
import { createTestDrawing, crowd, memoOn, xy } from '../testing/test-drawing';
import { pinMemos } from './memo-pins';

const SQUARE = xy(100, 150, 300, 150, 300, 350, 100, 350);

function withMemos(...memos) {
  const app = createTestDrawing();
  app.put(...SQUARE);
  for (const memo of memos) app.drafts.apply(putMemo(memo));
  return { ...app, open: () => app.tools.state.getState().openMemo };
}

test.each(['tap', 'pointer', 'trace', 'road'])(
  'in %s, the tap after Memo picks a vertex within 22 pt and adds none',
  (tool) => {
    const app = withMemos();
    app.chooseTool(tool);
    app.toggleMemoPicking();
    app.tap([285, 335]);
    expect(app.open().spot).toMatchObject({
      index: 2,
      point: app.draft().points[2],
    });
    expect(app.points()).toEqual(SQUARE);
  },
);

test('further out it makes a vertex on the line, with the memo and at no length', () => {
  const app = withMemos();
  const before = app.draft();
  app.toggleMemoPicking();
  app.tap([196, 90]);
  expect(app.draft()).toBe(before);
  app.drafts.apply(pinMemo(memoOn(0), app.open().spot));
  expect(app.points()[app.draft().memos[0].pointIdx]).toEqual([196, 150]);
  expect(app.metres()).toBeCloseTo(before.distanceM, 3);
  app.undo();
  expect(app.draft()).toEqual(before);
});

test('on an out-and-back the vertex is made both ways, which stay together', () => {
  const app = withMemos();
  app.roads.outAndBack();
  app.toggleMemoPicking();
  app.tap([196, 150]);
  app.drafts.apply(pinMemo(memoOn(0), app.open().spot));
  expect(app.points()).toEqual(app.points().reverse());
  expect(app.points()[app.draft().memos[0].pointIdx]).toEqual([196, 150]);
});

test('on a full route it takes the nearest vertex', () => {
  const app = withMemos();
  app.put(...crowd(1996));
  app.toggleMemoPicking();
  app.tap([300, 280]);
  expect(app.open().spot).toMatchObject({
    index: 2,
    point: app.draft().points[2],
  });
});

test.each([
  ['pin', [300, 122]],
  ['label', [255, 100]],
])('a tap on a %s opens every memo on that point', (_part, at) => {
  const memos = [memoOn(1, 'Water fountain'), memoOn(1)];
  const app = withMemos(...memos);
  app.tap(at);
  expect(app.open().ids).toEqual(memos.map(({ id }) => id));
  expect(app.points()).toEqual(SQUARE);
});

test('a tap that closes the loop does so through the start’s pin', () => {
  const app = withMemos(memoOn(0));
  app.tap([100, 139]);
  expect([isClosed(app.draft()), app.open()]).toEqual([true, undefined]);
});

test('zooming out drops the labels that would collide, then joins the pins', () => {
  const app = withMemos(memoOn(0, 'Water fountain'), memoOn(1, '水飲み場 🚰'));
  const view = app.camera.viewport();
  const pinsAt = (out) =>
    pinMemos(app.draft(), { ...view, zoom: view.zoom - out }).map(
      ({ label, memos }) => [label, memos.length],
    );
  expect(pinsAt(0)).toEqual([
    ['Water fountain', 1],
    ['水飲み場 🚰', 1],
  ]);
  expect(pinsAt(2)).toEqual([
    ['Water fountain', 1],
    [undefined, 1],
  ]);
  expect(pinsAt(4)).toEqual([['Water fountain', 2]]);
});

test('memos follow their point, and go to the nearest when it is deleted', () => {
  const app = withMemos(memoOn(2));
  const place = () => app.points()[app.draft().memos[0].pointIdx];
  app.put([260, 300]);
  app.drag(xy(200, 150, 200, 90));
  app.roads.reverse();
  expect(place()).toEqual([300, 350]);
  app.drag([[300, 350]], { holdMs: 500 });
  expect(place()).toEqual([260, 300]);
});

test('at 20 memos no more are taken, and each stays editable', () => {
  const app = withMemos(...Array.from({ length: 21 }, () => memoOn(0)));
  app.drafts.apply(putMemo({ ...app.draft().memos[3], text: 'Shade' }));
  expect(app.draft().memos).toHaveLength(20);
  expect(app.draft().memos[3].text).toBe('Shade');
});
