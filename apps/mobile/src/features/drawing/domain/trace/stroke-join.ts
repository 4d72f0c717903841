import { gap, type ScreenPoint } from '@/core/map/viewport';
import { ON_LINE_PT } from '../line/line-search';

/** Leaves room for a finger to roll as it comes down. */
const MIN_RADIUS_PT = 6;

/**
 * How far around its anchor a stroke's first vertices are left out. A finger
 * that just misses the route must not add the way there and back, but a bend
 * further out than the miss is a real one.
 */
export function joinRadiusPt(anchor: ScreenPoint, from: ScreenPoint): number {
  const missPt = gap(anchor, from);
  return missPt <= ON_LINE_PT ? Math.max(MIN_RADIUS_PT, missPt) : 0;
}
