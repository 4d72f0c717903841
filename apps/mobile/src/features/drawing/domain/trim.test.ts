import { roundPoint } from '@route-distance/contract';
import { expect, test } from 'vitest';
import { formatDistance } from '@/core/format/distance';
import { appendRoad } from './edits/add-points';
import { putMemo } from './edits/memos';
import { createTestDrawing, crowd, memoOn, xy } from './testing/test-drawing';

function trimming(...route) {
  const app = createTestDrawing();
  app.put(...route);
  app.camera.setSheet({ heightPt: 250 });
  app.trim.open();
  const range = () =>
    Object.values(app.trim.state.getState().range).map(Math.round);
  return { ...app, range };
}

test('steppers go to the next whole 10 m, and make a route exactly 5.00 km', () => {
  const app = trimming(...xy(0, 100, 400, 100, 400, 500, 195, 500));
  expect(app.range()).toEqual([0, 5025]);
  const stops = [-1, -1, -1].map(
    (by) => (app.trim.step('to', by), app.range()[1]),
  );
  expect(stops).toEqual([5020, 5010, 5000]);
  app.trim.keep();
  expect(formatDistance(app.metres())).toBe('5.00 km');
  expect(app.metres()).toBeCloseTo(5000, 0);
});

test('a tap on the line moves the nearer thumb, and one beside it does nothing', () => {
  const app = trimming(...xy(50, 100, 350, 100));
  const before = app.draft();
  app.tap([290, 110], [100, 95], [200, 200]);
  expect(app.range()).toEqual([250, 1200]);
  app.trim.close();
  expect(app.draft()).toBe(before);
});

test('the thumbs stay on the route, and never cross', () => {
  const app = trimming(...xy(50, 100, 350, 100));
  app.trim.step('to', Infinity);
  app.trim.step('from', -1);
  expect(app.range()).toEqual([0, 1500]);
  app.trim.move('to', 600);
  app.trim.move('from', 900);
  expect(app.range()).toEqual([599, 600]);
});

test('it cuts within a road leg, keeps every memo, and is one undo step', () => {
  const app = trimming([50, 100]);
  const via = xy(150, 100, 150, 200, 250, 200).map((at) =>
    roundPoint(app.ground(at)),
  );
  app.drafts.apply(
    appendRoad({ via, spans: [[1, 3]] }, app.ground([250, 300])),
  );
  app.drafts.apply(putMemo(memoOn(1)));
  const before = app.draft();
  app.trim.move('from', 750);
  app.trim.move('to', 1750);
  app.trim.keep();
  expect(app.points()).toEqual(xy(150, 150, 250, 250));
  expect(app.draft().roads).toEqual([
    { fromIdx: 0, via: via.slice(1), spans: [[0, 2]] },
  ]);
  expect(app.draft().memos).toEqual(before.memos);
  app.undo();
  expect(app.draft()).toEqual(before);
});

test('a memo beyond the cut goes to the point that is nearest to where it was', () => {
  const app = trimming(
    ...xy(100, 400, 100, 150, 300, 150, 300, 400, 160, 400, 100, 400),
  );
  app.drafts.apply(putMemo(memoOn(4)));
  app.trim.move('from', 600);
  app.trim.move('to', 3750);
  app.trim.keep();
  expect(app.draft().memos[0].pointIdx).toBe(4);
});

test('a full route can be trimmed within its first and last legs', () => {
  const app = trimming(...crowd(2000));
  const beforeM = app.metres();
  app.trim.move('from', 4);
  app.trim.move('to', beforeM - 4);
  app.trim.keep();
  expect(app.metres()).toBeCloseTo(beforeM - 8, 0);
});
