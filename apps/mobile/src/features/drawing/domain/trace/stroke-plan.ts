import { SKID } from '@/core/map/gestures/tap-limits';
import { metresPerPoint } from '@/core/map/scale';
import {
  gap,
  toScreen,
  type ScreenPoint,
  type Viewport,
} from '@/core/map/viewport';
import type { Stretch } from '../edits/stretches';
import type { LineIndex } from '../line/line-index';
import { ON_LINE_PT, passesNear, passesOn } from '../line/line-search';
import {
  endSpot,
  spotAlong,
  vertexSpot,
  type LineSpot,
} from '../line/line-spot';

/** A stroke that starts this near the route's end goes on from it. */
const NEAR_END_PT = 44;
/** A cut this near a vertex is made at it, so that points keep apart. */
const CUT_SLACK_M = 5;
/** Two stretches within this of each other's length are a tie. */
const TIE_PT = 4;

/** What a stroke does to the route: it takes the place of the stretch. */
export interface StrokePlan extends Stretch {
  readonly kind: 'go-on' | 'redraw' | 'prepend' | 'replace-rest' | 'join';
  /** The stroke runs against the route, from `to`. */
  readonly backwards?: boolean;
}

/** Gives the plan for a lift at each position of the finger, in turn. */
export type StrokePlanner = (finger: ScreenPoint) => StrokePlan;

export const anchorOf = ({ from, to, backwards }: StrokePlan) =>
  (backwards ? to : from)?.point;

/** Where a stroke starts decides what it does. */
export function planStroke(
  line: LineIndex,
  view: Viewport,
  start: ScreenPoint,
): StrokePlanner {
  if (line.route.points.length === 0) return () => ({ kind: 'go-on' });
  const end = endSpot(line);
  if (gap(toScreen(view, end.point), start) <= NEAR_END_PT)
    return planGoingOn(line, view, start);
  if (passesOn(line, view, start).length > 0)
    return planFromLine(line, view, start);
  return () => ({ kind: 'join', from: end });
}

/** From back on the last stretch, the overlap is cut, unless it doubles back. */
function planGoingOn(
  line: LineIndex,
  view: Viewport,
  start: ScreenPoint,
): StrokePlanner {
  const end = endSpot(line);
  const fromEnd: StrokePlan = { kind: 'go-on', from: end };
  const pass = passesNear(line, view, start, ON_LINE_PT).at(-1);
  const lastStretchM = 1.5 * NEAR_END_PT * metresPerPoint(view);
  if (!pass || end.alongM - pass.alongM > lastStretchM) return () => fromEnd;

  const cut = spotAlong(line, pass.alongM, CUT_SLACK_M);
  const fromCut: StrokePlan = { kind: 'go-on', from: cut };
  const [cutAt, endAt] = [toScreen(view, cut.point), toScreen(view, end.point)];
  if (gap(endAt, start) > ON_LINE_PT) return () => fromCut;

  let heading = start;
  return (finger) => {
    if (gap(heading, start) < SKID.pt) heading = finger;
    const onward =
      (heading.x - start.x) * (endAt.x - cutAt.x) +
      (heading.y - start.y) * (endAt.y - cutAt.y);
    const turnsBack = onward < -0.5 * gap(heading, start) * gap(endAt, cutAt);
    return turnsBack ? fromEnd : fromCut;
  };
}

function planFromLine(
  line: LineIndex,
  view: Viewport,
  start: ScreenPoint,
): StrokePlanner {
  const spotAt = (alongM: number) => spotAlong(line, alongM, CUT_SLACK_M);
  const starts = passesOn(line, view, start).map(({ alongM }) =>
    spotAt(alongM),
  );
  const first = vertexSpot(line, 0);
  const offLine: StrokePlan =
    gap(toScreen(view, first.point), start) <= ON_LINE_PT
      ? { kind: 'prepend', to: first, backwards: true }
      : { kind: 'replace-rest', from: starts.at(-1) };
  const tieM = TIE_PT * metresPerPoint(view);

  return (finger) => {
    let best: { left: LineSpot; alongM: number; spanM: number } | undefined;
    for (const { alongM } of passesOn(line, view, finger)) {
      for (const left of starts) {
        const spanM = Math.abs(alongM - left.alongM);
        if (!best || spanM <= best.spanM + tieM) best = { left, alongM, spanM };
      }
    }
    if (!best) return offLine;
    const [left, met] = [best.left, spotAt(best.alongM)];
    return met.alongM < left.alongM
      ? { kind: 'redraw', from: met, to: left, backwards: true }
      : { kind: 'redraw', from: left, to: met };
  };
}
