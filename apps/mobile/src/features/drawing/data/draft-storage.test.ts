import { setImmediate } from 'node:timers/promises';
import { distanceM, roundPoint } from '@route-distance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { EMPTY_DRAFT } from '../domain/draft';
import {
  appendPoints,
  appendRoad,
  insertPoint,
} from '../domain/edits/add-points';
import { putMemo } from '../domain/edits/memos';
import { movePoint } from '../domain/edits/move-point';
import { removePoint } from '../domain/edits/remove-point';
import { closeLoop, outAndBack, reverse } from '../domain/edits/reshape';
import { memoOn } from '../domain/testing/test-drawing';
import { openDrafts } from './draft-storage';
import format1 from './stored-samples/drafts-v1.json';
import format2 from './stored-samples/drafts-v2.json';

const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
const point = fc.record({ lat: degrees(85), lng: degrees(400) });
const LINE = [
  { lat: 1, lng: 1 },
  { lat: 1, lng: 2 },
];

/** Opens the drafts again, once the writes under way have ended. */
const restart = (records) => setImmediate(records).then(openDrafts);

const ACTIONS = {
  append: (drafts, { at, via }) => drafts.apply(appendPoints([at, ...via])),
  road: (drafts, { at, via }, count) =>
    count > 0 && drafts.apply(appendRoad({ via: via.map(roundPoint) }, at)),
  insert: (drafts, { at, n }, count) =>
    count > 1 && drafts.apply(insertPoint(n % (count - 1), at)),
  move: (drafts, { at, n }, count) =>
    count > 0 && drafts.apply(movePoint(n % count, at)),
  remove: (drafts, { n }, count) =>
    count > 0 && drafts.apply(removePoint(n % count)),
  memo: (drafts, { n }, count) =>
    count > 0 && drafts.apply(putMemo(memoOn(n % count))),
  close: (drafts) => drafts.apply(closeLoop),
  back: (drafts) => drafts.apply(outAndBack),
  reverse: (drafts) => drafts.apply(reverse),
  clear: (drafts) => drafts.clear(),
  undo: (drafts) => drafts.undo(),
  redo: (drafts) => drafts.redo(),
};
const actions = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(ACTIONS)),
    at: point,
    via: fc.array(point, { maxLength: 3 }),
    n: fc.nat(),
  }),
  { maxLength: 40, size: 'max' },
);

function expectConsistent({
  points,
  roads,
  memos,
  segments,
  distanceM: total,
}) {
  expect(points.map(roundPoint)).toEqual(points);
  const legs = points
    .slice(1)
    .map((to, i) => [
      points[i],
      ...(roads.find(({ fromIdx }) => fromIdx === i)?.via ?? []),
      to,
    ]);
  expect(segments.map(({ geometry }) => geometry)).toEqual(legs);
  expect(segments.map(({ fromIdx, toIdx }) => [fromIdx, toIdx])).toEqual(
    legs.map((_, i) => [i, i + 1]),
  );
  expect(segments.filter(({ kind }) => kind === 'road')).toHaveLength(
    roads.length,
  );
  const fresh = legs.flatMap((leg) =>
    leg.slice(1).map((to, i) => distanceM(leg[i], to)),
  );
  expect(total).toBeCloseTo(
    fresh.reduce((sum, metres) => sum + metres, 0),
    3,
  );
  expect(memos.every(({ pointIdx }) => points[pointIdx])).toBe(true);
}

test('any edits keep the route consistent, stored as it is, and undoable', () =>
  fc.assert(
    fc.asyncProperty(actions, async (list) => {
      const { records, failures } = memoryRecords();
      const drafts = await openDrafts(records);
      for (const action of list) {
        const before = drafts.draft();
        ACTIONS[action.name](drafts, action, before.points.length);
        expectConsistent(drafts.draft());
        if (
          !['clear', 'undo', 'redo'].includes(action.name) &&
          drafts.draft().points.length > 0
        ) {
          expect(drafts.draft().memos.length).toBeGreaterThanOrEqual(
            before.memos.length,
          );
        }
      }
      const last = drafts.draft();
      expect((await restart(records)).draft()).toEqual(last);
      const steps = drafts.state.getState().tabs[0].past.length;
      for (let i = 0; i < steps; i++) drafts.undo();
      expect(drafts.draft()).toEqual(EMPTY_DRAFT);
      for (let i = 0; i < steps; i++) drafts.redo();
      expect(drafts.draft()).toEqual(last);
      expect(failures).toEqual([]);
    }),
    { numRuns: 200 },
  ));

