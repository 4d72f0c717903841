import {
  LIMITS,
  pathLengthM,
  pathOf,
  pointsAlong,
  roundPoint,
  type MeasuredOutline,
  type Point,
} from '@route-distance/contract';
import { murmur3 } from 'murmurhash-js';

const SPACING_M = 10;
const ROUNDING_M = 0.001;

/** Evenly spaced spots along a route, both ends included. */
export interface Samples {
  points: Point[];
  lengthM: number;
  stepM: number;
  /** Whether each point is on a bridge or in a tunnel. */
  offGround: boolean[];
  /** Follows the line alone: memos and travel mode do not change it. */
  hash: string;
}

/** Undefined for a route of fewer than two points. */
export function sampleRoute(route: MeasuredOutline): Samples | undefined {
  const { segments, distanceM: lengthM } = route;
  if (segments.length === 0) return undefined;
  const wanted = Math.floor(lengthM / SPACING_M) + 1;
  const count = Math.min(LIMITS.elevationSamples, Math.max(2, wanted));
  const stepM = lengthM / (count - 1);
  const points = pointsAlong(
    pathOf(segments),
    Array.from({ length: count }, (_, i) => i * stepM),
  ).map(roundPoint);
  // With the length beside it, 32 bits do not collide in practice.
  const digest = murmur3(JSON.stringify(points)).toString(36);
  const hash = `${Math.round(lengthM * 100)}-${digest}`;
  const offGround = points.map(() => false);
  for (const [startM, endM] of spansAlong(route)) {
    offGround.fill(
      true,
      Math.ceil(startM / stepM),
      Math.floor((endM + ROUNDING_M) / stepM) + 1,
    );
  }
  return { points, lengthM, stepM, offGround, hash };
}

/** Each bridge and tunnel, by its ends' distances from the route's start. */
function spansAlong({ segments, roads }: MeasuredOutline) {
  const spansOf = new Map(roads.map(({ fromIdx, spans }) => [fromIdx, spans]));
  let passedM = 0;
  return segments.flatMap(({ fromIdx, geometry, lengthM }) => {
    const along = (index: number) =>
      passedM + pathLengthM(geometry.slice(0, index + 1));
    const spans = spansOf
      .get(fromIdx)
      ?.map(([start, end]) => [along(start), along(end)] as const);
    passedM += lengthM;
    return spans ?? [];
  });
}
