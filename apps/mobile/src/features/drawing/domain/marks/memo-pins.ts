import type { Memo, Outline } from '@route-distance/contract';
import {
  gap,
  toScreen,
  type ScreenPoint,
  type Viewport,
} from '@/core/map/viewport';

/** A pin's head stands this far above its point. */
export const PIN_RISE_PT = 28;
const PIN_REACH_PT = 18;

/** The memos whose pins are under a tap. */
export function memosAt(
  { memos, points }: Outline,
  view: Viewport,
  at: ScreenPoint,
): Memo[] {
  const foot = { x: at.x, y: at.y + PIN_RISE_PT };
  return memos.filter(
    ({ pointIdx }) =>
      gap(toScreen(view, points[pointIdx]!), foot) <= PIN_REACH_PT,
  );
}
