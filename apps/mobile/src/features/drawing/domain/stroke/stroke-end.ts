import type { ScreenPoint } from '@/core/map/viewport';
import { gap, within } from './plane';
import { T } from './tune';

/** Where the finger was at the first of these samples, without its shake. */
export function steadyEnd(
  inward: readonly ScreenPoint[],
  shake: number,
): ScreenPoint {
  const end = inward[0]!;
  let n = 1;
  while (n < inward.length && gap(end, inward[n]!) < T.endR * Math.sqrt(shake))
    n += 1;
  let x = 0;
  let y = 0;
  for (let i = 0; i < n; i++) {
    const weight = (4 * n - 2 - 6 * i) / (n * (n + 1));
    x += weight * inward[i]!.x;
    y += weight * inward[i]!.y;
  }
  return within({ x, y }, end, T.endClamp * Math.sqrt(shake));
}
