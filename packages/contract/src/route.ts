import { pathLengthM, type Point } from './geo';

export const TRAVEL_MODES = ['walk', 'jog', 'bike'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

export interface Memo {
  readonly id: string;
  readonly pointIdx: number;
  readonly text: string;
  readonly createdAt: string;
}

/**
 * A stretch on a bridge or in a tunnel, by the indexes of its ends in the
 * leg's geometry, which is `[from, ...via, to]`.
 */
export type Span = readonly [start: number, end: number];

/** The way along roads from one vertex to the next, without those two. */
export interface RoadLeg {
  readonly fromIdx: number;
  readonly via: readonly Point[];
  /** In route order. Absent where the whole leg lies on the ground. */
  readonly spans?: readonly Span[];
}

/** What a user draws. Everything else about a route follows from it. */
export interface Outline {
  readonly points: readonly Point[];
  /** In route order. Legs that are not listed are straight. */
  readonly roads: readonly RoadLeg[];
  readonly memos: readonly Memo[];
}

export interface Segment {
  readonly fromIdx: number;
  readonly toIdx: number;
  readonly kind: 'straight' | 'road';
  readonly geometry: readonly Point[];
  readonly lengthM: number;
}

export interface MeasuredOutline extends Outline {
  readonly segments: readonly Segment[];
  readonly distanceM: number;
}

export interface Route extends MeasuredOutline {
  readonly mode: TravelMode;
}

/**
 * Derives an outline's segments and distance. Segments that an edit
 * left alone are taken over from `before`.
 */
export function measureOutline(
  { points, roads, memos }: Outline,
  before: readonly Segment[] = [],
): MeasuredOutline {
  const segments: Segment[] = [];
  let distanceM = 0;
  let nextRoad = 0;
  const [headShift, tailShift] = shiftsSince(before, points);
  for (let fromIdx = 0; fromIdx < points.length - 1; fromIdx++) {
    const from = points[fromIdx]!;
    const to = points[fromIdx + 1]!;
    const via =
      roads[nextRoad]?.fromIdx === fromIdx ? roads[nextRoad++]!.via : undefined;
    let same = before[fromIdx + headShift];
    if (!same || !isSameLeg(same, from, via, to)) {
      same = before[fromIdx + tailShift];
      if (same && !isSameLeg(same, from, via, to)) same = undefined;
    }
    const geometry = same?.geometry ?? (via ? [from, ...via, to] : [from, to]);
    const segment: Segment =
      same?.fromIdx === fromIdx
        ? same
        : {
            fromIdx,
            toIdx: fromIdx + 1,
            kind: via ? 'road' : 'straight',
            geometry,
            lengthM: same?.lengthM ?? pathLengthM(geometry),
          };
    segments.push(segment);
    distanceM += segment.lengthM;
  }
  return { points, roads, memos, segments, distanceM };
}

/** By how many places an edit has moved the first legs, and the last. */
function shiftsSince(before: readonly Segment[], points: readonly Point[]) {
  const added = points.indexOf(before[1]?.geometry[0] as Point);
  const headShift =
    added >= 0
      ? 1 - added
      : before.findIndex(({ geometry }) => geometry[0] === points[1]) - 1;
  return [headShift, before.length - (points.length - 1)] as const;
}

function isSameLeg(
  { kind, geometry }: Segment,
  from: Point,
  via: readonly Point[] | undefined,
  to: Point,
): boolean {
  if (geometry[0] !== from || geometry[geometry.length - 1] !== to) {
    return false;
  }
  return via
    ? kind === 'road' &&
        geometry.length === via.length + 2 &&
        via.every((point, i) => point === geometry[i + 1])
    : kind === 'straight';
}

/** Every point of a run of segments in order, road geometry included. */
export function pathOf(segments: readonly Segment[]): Point[] {
  const path = segments[0] ? [segments[0].geometry[0]!] : [];
  for (const { geometry } of segments) {
    for (let i = 1; i < geometry.length; i++) path.push(geometry[i]!);
  }
  return path;
}

export function countRoadPoints({ roads }: Outline): number {
  return roads.reduce((count, { via }) => count + via.length, 0);
}
