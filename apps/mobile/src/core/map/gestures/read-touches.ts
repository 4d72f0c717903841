import {
  PointerType,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import type { Touch } from './touch';

const { MOUSE } = PointerType;

/** Timed on the UI thread, where a busy app cannot bunch the samples. */
export function readTouches(event: GestureTouchEvent): Touch[] {
  'worklet';
  const timeMs = performance.now();
  const mouse = event.pointerType === MOUSE;
  return event.changedTouches.map(({ id, x, y }) => ({
    id,
    x,
    y,
    timeMs,
    mouse,
  }));
}
