import { pathLengthM, roundPoint, type Point } from '@route-distance/contract';
import type { Touch } from '@/core/map/gestures/touch';
import {
  gap,
  toGround,
  toScreen,
  type ScreenPoint,
  type Viewport,
} from '@/core/map/viewport';
import { pathOnScreen } from '../line/drawn-path';
import type { InkLine } from '../live';
import { spaceOut } from '../stroke/ground-spacing';
import { createStrokeCleaner } from '../stroke/stroke-cleaner';
import { joinRadiusPt } from './stroke-join';

/**
 * Ink is set aside, and not drawn again, in runs of this many points or this
 * reach. Android repaints the whole box around the rest at each move.
 */
const RUN = { points: 8, pt: 96 };

/** A stroke as it would be if it ended now, without its anchor. */
export interface Stroke {
  readonly first?: Point;
  readonly count: number;
  readonly lengthM: number;
  readonly settledInk: readonly InkLine[];
  readonly wetInk: InkLine;
  points(): Point[];
}

/**
 * Turns a finger's samples into points on the ground that go on from `anchor`.
 * No call does work that grows with the stroke, except `points`.
 */
export function createStrokeBuilder(
  view: Viewport,
  from: Touch,
  anchor: Point | undefined,
) {
  const cleaner = createStrokeCleaner();
  const onGround = (at: ScreenPoint) => roundPoint(toGround(view, at));
  const anchorAt = anchor && toScreen(view, anchor);
  const kept = anchor ? [anchor] : [];
  const own = kept.length;
  let keptM = 0;
  let finger = from;
  let settledInk: readonly InkLine[] = [];
  let wetFrom = own;

  function pastJoin(vertices: readonly ScreenPoint[]): Point[] {
    if (!anchorAt || kept.length > own) return vertices.map(onGround);
    const radiusPt = joinRadiusPt(anchorAt, from);
    const first = vertices.findIndex((at) => gap(at, anchorAt) > radiusPt);
    return first < 0 ? [] : vertices.slice(first).map(onGround);
  }

  function settle(vertices: readonly ScreenPoint[]) {
    const { add } = spaceOut(kept, pastJoin(vertices), { final: false });
    const last = Math.max(own, kept.length - 1);
    kept.push(...add);
    keptM += pathLengthM(kept.slice(last));
    const run = pathOnScreen(view, kept.slice(wetFrom));
    const isShort = run.every((at) => gap(at, run[0]!) < RUN.pt);
    if (isShort && run.length <= RUN.points) return;
    settledInk = [...settledInk, run];
    wetFrom = kept.length - 1;
  }

  return {
    push(touch: Touch) {
      finger = touch;
      const vertices = cleaner.push(touch);
      if (vertices.length > 0) settle(vertices);
    },
    /** The stroke, ending on `end` in place of the finger if that is given. */
    endingOn(end = onGround(finger)): Stroke {
      const { drop, add } = spaceOut(kept, [end], { final: true });
      const staying = kept.length - drop;
      const last = Math.max(own, staying - 1);
      const since = (index: number) => [...kept.slice(index, staying), ...add];
      return {
        first: staying > own ? kept[own] : add[0],
        count: staying - own + add.length,
        lengthM:
          keptM - pathLengthM(kept.slice(last)) + pathLengthM(since(last)),
        settledInk,
        wetInk: pathOnScreen(view, since(wetFrom)),
        points: () => since(own),
      };
    },
  };
}
