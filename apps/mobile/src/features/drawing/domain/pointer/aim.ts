import { distanceM, LIMITS } from '@route-distance/contract';
import { toScreen, type ScreenPoint } from '@/core/map/viewport';
import { pathOnScreen } from '../line/drawn-path';
import { nearestPass, passesNear, vertexNear } from '../line/line-search';
import { spotAlong, vertexSpot } from '../line/line-spot';
import type { InkLine } from '../live';
import { GRAB_PT, type Handle } from '../marks/handle';
import { placeNextAt, type Placement } from '../snap';
import type { ToolParts } from '../tool-parts';

/** Another pass this near a spot goes through it. */
const THROUGH_PT = 3;

/** What the crosshair would do where it stands. */
export interface Aim {
  /** The leg that Add would make, from the crosshair back to the route. */
  readonly leg?: {
    readonly line: InkLine;
    readonly lengthM: number;
    readonly totalM: number;
  };
  readonly snap?: Placement['snap'];
  /** The vertex, or else the spot of the line, that is under the crosshair. */
  readonly over?: Handle & {
    readonly at: ScreenPoint;
    /** Its distance from the start, each time that the route passes it. */
    readonly alongM: readonly number[];
  };
  /** Move has picked something up. */
  readonly carrying?: boolean;
}

function findOver(parts: ToolParts): Aim['over'] {
  const { camera } = parts;
  const [line, view, focus] = [parts.line(), camera.viewport(), camera.focus()];
  const vertex = vertexNear(line, view, focus, GRAB_PT);
  const pass = nearestPass(line, view, focus, GRAB_PT);
  const spot =
    vertex === undefined
      ? pass && spotAlong(line, pass.alongM)
      : vertexSpot(line, vertex);
  if (!spot) return undefined;
  const { index, piece, point } = spot;
  const at = toScreen(view, point);
  return {
    kind: piece === undefined ? 'vertex' : 'leg',
    index,
    point,
    at,
    alongM: passesNear(line, view, at, THROUGH_PT).map(({ alongM }) => alongM),
  };
}

export function takeAim(parts: ToolParts): Aim {
  const { camera } = parts;
  const { points, distanceM: routeM } = parts.drafts.draft();
  const over = findOver(parts);
  if (points.length >= LIMITS.routePoints) return { over };
  const next = placeNextAt(parts, camera.focus());
  const last = points.at(-1);
  if (!last || !next) return { over, snap: next?.snap };
  const lengthM = distanceM(last, next.point);
  const line = pathOnScreen(camera.viewport(), [next.point, last]);
  return {
    over,
    snap: next.snap,
    leg: { line, lengthM, totalM: routeM + lengthM },
  };
}
