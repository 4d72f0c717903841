import { pathLengthM, type Point } from '@route-distance/contract';
import { toScreen } from '@/core/map/viewport';
import { pathOnScreen } from '../line/drawn-path';
import { endSpot, pathsBetween } from '../line/line-spot';
import type { InkLine } from '../live';
import type { ToolParts } from '../tool-parts';
import type { Stroke } from './stroke-builder';
import { anchorOf, type StrokePlan } from './stroke-plan';

/** A stroke, what it would do, and the point that its end has snapped to. */
export interface PlannedStroke {
  readonly plan: StrokePlan;
  readonly stroke: Stroke;
  readonly snapped?: Point;
  /** The stroke without that snap, which is what the ink shows. */
  readonly underFinger: Stroke;
}

/** Gives a function that shows a stroke's ink, what it replaces, and the sum. */
export function createStrokePreview(parts: ToolParts) {
  const [line, view] = [parts.line(), parts.camera.viewport()];
  const projected = new WeakMap<readonly Point[], InkLine>();
  let dimming: { plan: StrokePlan; lines?: readonly InkLine[] } | undefined;

  function project(path: readonly Point[]): InkLine {
    if (!projected.has(path)) projected.set(path, pathOnScreen(view, path));
    return projected.get(path)!;
  }

  function dim(plan: StrokePlan) {
    if (dimming?.plan === plan) return dimming.lines;
    const paths = plan.from
      ? pathsBetween(line, plan.from, plan.to ?? endSpot(line))
      : [];
    // Listed from the anchor outward, the parts that stay keep their places.
    if (plan.backwards) paths.reverse();
    dimming = {
      plan,
      lines: paths.length > 0 ? paths.map(project) : undefined,
    };
    return dimming.lines;
  }

  return ({ plan, stroke, snapped, underFinger }: PlannedStroke) => {
    const anchor = anchorOf(plan);
    const joinTo = ({ first }: Stroke) =>
      anchor && first ? [anchor, first] : [];
    const keptM =
      (plan.from?.alongM ?? 0) +
      (plan.to ? line.route.distanceM - plan.to.alongM : 0);
    parts.live.show({
      distanceM: keptM + pathLengthM(joinTo(stroke)) + stroke.lengthM,
      ink: {
        dimmed: dim(plan),
        settled: stroke.settledInk,
        wet: [underFinger.wetInk, pathOnScreen(view, joinTo(underFinger))],
        ring: snapped && { at: toScreen(view, snapped), kind: 'snap' },
      },
    });
  };
}
