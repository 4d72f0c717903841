import type { GestureTouchEvent } from 'react-native-gesture-handler';
import type { Touch } from './touch';

/**
 * A browser merges the moves of one frame, so slow frames would cut a stroke's
 * corners. The pointer event being handled still holds every sample.
 */
export function readTouches({ changedTouches }: GestureTouchEvent): Touch[] {
  const { event } = window;
  // gesture-handler also makes touches of Enter and Space.
  if (!(event instanceof PointerEvent)) return [];
  // Only the main button draws; with Ctrl, a Mac opens its menu.
  if (event.type === 'pointerdown' && (event.button > 0 || event.ctrlKey))
    return [];
  // Pages on plain http, and older Safari, have no merged samples to give.
  const merged = event.getCoalescedEvents?.() ?? [];
  return changedTouches.flatMap(({ id, x, y }) =>
    (merged.length > 0 ? merged : [event]).map((sample) => ({
      id,
      x: x + sample.clientX - event.clientX,
      y: y + sample.clientY - event.clientY,
      timeMs: sample.timeStamp,
      mouse: event.pointerType === 'mouse',
    })),
  );
}
