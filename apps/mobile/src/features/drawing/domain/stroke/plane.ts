import { gap, type ScreenPoint } from '@/core/map/viewport';

/** The point at `fraction` of the way from `a` to `b`. */
export function toward(
  a: ScreenPoint,
  b: ScreenPoint,
  fraction: number,
): ScreenPoint {
  return { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
}

export function lengthOf(path: readonly ScreenPoint[]): number {
  let total = 0;
  for (let i = 1; i < path.length; i++) total += gap(path[i - 1]!, path[i]!);
  return total;
}

/** How far a path turns at `at`, in radians. Clockwise on screen is positive. */
export function turnAt(
  from: ScreenPoint,
  at: ScreenPoint,
  to: ScreenPoint,
): number {
  const [inX, inY] = [at.x - from.x, at.y - from.y];
  const [outX, outY] = [to.x - at.x, to.y - at.y];
  return Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY);
}
