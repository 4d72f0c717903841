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
 * The runs that come within reach of a screen position. `xAt` and `yAt` give
 * their points in screen points from that position.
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
    .map((placed) => {
      const { xs, ys } = placed.run;
      const originX = x - worldsToward(placed.run.box, x);
      return {
        ...placed,
        xAt: (i: number) => (xs[i]! - originX) * world,
        yAt: (i: number) => (ys[i]! - y) * world,
      };
    });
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
  for (const { run, startM, xAt, yAt } of runsNear(line, view, at, reachPt)) {
    let [toX, toY] = [xAt(0), yAt(0)];
    for (let i = 1; i < run.path.length; i++) {
      const x = toX;
      const y = toY;
      const dx = (toX = xAt(i)) - x;
      const dy = (toY = yAt(i)) - y;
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
  let nearestPt = reachPt;
  for (const { run, firstLeg, xAt, yAt } of runsNear(line, view, at, reachPt)) {
    run.vertices.forEach((i, leg) => {
      const gapPt = Math.hypot(xAt(i), yAt(i));
      if (gapPt > nearestPt) return;
      nearest = firstLeg + leg;
      nearestPt = gapPt;
    });
  }
  return nearest;
}

/** Whether any of the route is within a part of the screen. */
export function crosses(line: LineIndex, view: Viewport, area: Rect): boolean {
  const { points } = line.route;
  if (points.length === 1) return contains(area, toScreen(view, points[0]!));
  const [w, h] = [area.width / 2, area.height / 2];
  return runsNear(line, view, middleOf(area), Math.max(w, h)).some(
    ({ run, xAt, yAt }) =>
      run.path.slice(1).some((_, i) => {
        // A piece and a rectangle meet unless one of three axes parts them.
        const [dx, dy] = [(xAt(i + 1) - xAt(i)) / 2, (yAt(i + 1) - yAt(i)) / 2];
        const [x, y] = [xAt(i) + dx, yAt(i) + dy];
        return (
          Math.abs(x) <= w + Math.abs(dx) &&
          Math.abs(y) <= h + Math.abs(dy) &&
          Math.abs(x * dy - y * dx) <= w * Math.abs(dy) + h * Math.abs(dx)
        );
      }),
  );
}
