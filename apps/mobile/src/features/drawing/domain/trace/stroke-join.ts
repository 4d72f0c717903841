import { gap, type ScreenPoint } from '@/core/map/viewport';
import { ON_LINE_PT } from '../line/line-search';
import { SNAP_PT } from '../snap';

/**
 * How far around its anchor a stroke's first vertices are left out. A finger
 * that just misses the route must not add the way there and back.
 */
export function joinRadiusPt(anchor: ScreenPoint, from: ScreenPoint): number {
  const missPt = gap(anchor, from);
  return missPt <= ON_LINE_PT ? Math.max(SNAP_PT, missPt + 4) : 0;
}
