import { LIMITS, type Point } from '@route-distance/contract';
import { toScreen } from '@/core/map/viewport';
import { dismiss, notify, type Notice } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { indexAfterCut, replaceStretch } from '../edits/stretches';
import { isTooSmallToTrust } from '../stroke/small-stroke';
import type { ToolParts } from '../tool-parts';
import type { StrokePlan } from './stroke-plan';

/** How many points a stroke may add. Half a redraw would be no route at all. */
export function roomFor({ drafts }: ToolParts, plan: StrokePlan): number {
  if (plan.kind === 'redraw') return Infinity;
  if (plan.from) return LIMITS.routePoints - indexAfterCut(plan.from) - 1;
  return LIMITS.routePoints - drafts.draft().points.length;
}

/** Makes a finished stroke one edit. It keeps its part up to the cap. */
export function commitStroke(
  parts: ToolParts,
  plan: StrokePlan,
  drawn: readonly Point[],
): void {
  const { drafts, camera, hints } = parts;
  const points = drawn.slice(0, roomFor(parts, plan));
  const path = plan.backwards ? points.slice().reverse() : points;
  const apply =
    plan.kind === 'replace-rest' ? drafts.applyReplacing : drafts.apply;
  if (points.length > 0 && apply(replaceStretch(plan, path)))
    parts.confirmPlacing();

  const view = camera.viewport();
  if (points.length < drawn.length)
    notify({ tone: 'error', ...strings.drawing.refusals['too-many-points'] });
  else if (isTooSmallToTrust(points.map((point) => toScreen(view, point))))
    hints.suggestZoom();
}

/** Asks first. The offer ends with the next change, which it would not fit. */
export function offerStroke(
  parts: ToolParts,
  plan: StrokePlan,
  drawn: readonly Point[],
): void {
  const { action, ...words } =
    strings.drawing.offers[plan.kind === 'join' ? 'join' : 'replace'];
  const offer: Notice = {
    tone: 'info',
    ...words,
    action: { label: action, run: () => commitStroke(parts, plan, drawn) },
  };
  notify(offer);
  const stop = parts.drafts.state.subscribe(() => {
    stop();
    dismiss(offer);
  });
}
