import type { Outline, Road, Route } from '@route-distance/contract';
import { isSamePoint, reverseRoad } from '@route-distance/contract';
import { twinLegs, twinVertices } from '../edits/shared-places';
import { findLeg, type NoLeg } from './find-leg';
import { meetsOtherRoute, type RoadParts } from './road-parts';

export interface FoundAgain {
  readonly outline: Outline;
  /** The legs that stay as they were. */
  readonly failed: readonly number[];
  readonly reason?: NoLeg;
}

/**
 * Finds the roads of these legs, one after another. A straight leg that fails
 * stays straight; if an old road cannot be replaced, none is.
 */
export async function findLegsAgain(
  parts: RoadParts,
  route: Route,
  { legs, isWanted }: { legs: readonly number[]; isWanted(): boolean },
): Promise<FoundAgain> {
  const { mode, memos } = route;
  const points = route.points.slice();
  const found = new Map<number, Road>();
  const failed: number[] = [];
  let reason: NoLeg | undefined;

  // Left beside the road, a vertex between two roads would add its spur twice.
  const isFree = (vertex: number) =>
    !found.has(vertex - 1) &&
    !found.has(vertex) &&
    (parts.loosePoints.has(points[vertex]!) ||
      (legs.includes(vertex - 1) && legs.includes(vertex)));
  const endAt = (vertex: number) => ({
    point: points[vertex]!,
    mayMove:
      twinVertices(route, vertex).every(isFree) &&
      !meetsOtherRoute(parts, points[vertex]!),
  });

  /** Legs between the same places share a road, unless ridden the other way. */
  function lay(leg: number, road: Road) {
    for (const twin of twinLegs(route, leg).filter((i) => legs.includes(i))) {
      if (isSamePoint(points[twin]!, points[leg]!)) found.set(twin, road);
      else if (mode !== 'bike') found.set(twin, reverseRoad(road));
    }
  }

  for (const leg of legs) {
    if (found.has(leg) || !isWanted()) continue;
    const answer = await findLeg(parts, {
      from: endAt(leg),
      to: endAt(leg + 1),
      mode,
    });
    if (answer.isOk()) {
      const { from, road, to } = answer.value;
      for (const twin of twinVertices(route, leg)) points[twin] = from;
      for (const twin of twinVertices(route, leg + 1)) points[twin] = to;
      lay(leg, road);
    } else if (route.segments[leg]!.kind === 'road') {
      return { outline: route, failed: legs, reason: answer.error };
    } else {
      failed.push(leg);
      reason = answer.error;
    }
  }

  const roads = route.roads.filter(({ fromIdx }) => !found.has(fromIdx));
  for (const [fromIdx, road] of found) roads.push({ ...road, fromIdx });
  roads.sort((a, b) => a.fromIdx - b.fromIdx);
  return {
    outline: found.size > 0 ? { points, roads, memos } : route,
    failed,
    reason,
  };
}
