import { clamp } from '@/core/map/place-view';
import { metresPerPoint } from '@/core/map/scale';
import {
  contains,
  gap,
  mercatorY,
  middleOf,
  toScreen,
  worldSize,
  type Rect,
  type ScreenPoint,
  type Viewport,
} from '@/core/map/viewport';
import type { LineIndex } from './line-index';
import { overlaps, worldsToward } from './line-run';

/** A finger this near the line is on it. */
export const ON_LINE_PT = 22;
/** Two laps of one street lie within this; further off is another street. */
const SAME_STREET_PT = 12;

/** One time that the line goes by a place: where, and how near on screen. */
export interface Pass {
  readonly alongM: number;
  readonly gapPt: number;
}

/**
 * The runs that come within reach of a screen position, with that position on
 * each run's copy of the Mercator plane.
 */
function runsNear(
  { runs }: LineIndex,
  view: Viewport,
  at: ScreenPoint,
  reachPt: number,
) {
  const world = worldSize(view.zoom);
  const x = view.lng / 360 + (at.x - view.width / 2) / world;
  const y = mercatorY(view.lat) + (at.y - view.height / 2) / world;
  const reach = Math.min(1, reachPt / world);
  const box = {
    left: x - reach,
    right: x + reach,
    top: y - reach,
    bottom: y + reach,
  };
  return runs
    .filter(({ run }) => overlaps(run.box, box))
    .map(({ run, firstLeg, startM }) => ({
      run,
      firstLeg,
      startM,
      atX: x - worldsToward(run.box, x),
      atY: y,
    }));
}

/** Each time that the line comes within reach, in route order. */
export function passesNear(
  line: LineIndex,
  view: Viewport,
  at: ScreenPoint,
  reachPt: number,
): Pass[] {
  const passes: Pass[] = [];
  const perPointM = metresPerPoint(view);
  /** The way that the line was heading at the last pass. */
  let [headX, headY] = [0, 0];
  const world = worldSize(view.zoom);
  for (const { run, startM, atX, atY } of runsNear(line, view, at, reachPt)) {
    const { xs, ys } = run;
    for (let i = 1; i < xs.length; i++) {
      const x = (xs[i - 1]! - atX) * world;
      const dx = (xs[i]! - atX) * world - x;
      // Most pieces end here, which spares Hermes the calls below.
      if (x > reachPt ? x + dx > reachPt : x < -reachPt && x + dx < -reachPt)
        continue;
      const y = (ys[i - 1]! - atY) * world;
      const dy = (ys[i]! - atY) * world - y;
      if (y > reachPt ? y + dy > reachPt : y < -reachPt && y + dy < -reachPt)
        continue;
      const share = clamp(-(x * dx + y * dy) / (dx * dx + dy * dy) || 0, 0, 1);
      const gapPt = Math.hypot(x + share * dx, y + share * dy);
      if (gapPt > reachPt) continue;
      const fromM = run.alongM[i - 1]!;
      const alongM = startM + fromM + share * (run.alongM[i]! - fromM);
      const last = passes.at(-1);
      const sincePt = last ? (alongM - last.alongM) / perPointM : Infinity;
      const hasTurnedBack =
        dx * headX + dy * headY <
        -0.7 * Math.hypot(dx, dy) * Math.hypot(headX, headY);
      if (last && sincePt <= (hasTurnedBack ? 1 : 1.5 * reachPt)) {
        if (gapPt > last.gapPt) continue;
        passes.pop();
      }
      passes.push({ alongM, gapPt });
      [headX, headY] = [dx, dy];
    }
  }
  return passes;
}

/** The pass that comes nearest, if any is within reach. */
export function nearestPass(
  line: LineIndex,
  view: Viewport,
  at: ScreenPoint,
  reachPt: number,
): Pass | undefined {
  return passesNear(line, view, at, reachPt).sort(
    (a, b) => a.gapPt - b.gapPt,
  )[0];
}

/** The passes that a finger is on: the nearest, and any on the same street. */
export function passesOn(
  line: LineIndex,
  view: Viewport,
  at: ScreenPoint,
): Pass[] {
  const passes = passesNear(line, view, at, ON_LINE_PT);
  const nearestPt = Math.min(...passes.map(({ gapPt }) => gapPt));
  return passes.filter(({ gapPt }) => gapPt <= nearestPt + SAME_STREET_PT);
}

/** The nearest vertex within reach, shown or not; the later of two as near. */
export function vertexNear(
  line: LineIndex,
  view: Viewport,
  at: ScreenPoint,
  reachPt: number,
): number | undefined {
  const { points } = line.route;
  if (points.length === 1)
    return gap(toScreen(view, points[0]!), at) <= reachPt ? 0 : undefined;
  let nearest: number | undefined;
  let leastSquare = (reachPt / worldSize(view.zoom)) ** 2;
  for (const { run, firstLeg, atX, atY } of runsNear(line, view, at, reachPt)) {
    const { xs, ys, vertices } = run;
    for (let leg = 0; leg < vertices.length; leg++) {
      const x = xs[vertices[leg]!]! - atX;
      const y = ys[vertices[leg]!]! - atY;
      if (x * x + y * y > leastSquare) continue;
      nearest = firstLeg + leg;
      leastSquare = x * x + y * y;
    }
  }
  return nearest;
}

/** Whether any of the route is within a part of the screen. */
export function crosses(line: LineIndex, view: Viewport, area: Rect): boolean {
  const { points } = line.route;
  if (points.length === 1) return contains(area, toScreen(view, points[0]!));
  const world = worldSize(view.zoom);
  const [w, h] = [area.width / 2 / world, area.height / 2 / world];
  return runsNear(line, view, middleOf(area), Math.max(w, h) * world).some(
    ({ run: { xs, ys }, atX, atY }) =>
      xs.slice(1).some((_, i) => {
        // A piece and a rectangle meet unless one of three axes parts them.
        const [dx, dy] = [(xs[i + 1]! - xs[i]!) / 2, (ys[i + 1]! - ys[i]!) / 2];
        const [x, y] = [xs[i]! + dx - atX, ys[i]! + dy - atY];
        return (
          Math.abs(x) <= w + Math.abs(dx) &&
          Math.abs(y) <= h + Math.abs(dy) &&
          Math.abs(x * dy - y * dx) <= w * Math.abs(dy) + h * Math.abs(dx)
        );
      }),
  );
}
