import type { ScreenPoint } from '@/core/map/viewport';
import { T } from './tune';

/** Estimates the finger's shake, as a variance on one axis in pt². */
export function createShakeMeter() {
  let variance = T.prior;
  let count = T.priorN;
  return (recent: readonly ScreenPoint[]): number => {
    const n = recent.length;
    if (n < 4) return variance;
    const a = recent[n - 4]!,
      b = recent[n - 3]!,
      c = recent[n - 2]!,
      d = recent[n - 1]!;
    const x = d.x - 3 * c.x + 3 * b.x - a.x;
    const y = d.y - 3 * c.y + 3 * b.y - a.y;
    const ux = d.x - a.x,
      uy = d.y - a.y;
    const span = ux * ux + uy * uy;
    if (span === 0) return variance;
    const across = x * uy - y * ux;
    count = Math.min(count + 1, 100);
    variance +=
      (Math.min((across * across) / span / 20, T.clip * variance + 0.05) -
        variance) /
      count;
    return variance;
  };
}
