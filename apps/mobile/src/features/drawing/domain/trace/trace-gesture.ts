import type { Point } from '@route-distance/contract';
import { SKID } from '@/core/map/gestures/tap-limits';
import type { MapGesture, Touch } from '@/core/map/gestures/touch';
import { isInSight, isOnDock, stopAtDock } from '@/core/map/map-layout';
import { gap, toScreen } from '@/core/map/viewport';
import { replaceStretch } from '../edits/stretches';
import { placeAt, SNAP_PT } from '../snap';
import type { ToolParts } from '../tool-parts';
import { commitStroke, offerStroke, roomFor } from './commit-stroke';
import { isHeadingOff } from './map-edges';
import { createStrokeBuilder, type Stroke } from './stroke-builder';
import { anchorOf, planStroke } from './stroke-plan';
import { createStrokePreview, type PlannedStroke } from './stroke-preview';

/** A second finger pinches, unless the stroke is past both of these. */
const PINCH_UNTIL = { pt: 40, ms: 300 };
/** A stroke's last heading is taken over one to two times this. */
const HEADING_PT = 12;

/** One finger drawing on a still map. The route changes only at the end. */
export function startTrace(parts: ToolParts, from: Touch): MapGesture {
  const { camera, live } = parts;
  const layout = camera.state.getState();
  const view = layout.viewport;
  const line = parts.line();
  const { points } = line.route;
  const endAt = points.length > 0 ? toScreen(view, points.at(-1)!) : undefined;

  const planFor = planStroke(line, view, from);
  const opening = planFor(from);
  /** A new route may begin on another tab's start or end. */
  const borrowed = endAt ? undefined : placeAt(parts, from);
  const lead = borrowed?.snap ? [borrowed.point] : [];
  const builder = createStrokeBuilder(view, from, anchorOf(opening) ?? lead[0]);
  const pointsOf = (stroke: Stroke) => [...lead, ...stroke.points()];
  const preview = createStrokePreview(parts);

  let [behind, passed, finger] = [from, from, from];
  let reachPt = 0;
  let planned: PlannedStroke | undefined;
  let stopped = false;

  const isQuick = () => finger.timeMs - from.timeMs <= SKID.ms;

  /** A short stroke counts only at the route's end; if quick, only right on it. */
  function isSlip() {
    if (reachPt >= SKID.pt) return false;
    if (opening.kind !== 'go-on') return true;
    return isQuick() && !(endAt && gap(endAt, from) <= SNAP_PT);
  }

  function follow(touch: Touch) {
    if (stopped) return;
    stopped = isOnDock(layout, touch);
    finger = { ...touch, ...stopAtDock(layout, finger, touch) };
    builder.push(finger);
    reachPt = Math.max(reachPt, gap(finger, from));
    if (gap(finger, passed) > HEADING_PT) [behind, passed] = [passed, finger];
  }

  function planLift(): PlannedStroke {
    const plan = planFor(finger);
    const stroke = builder.endingOn();
    const snappedTo = (snapped: Point) => ({
      plan,
      snapped,
      stroke: builder.endingOn(snapped),
      underFinger: stroke,
    });
    if (plan.kind === 'redraw')
      return snappedTo((plan.backwards ? plan.from : plan.to)!.point);
    const start = points[0] ?? lead[0] ?? stroke.first;
    const outline = () => replaceStretch(plan, pointsOf(stroke))(line.route);
    const ending = start && !plan.backwards ? { start, outline } : undefined;
    const { point, snap } = placeAt(parts, finger, { ending });
    return snap ? snappedTo(point) : { plan, stroke, underFinger: stroke };
  }

  function move(touches: readonly Touch[]) {
    if (stopped) return;
    touches.forEach(follow);
    if (isSlip())
      return live.show({ ink: { wet: [builder.endingOn().wetInk] } });
    planned = planLift();
    preview(planned);
    const { plan, stroke } = planned;
    if (lead.length + stroke.count > roomFor(parts, plan))
      finish({ early: true });
  }

  /** True if the stroke was made part of the route. */
  function finish({ early = false } = {}): boolean {
    const ended = planned;
    const cutShort =
      early || stopped || (isQuick() && reachPt < PINCH_UNTIL.pt);
    [planned, stopped] = [undefined, true];
    if (!ended) {
      live.clear();
      return false;
    }
    const { plan, stroke } = ended;
    const { kind } = plan;
    const mayBePan =
      (kind === 'join' || kind === 'replace-rest') &&
      !isInSight(layout, endAt!);
    // A redraw that was cut short looks like a stroke that replaces the rest.
    const unsure = mayBePan || (cutShort && kind === 'replace-rest');
    (unsure ? offerStroke : commitStroke)(parts, plan, pointsOf(stroke));
    return !unsure;
  }

  return {
    move,
    lift(touch) {
      move([touch]);
      const isOpenEnded = planned?.plan.kind !== 'redraw' && !planned?.snapped;
      if (finish() && isOpenEnded && isHeadingOff(layout, behind, finger))
        camera.follow(finger);
    },
    cancel: () => void finish({ early: true }),
    discard: live.clear,
    ignores: ({ timeMs }) =>
      reachPt >= PINCH_UNTIL.pt && timeMs - from.timeMs >= PINCH_UNTIL.ms,
  };
}
