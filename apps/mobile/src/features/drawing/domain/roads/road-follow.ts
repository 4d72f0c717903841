import type { Point, TravelMode } from '@route-distance/contract';
import { TABS, type Draft } from '../draft';
import type { Edit } from '../edits/edit';
import { closeLoop, outAndBack, reverse } from '../edits/reshape';
import { createLegRenewal } from './leg-renewal';
import type { RoadFollowParts } from './road-parts';
import { createRoadQueue } from './road-queue';
import { createStaleLegs, networkOf } from './stale-legs';
import { straightenedLegs } from './straightened-legs';

export type RoadFollow = ReturnType<typeof createRoadFollow>;

/** Road-follow's taps, and every edit that may change a road leg. */
export function createRoadFollow(parts: RoadFollowParts) {
  const { drafts, isChosen, isPremium, offerPremium } = parts;
  const staleLegs = createStaleLegs();
  const loosePoints = new WeakSet<Point>();
  const tabs = TABS.map((tab) => ({ ...parts, tab, staleLegs, loosePoints }));
  const queues = tabs.map(createRoadQueue);
  const renewals = tabs.map((tab, i) => createLegRenewal(tab, queues[i]!));
  const queue = () => queues[drafts.activeTab()]!;
  const waiting = () => queue().state.getState().waiting;

  /** Makes an edit, then finds the legs that `noteStale` says it outdated. */
  function apply(edit: Edit, noteStale: (after: Draft, before: Draft) => void) {
    const before = drafts.draft();
    if (!drafts.apply(edit)) return false;
    noteStale(drafts.draft(), before);
    void renewals[drafts.activeTab()]!.start();
    return true;
  }

  /** A reversed ride may run against one-way streets. */
  function noteReversed(after: Draft, before: Draft) {
    if (after.mode !== 'bike' && staleLegs.list(before).length === 0) return;
    const old = new Set(before.roads.map(({ via }) => via));
    after.roads
      .filter(({ via }) => !old.has(via))
      .forEach(staleLegs.noteUnsuited);
  }

  function noteReshaped(after: Draft, before: Draft) {
    for (const leg of straightenedLegs(before, after, staleLegs))
      staleLegs.wantRoad(after, leg);
    if (!isChosen()) return;
    const old = new Set(before.points);
    for (const point of after.points)
      if (!old.has(point)) loosePoints.add(point);
  }

  return {
    queues,
    renewals,
    /** The open tab's taps that still wait for their road. */
    waiting,
    dropWaiting: () => queue().drop(),
    /** Whether the user may follow roads. If not, premium is offered. */
    admit(): boolean {
      if (!isPremium()) offerPremium();
      return isPremium();
    },
    goTo: (point: Point) => queue().push(point),
    /** Moves, inserts or deletes vertices. True if the route changed. */
    reshape: (edit: Edit) => apply(edit, noteReshaped),
    closeLoop() {
      if (waiting().length > 0) return queue().push(drafts.draft().points[0]!);
      apply(closeLoop, (after) => {
        if (isChosen()) staleLegs.wantRoad(after, after.segments.length - 1);
      });
    },
    outAndBack: () => apply(outAndBack, noteReversed),
    reverse: () => apply(reverse, noteReversed),
    setMode(mode: TravelMode) {
      if (networkOf(mode) !== networkOf(drafts.draft().mode))
        staleLegs.retry(drafts.draft());
      drafts.setMode(mode);
    },
  };
}
