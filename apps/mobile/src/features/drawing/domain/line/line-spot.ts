import {
  distanceM,
  pointBetween,
  roundPoint,
  type Point,
} from '@route-distance/contract';
import type { LineIndex, PlacedRun } from './line-index';

/** A vertex, or a place on the leg that starts at it. */
export interface LineSpot {
  readonly index: number;
  /** On a leg: which straight piece of its geometry the spot is on. */
  readonly piece?: number;
  readonly point: Point;
  /** The distance from the route's start. */
  readonly alongM: number;
}

/** About what rounding a coordinate can move a point by. */
const ROUNDING_M = 0.2;

function lastRunWhere({ runs }: LineIndex, test: (run: PlacedRun) => boolean) {
  let i = runs.length - 1;
  while (i > 0 && !test(runs[i]!)) i -= 1;
  return runs[i];
}

export function vertexSpot(line: LineIndex, index: number): LineSpot {
  const placed = lastRunWhere(line, ({ firstLeg }) => firstLeg <= index);
  const point = line.route.points[index]!;
  if (!placed) return { index, point, alongM: 0 };
  const { run, firstLeg, startM } = placed;
  const alongM = startM + run.alongM[run.vertices[index - firstLeg]!]!;
  return { index, point, alongM };
}

export function endSpot(line: LineIndex): LineSpot {
  return vertexSpot(line, line.route.points.length - 1);
}

/** The spot so far from the start, or a vertex if one is within `slackM`. */
export function spotAlong(
  line: LineIndex,
  alongM: number,
  slackM = ROUNDING_M,
): LineSpot {
  if (alongM >= line.route.distanceM) return endSpot(line);
  const { run, firstLeg, startM } = lastRunWhere(
    line,
    (placed) => placed.startM <= alongM,
  )!;
  const inRunM = alongM - startM;
  let [at, leg] = [0, 0];
  while (at < run.path.length - 2 && run.alongM[at + 1]! <= inRunM) at += 1;
  while (run.vertices[leg + 1]! <= at) leg += 1;

  const [first, last] = [run.vertices[leg]!, run.vertices[leg + 1]!];
  const pastM = inRunM - run.alongM[first]!;
  const leftM = run.alongM[last]! - inRunM;
  const index = firstLeg + leg;
  if (Math.min(pastM, leftM) <= slackM)
    return vertexSpot(line, pastM <= leftM ? index : index + 1);

  const [from, to] = [run.path[at]!, run.path[at + 1]!];
  const share = (inRunM - run.alongM[at]!) / distanceM(from, to);
  return {
    index,
    piece: run.legs[leg]!.kind === 'road' ? at - first : 0,
    point: roundPoint(pointBetween(from, to, share)),
    alongM,
  };
}

/** The line between two spots. A run that lies wholly there gives its own path. */
export function pathsBetween(
  { runs }: LineIndex,
  from: LineSpot,
  to: LineSpot,
): (readonly Point[])[] {
  if (from.alongM >= to.alongM) return [];
  return runs.flatMap(({ run, startM }) => {
    const [fromM, toM] = [from.alongM - startM, to.alongM - startM];
    const lengthM = run.alongM.at(-1)!;
    if (toM <= 0 || fromM >= lengthM) return [];
    if (fromM <= 0 && toM >= lengthM) return [run.path];
    const path = run.path.filter(
      (_, i) => run.alongM[i]! >= fromM && run.alongM[i]! <= toM,
    );
    if (fromM > 0) path.unshift(from.point);
    if (toM < lengthM) path.push(to.point);
    return [path];
  });
}
