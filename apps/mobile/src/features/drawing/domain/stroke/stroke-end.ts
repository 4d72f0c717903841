import { gap, type ScreenPoint } from '@/core/map/viewport';
import { within } from './plane';

/**
 * Where a stroke begins or ends, without the shake of its outermost sample:
 * the end of a least-squares line, in sample order, through those near it.
 * `inward` starts with that sample.
 */
export function steadyEnd(
  inward: readonly ScreenPoint[],
  shakePt: number,
): ScreenPoint {
  const end = inward[0]!;
  let n = 1;
  while (n < inward.length && gap(end, inward[n]!) < 6 * shakePt) n += 1;
  let { x, y } = end;
  for (let i = 1; i < n; i++) {
    const weight = (4 * n - 2 - 6 * i) / (n * (n + 1));
    x += weight * (inward[i]!.x - end.x);
    y += weight * (inward[i]!.y - end.y);
  }
  return within({ x, y }, end, 2 * shakePt);
}