test('an edit is stored at once, and only its own tab', async () => {
  const { records, items } = memoryRecords();
  const drafts = await openDrafts(records);
  for (const point of LINE) drafts.apply(appendPoints([point]), 1);
  expect([...items.keys()]).toEqual(['draft/1']);
  const atThatMoment = memoryRecords(new Map(items)).records;
  expect((await openDrafts(atThatMoment)).draft(1).points).toEqual(LINE);
});

test('after a restart, Undo reverses a last replacement and no more', async () => {
  const { records } = memoryRecords();
  const drafts = await openDrafts(records);
  drafts.apply(appendPoints(LINE));
  drafts.link(0, 'first');
  const first = drafts.draft();
  drafts.clear();
  drafts.apply(appendPoints([{ lat: 5, lng: 5 }]));
  const second = drafts.draft();
  drafts.restore(0);

  const restarted = await restart(records);
  restarted.undo();
  expect(restarted.draft()).toEqual(second);
  restarted.undo();
  expect(restarted.draft()).toEqual(second);
  restarted.restore(0);
  expect(restarted.draft()).toEqual(first);
});

test('Undo after a restart leaves a route drawn since Clear alone', async () => {
  const { records } = memoryRecords();
  const drafts = await openDrafts(records);
  drafts.apply(appendPoints(LINE));
  drafts.clear();
  drafts.apply(appendPoints([{ lat: 5, lng: 5 }]));

  const restarted = await restart(records);
  restarted.undo();
  expect(restarted.draft()).toEqual(drafts.draft());
  expect(restarted.state.getState().tabs[0].earlier).toMatchObject([
    { points: LINE },
  ]);
});

test('a damaged draft is set aside, and the others open', async () => {
  const { records, items, failures } = memoryRecords();
  (await openDrafts(records)).apply(appendPoints(LINE), 2);
  items.set('draft/0', '{"v":1,"data":{"route":{"line":"cut');
  const drafts = await openDrafts(records);
  expect(drafts.draft(2).points).toEqual(LINE);
  expect(failures).toEqual([
    { kind: 'unreadable', what: 'The draft in tab A' },
  ]);
});

test('a failed write is shown, and made up for at the next change', async () => {
  const { records, disk, failures } = memoryRecords();
  const drafts = await openDrafts(records);
  disk.full = true;
  drafts.apply(appendPoints(LINE));
  await expect.poll(() => failures).toEqual([{ kind: 'write-failed' }]);
  disk.full = false;
  drafts.select(1);
  expect((await openDrafts(records)).draft(0).points).toEqual(LINE);
});

function openSample(sample) {
  const items = new Map(
    Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return openDrafts(memoryRecords(items).records);
}

test('drafts stored in format 1 open whole', async () => {
  const drafts = await openSample(format1);
  expect(drafts.activeTab()).toBe(1);
  expect(drafts.draft()).toMatchObject({
    mode: 'jog',
    savedRouteId: '0b0e7c0e-5a53-4c0c-9d5e-1f6d2f0a7b11',
    points: [
      { lat: 35, lng: 139 },
      { lat: 35.01, lng: 139 },
      { lat: 35.01, lng: 139.01 },
    ],
    roads: [{ fromIdx: 1, via: [{ lat: 35.012, lng: 139.005 }] }],
    memos: [{ pointIdx: 1, text: '水飲み場 🚰' }],
  });
  drafts.restore(0);
  expect(drafts.draft().points).toEqual(LINE);
});

test('drafts stored in format 2 open whole', async () => {
  const drafts = await openSample(format2);
  drafts.undo();
  expect(drafts.draft().points[1]).toEqual({ lat: 35.002, lng: 139 });
  drafts.redo();
  drafts.showTo('ann');
  expect(drafts.draft()).toMatchObject({
    savedRouteId: '0b0e7c0e-5a53-4c0c-9d5e-1f6d2f0a7b11#',
    memos: [{ text: 'Water 💧 水 <b>' }],
  });
});
