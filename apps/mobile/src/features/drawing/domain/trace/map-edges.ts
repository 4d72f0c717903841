import type { Touch } from '@/core/map/gestures/touch';
import { isInSight, isOnDock, type MapLayout } from '@/core/map/map-layout';
import { gap, type ScreenPoint } from '@/core/map/viewport';
import { toward } from '../stroke/plane';

const EDGE_PT = 48;
/** The sine of the shallowest approach that counts as heading for an edge. */
const APPROACH = 0.25;

/** Where a finger that went from the map onto the dock crossed its edge. */
export function dockCrossing(layout: MapLayout, from: Touch, to: Touch): Touch {
  let [inside, outside]: [ScreenPoint, ScreenPoint] = [from, to];
  while (gap(inside, outside) > 0.25) {
    const middle = toward(inside, outside, 0.5);
    if (isOnDock(layout, middle)) outside = middle;
    else inside = middle;
  }
  return { ...to, x: inside.x, y: inside.y };
}

/** Whether a stroke that came from `behind` is running out of map at `at`. */
export function isHeadingOff(
  layout: MapLayout,
  behind: ScreenPoint,
  at: ScreenPoint,
): boolean {
  const ahead = (way: number) =>
    Math.abs(way) > APPROACH * gap(behind, at) ? Math.sign(way) * EDGE_PT : 0;
  const [dx, dy] = [ahead(at.x - behind.x), ahead(at.y - behind.y)];
  return (
    (dx !== 0 && !isInSight(layout, { x: at.x + dx, y: at.y })) ||
    (dy !== 0 && !isInSight(layout, { x: at.x, y: at.y + dy }))
  );
}
