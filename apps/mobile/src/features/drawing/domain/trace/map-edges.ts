import {
  isInSight,
  isUnderButtons,
  type MapLayout,
} from '@/core/map/map-layout';
import { gap, type ScreenPoint } from '@/core/map/viewport';

const EDGE_PT = 48;
/** The sine of the shallowest approach that counts as heading for an edge. */
const APPROACH = 0.25;

/** Whether a stroke that came from `behind` is running out of map at `at`. */
export function isHeadingOff(
  layout: MapLayout,
  behind: ScreenPoint,
  at: ScreenPoint,
): boolean {
  const ahead = (way: number) =>
    Math.abs(way) > APPROACH * gap(behind, at) ? Math.sign(way) * EDGE_PT : 0;
  return [
    at,
    { x: at.x + ahead(at.x - behind.x), y: at.y },
    { x: at.x, y: at.y + ahead(at.y - behind.y) },
  ].some((next) => !isInSight(layout, next) || isUnderButtons(layout, next));
}
