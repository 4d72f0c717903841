import type { GestureTouchEvent } from 'react-native-gesture-handler';
import type { Touch } from './touch';

/** Timed on the UI thread, where a busy app cannot bunch the samples. */
export function readTouches({ changedTouches }: GestureTouchEvent): Touch[] {
  'worklet';
  const timeMs = performance.now();
  return changedTouches.map(({ id, x, y }) => ({ id, x, y, timeMs }));
}
