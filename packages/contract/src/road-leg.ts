import { z } from 'zod';
import type { Point } from './geo';
import { LIMITS } from './limits';
import type { RoadLeg, Span } from './route';

/** A road leg apart from its place in a route. */
export type Road = Omit<RoadLeg, 'fromIdx'>;

const spanIndexSchema = z
  .int()
  .min(0)
  .max(LIMITS.roadPoints + 1);

export const spansSchema = z
  .array(z.tuple([spanIndexSchema, spanIndexSchema]).readonly())
  .max(LIMITS.roadPoints)
  .readonly();

/** Makes a road, keeping of each span the part that lies on it. */
export function makeRoad(via: readonly Point[], spans: readonly Span[]): Road {
  const kept = spans
    .map(([start, end]): Span => [
      Math.max(start, 0),
      Math.min(end, via.length + 1),
    ])
    .filter(([start, end]) => start < end);
  return kept.length > 0 ? { via, spans: kept } : { via };
}

export function shiftSpans(spans: readonly Span[], by: number): Span[] {
  return spans.map(([start, end]) => [start + by, end + by]);
}

export function reverseRoad({ via, spans = [] }: Road): Road {
  const last = via.length + 1;
  return makeRoad(
    via.slice().reverse(),
    spans.map(([start, end]): Span => [last - end, last - start]).reverse(),
  );
}

/**
 * The roads before and after a new vertex, which lies on the straight piece
 * from `geometry[piece]` to `geometry[piece + 1]`.
 */
export function cutRoad(
  { via, spans = [] }: Road,
  piece: number,
): [Road, Road] {
  return [
    makeRoad(via.slice(0, piece), spans),
    makeRoad(via.slice(piece), shiftSpans(spans, -piece)),
  ];
}

/** Whether a road's spans are in order, apart, and within it. */
export function hasFittingSpans({ via, spans = [] }: Road): boolean {
  return spans.every(
    ([start, end], i) =>
      start >= (spans[i - 1]?.[1] ?? 0) && start < end && end <= via.length + 1,
  );
}
