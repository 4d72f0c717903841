import { gap, type ScreenPoint } from '@/core/map/viewport';
import { toward } from '../plane';

/** The distance from a point to the nearest part of a path. */
export function offPath(
  point: ScreenPoint,
  path: readonly ScreenPoint[],
): number {
  return Math.min(
    ...path.map((a, i) => {
      const b = path[i + 1] ?? a;
      const along =
        (point.x - a.x) * (b.x - a.x) + (point.y - a.y) * (b.y - a.y);
      const share = along / (gap(a, b) ** 2 || 1);
      return gap(point, toward(a, b, Math.max(0, Math.min(1, share))));
    }),
  );
}

/** The furthest that a vertex of either path lies from the other path. */
export function strayPt(
  a: readonly ScreenPoint[],
  b: readonly ScreenPoint[],
): number {
  return Math.max(
    ...a.map((point) => offPath(point, b)),
    ...b.map((point) => offPath(point, a)),
  );
}
