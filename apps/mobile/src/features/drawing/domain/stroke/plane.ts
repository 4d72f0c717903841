import { gap, type ScreenPoint } from '@/core/map/viewport';

/** The point at `fraction` of the way from `a` to `b`. */
export function toward(
  a: ScreenPoint,
  b: ScreenPoint,
  fraction: number,
): ScreenPoint {
  return { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
}

/** `point`, pulled in where it is further than `reach` from `centre`. */
export function within(
  point: ScreenPoint,
  centre: ScreenPoint,
  reach: number,
): ScreenPoint {
  const distance = gap(centre, point);
  return distance > reach ? toward(centre, point, reach / distance) : point;
}

export function lengthOf(path: readonly ScreenPoint[]): number {
  let total = 0;
  for (let i = 1; i < path.length; i++) total += gap(path[i - 1]!, path[i]!);
  return total;
}
