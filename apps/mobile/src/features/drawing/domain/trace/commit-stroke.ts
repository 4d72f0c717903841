import { LIMITS, type Point } from '@route-distance/contract';
import { toScreen } from '@/core/map/viewport';
import { dismiss, notices, notify, type Notice } from '@/core/notices/notices';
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
  const { drafts, camera, hints, live } = parts;
  const points = drawn.slice(0, roomFor(parts, plan));
  const path = plan.backwards ? points.slice().reverse() : points;
  const view = camera.viewport();
  live.release();
  if (isTooSmallToTrust(points.map((point) => toScreen(view, point))))
    hints.suggestZoom();

  const { kind, from, to } = plan;
  const replacesMost =
    from && to && to.alongM - from.alongM > drafts.draft().distanceM / 2;
  const apply =
    kind === 'replace-rest' || replacesMost
      ? drafts.applyReplacing
      : drafts.apply;
  if (points.length > 0 && apply(replaceStretch(plan, path)))
    parts.confirmPlacing();
  if (points.length < drawn.length)
    notify({ tone: 'error', ...strings.drawing.refusals['too-many-points'] });
}

/** Asks first, with the ink left in view. Anything else that the user does says no. */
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
    ownScreenOnly: true,
    action: { label: action, run: () => commitStroke(parts, plan, drawn) },
  };
  const { drafts, camera, tools, live } = parts;
  const { ink } = live.state.getState();
  live.show({ ink });
  notify(offer);

  function withdraw() {
    stops.forEach((stop) => stop());
    dismiss(offer);
    if (live.state.getState().ink === ink) live.clear();
  }
  const stops = [
    ...[drafts.state, tools.state, live.state, notices].map((store) =>
      store.subscribe(withdraw),
    ),
    camera.state.subscribe(
      (now, before) =>
        (now.viewport !== before.viewport || now.sheet) && withdraw(),
    ),
  ];
}
