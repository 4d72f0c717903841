import { expect, test } from 'vitest';
import { activeTabOf, createDrafts, NO_DRAFTS } from './drafts';

/** Each drawing is known by the latitudes of its points. */
const add = (lat) => (outline) => ({
  ...outline,
  points: [...outline.points, { lat, lng: 0 }],
});
const withRoad = (lng) => (outline) => ({
  ...outline,
  roads: [{ fromIdx: 0, via: [{ lat: 1.5, lng }] }],
});
const lats = ({ points }) => points.map(({ lat }) => lat);

function setUp(...drawn) {
  const drafts = createDrafts(NO_DRAFTS);
  drawn.forEach((lat) => drafts.apply(add(lat)));
  return {
    ...drafts,
    open: () => lats(drafts.draft()),
    earlier: () => activeTabOf(drafts.state.getState()).earlier.map(lats),
  };
}

test('a tab lists its last three cleared drafts, and Undo costs none', () => {
  const drafts = setUp();
  for (const lat of [1, 2, 3, 4]) {
    drafts.apply(add(lat));
    drafts.clear();
  }
  expect(drafts.earlier()).toEqual([[4], [3], [2]]);
  drafts.undo();
  expect(drafts.earlier()).toEqual([[3], [2], [1]]);
  drafts.redo();
  expect(drafts.earlier()).toEqual([[4], [3], [2]]);
});

test('restoring swaps two drafts, and Undo swaps them back', () => {
  const drafts = setUp(1);
  drafts.clear();
  drafts.apply(add(2));
  drafts.restore(0);
  expect([drafts.open(), drafts.earlier()]).toEqual([[1], [[2]]]);
  drafts.undo();
  expect([drafts.open(), drafts.earlier()]).toEqual([[2], [[1]]]);
});

test('a replacing edit keeps the link, and lists the draft as it was', () => {
  const drafts = setUp(1, 2);
  drafts.link(0, 'saved');
  drafts.applyReplacing(add(3));
  expect(drafts.draft().savedRouteId).toBe('saved');
  expect(drafts.earlier()).toEqual([[1, 2]]);
  drafts.undo();
  expect([drafts.open(), drafts.earlier()]).toEqual([[1, 2], []]);
});

test('a copy in another tab is unlinked, but keeps its owner', () => {
  const drafts = setUp(1, 2);
  drafts.showTo('ann');
  drafts.link(0, 'saved', 'ann');
  drafts.apply(add(9), 1);
  drafts.copyTo(1);
  drafts.select(1);
  expect([drafts.open(), drafts.earlier()]).toEqual([[1, 2], [[9]]]);
  expect(drafts.draft()).toMatchObject({
    savedRouteId: undefined,
    ownerId: 'ann',
  });
});

test('one Undo takes back a change to bike and the roads found for it', () => {
  const drafts = setUp(1, 2);
  drafts.amend(withRoad(1));
  drafts.setMode('jog');
  const onFoot = drafts.draft();
  drafts.setMode('bike');
  drafts.amend(withRoad(2));
  const byBike = drafts.draft();
  drafts.undo();
  expect(drafts.draft()).toEqual(onFoot);
  drafts.redo();
  expect(drafts.draft()).toEqual(byBike);
  drafts.undo();
  drafts.undo();
  expect([drafts.open(), drafts.draft().mode]).toEqual([[1], 'jog']);
});

test.each([
  ['undone', (drafts) => drafts.undo(), 'redo'],
  ['deleted', (drafts) => drafts.apply((o) => ({ ...o, points: [] })), 'undo'],
])('a saved route %s to nothing is unlinked', (_, empty, takeBack) => {
  const drafts = setUp(1);
  drafts.link(0, 'saved');
  empty(drafts);
  drafts[takeBack]();
  expect(drafts.draft().savedRouteId).toBe('saved');
  empty(drafts);
  drafts.apply(add(2));
  expect(drafts.draft().savedRouteId).toBeUndefined();
});
