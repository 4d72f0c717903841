import { distanceM, type Point } from '@route-distance/contract';
import { toScreen, type ScreenPoint } from '@/core/map/viewport';
import { insertPoint } from './edits/add-points';
import { movePoint } from './edits/move-point';
import { removePoint } from './edits/remove-point';
import { twinLegs, twinVertices } from './edits/shared-places';
import { pathOnScreen } from './line/drawn-path';
import type { Handle } from './marks/handle';
import { placeAt } from './snap';
import type { ToolParts } from './tool-parts';

export type Grip = ReturnType<typeof gripHandle>;

/**
 * A handle that a finger or the crosshair has picked up. Showing it somewhere
 * touches only its own legs.
 */
export function gripHandle(parts: ToolParts, handle: Handle) {
  const { drafts, camera, live, roads, tick } = parts;
  const draft = drafts.draft();
  const { points, segments } = draft;
  const { kind, index } = handle;
  const moving = kind === 'vertex' ? twinVertices(draft, index) : [];
  const legs =
    kind === 'vertex'
      ? [...new Set(moving.flatMap((i) => [i - 1, i]))].filter(
          (leg) => segments[leg],
        )
      : twinLegs(draft, index);
  /** The points that the legs hang from, once for each leg. */
  const anchors = legs
    .flatMap((leg) => [leg, leg + 1])
    .filter((i) => !moving.includes(i))
    .map((i) => points[i]!);
  const liftedM = legs.reduce((sum, leg) => sum + segments[leg]!.lengthM, 0);
  const lifted = { handle, legs };
  const hasLastLeg = legs.at(-1) === segments.length - 1;
  const ending = moving.includes(points.length - 1)
    ? { start: points[0]!, outline: () => draft }
    : undefined;
  const place = (at: ScreenPoint) =>
    placeAt(parts, at, { ending, leaving: handle.point });
  const edit = (to: Point) =>
    kind === 'vertex' ? movePoint(index, to) : insertPoint(index, to);

  return {
    showAt(at: ScreenPoint) {
      const view = camera.viewport();
      const { point, snap } = place(at);
      const lengthsM = anchors.map((anchor) => distanceM(anchor, point));
      const restM = drafts.draft().distanceM - liftedM;
      live.show({
        lifted,
        distanceM:
          anchors.length > 0
            ? lengthsM.reduce((sum, lengthM) => sum + lengthM, restM)
            : undefined,
        lastLegM: hasLastLeg ? lengthsM.at(-1) : undefined,
        pointCount: kind === 'leg' ? points.length + legs.length : undefined,
        ink: {
          wet: anchors.map((anchor) => pathOnScreen(view, [point, anchor])),
          ring: { at: toScreen(view, point), kind: snap ? 'snap' : 'move' },
        },
      });
    },
    dropAt(at: ScreenPoint) {
      const { point } = place(at);
      live.release();
      if (roads.reshape(edit(point))) tick();
    },
  };
}

export function deleteVertex({ roads, tick }: ToolParts, index: number): void {
  if (roads.reshape(removePoint(index))) tick();
}
