import type { Point, TravelMode } from '@route-distance/contract';
import { notify } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { TABS } from '../draft';
import type { Drafts } from '../drafts';
import type { Edit } from '../edits/edit';
import { closeLoop, outAndBack, reverse } from '../edits/reshape';
import { createRoadQueue, type FindRoad } from './road-queue';

export interface RoadServices {
  findRoad: FindRoad;
  isPremium(): boolean;
  offerPremium(): void;
}

export interface RoadFollowParts extends RoadServices {
  drafts: Drafts;
  tick(): void;
  /** Whether Road-follow is the chosen tool. */
  isChosen(): boolean;
}

export type RoadFollow = ReturnType<typeof createRoadFollow>;

/** Road-follow's taps, and every edit that may change a road leg. */
export function createRoadFollow(parts: RoadFollowParts) {
  const { drafts, findRoad, isPremium, offerPremium } = parts;
  const queues = TABS.map((tab) => createRoadQueue(parts, tab, findRoad));
  const queue = () => queues[drafts.activeTab()]!;
  return {
    queues,
    /** The open tab's taps that still wait for their road. */
    waiting: () => queue().state.getState().waiting,
    dropWaiting: () => queue().drop(),
    /** Whether the user may follow roads. If not, premium is offered. */
    admit(): boolean {
      if (!isPremium()) offerPremium();
      return isPremium();
    },
    goTo: (point: Point) => queue().push(point),
    /** Moves, inserts or deletes vertices. True if the route changed. */
    reshape(edit: Edit): boolean {
      const roads = drafts.draft().roads.length;
      const changed = drafts.apply(edit);
      if (drafts.draft().roads.length < roads)
        notify({ tone: 'info', ...strings.drawing.straightened });
      return changed;
    },
    closeLoop: () => drafts.apply(closeLoop),
    outAndBack: () => drafts.apply(outAndBack),
    reverse: () => drafts.apply(reverse),
    setMode: (mode: TravelMode) => drafts.setMode(mode),
  };
}
