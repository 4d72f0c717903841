import {
  isSamePoint,
  type Point,
  type RoadLine,
  type RoadRequest,
} from '@route-distance/contract';
import { TABS, type TabIndex } from '../draft';
import type { Drafts } from '../drafts';
import type { StaleLegs } from './stale-legs';

/** The line along roads, empty if there is none. Rejects with a failure. */
export type FindRoad = (request: RoadRequest) => Promise<RoadLine>;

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
  /** Whether a gesture or a memo is under way that a moved point would end. */
  arePointsInUse(): boolean;
}

/** What finds one tab's roads works with. */
export interface RoadParts extends RoadFollowParts {
  tab: TabIndex;
  staleLegs: StaleLegs;
  /** Points put down in Road-follow that have yet to move onto a road. */
  loosePoints: WeakSet<Point>;
}

/** Whether a point has snapped to another tab's start or end, and must stay. */
export function meetsOtherRoute(
  { drafts, tab }: RoadParts,
  point: Point,
): boolean {
  return TABS.filter((other) => other !== tab)
    .map((other) => drafts.draft(other).points)
    .flatMap((points) => [points[0], points.at(-1)])
    .some((end) => end && isSamePoint(end, point));
}

/** A reply that moves points waits for this. */
export async function untilPointsAreFree({ arePointsInUse }: RoadParts) {
  while (arePointsInUse()) await new Promise((wake) => setTimeout(wake, 50));
}
