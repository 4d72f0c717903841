import {
  isSamePoint,
  pathOf,
  type Outline,
  type Point,
  type Route,
} from '@route-distance/contract';

export const TABS = [0, 1, 2] as const;
export type TabIndex = (typeof TABS)[number];

/** The route being worked on in a tab. */
export interface Draft extends Route {
  /** The saved route that it was opened from or saved as. */
  readonly savedRouteId?: string;
  /** The account whose cloud route it holds. Others never see it. */
  readonly ownerId?: string;
}

export const EMPTY_DRAFT: Draft = {
  points: [],
  roads: [],
  memos: [],
  segments: [],
  distanceM: 0,
  mode: 'walk',
};

/** Whether the route ends exactly where it starts. */
export function isClosed({ points }: Outline): boolean {
  return points.length > 2 && isSamePoint(points[0]!, points.at(-1)!);
}

/** Undefined under two points, where there is no distance to show. */
export function distanceToShow({
  points,
  distanceM,
}: Route): number | undefined {
  return points.length < 2 ? undefined : distanceM;
}

/** Every point that is drawn, road geometry and a lone start included. */
export function wholePath({ points, segments }: Route): readonly Point[] {
  return segments.length > 0 ? pathOf(segments) : points;
}
