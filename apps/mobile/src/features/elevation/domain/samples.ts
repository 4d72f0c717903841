import {
  LIMITS,
  pathOf,
  pointsAlong,
  roundPoint,
  type MeasuredOutline,
  type Point,
} from '@route-distance/contract';
import { murmur3 } from 'murmurhash-js';

const SPACING_M = 10;

/** Evenly spaced spots along a route, both ends included. */
export interface Samples {
  points: Point[];
  lengthM: number;
  stepM: number;
  /** Follows the line alone: memos and travel mode do not change it. */
  hash: string;
}

/** Undefined for a route of fewer than two points. */
export function sampleRoute({
  segments,
  distanceM: lengthM,
}: MeasuredOutline): Samples | undefined {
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
  return { points, lengthM, stepM, hash };
}
