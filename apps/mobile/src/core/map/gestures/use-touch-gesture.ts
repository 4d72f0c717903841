import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { readTouches } from './read-touches';
import type { Touch } from './touch';
import type { TouchReader } from './touch-reader';

/**
 * A gesture that only reports touches. It never activates, which would take
 * them from the buttons that lie within it.
 */
export function useTouchGesture(
  reader: TouchReader,
  isMuted: (touch: Touch) => boolean,
) {
  return useMemo(() => {
    const { move, cancel } = reader;
    const down = (touches: Touch[]) =>
      touches.forEach((touch) => reader.down(touch, { muted: isMuted(touch) }));
    const up = (touches: Touch[]) => touches.forEach(reader.up);

    return Gesture.Pan()
      .withTestId('map-touches')
      .manualActivation(true)
      .onTouchesDown((event) => {
        'worklet';
        scheduleOnRN(down, readTouches(event));
      })
      .onTouchesMove((event) => {
        'worklet';
        scheduleOnRN(move, readTouches(event));
      })
      .onTouchesUp((event) => {
        'worklet';
        scheduleOnRN(up, readTouches(event));
      })
      .onTouchesCancelled(() => {
        'worklet';
        scheduleOnRN(cancel);
      });
  }, [reader, isMuted]);
}
