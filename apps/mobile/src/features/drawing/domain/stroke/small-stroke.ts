import { gap, type ScreenPoint } from '@/core/map/viewport';
import { lengthOf } from './plane';

const SMALL_PT = 100;
/** Under this, the touch was a slip and not a drawing. */
const SLIP_PT = 15;
/** Length over extent. One right angle gives 1.41 and a half circle 1.4. */
const WINDING = 1.5;

/**
 * Whether a cleaned stroke is so small and winding on screen that its turns
 * cannot be told from shake, and zooming in would measure it better.
 */
export function isTooSmallToTrust(points: readonly ScreenPoint[]): boolean {
  if (points.length < 3) return false;
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const extent = gap(
    { x: Math.min(...xs), y: Math.min(...ys) },
    { x: Math.max(...xs), y: Math.max(...ys) },
  );
  return (
    extent > SLIP_PT && extent < SMALL_PT && lengthOf(points) > WINDING * extent
  );
}
