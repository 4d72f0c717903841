import { useMemo } from 'react';
import { Platform } from 'react-native';
import {
  Gesture,
  type GestureStateManager,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { readTouches } from './read-touches';
import type { Touch, TouchListener } from './touch';

/**
 * A gesture that only reports touches. It stays inactive, so that the map
 * pans as usual, until `claim` takes the current touch from the map.
 */
export function useTouchGesture(listener: TouchListener) {
  const current = useSharedValue<GestureStateManager | undefined>(undefined);

  return useMemo(() => {
    const deliver = (phase: 'down' | 'move' | 'up', touches: Touch[]) =>
      touches.forEach((touch) => listener[phase](touch));
    const cancel = () => listener.cancel();
    const forward = (
      phase: 'down' | 'move' | 'up',
      event: GestureTouchEvent,
    ) => {
      'worklet';
      scheduleOnRN(deliver, phase, readTouches(event));
    };

    const touches = Gesture.Pan()
      .withTestId('map-touches')
      .manualActivation(true)
      .onTouchesDown((event, manager) => {
        'worklet';
        current.set(manager);
        forward('down', event);
      })
      .onTouchesMove((event) => {
        'worklet';
        forward('move', event);
      })
      .onTouchesUp((event) => {
        'worklet';
        forward('up', event);
      })
      .onTouchesCancelled(() => {
        'worklet';
        scheduleOnRN(cancel);
      })
      .onFinalize(() => {
        'worklet';
        current.set(undefined);
      });

    // Android's map cancels every handler as it takes a touch, unless that
    // touch reaches it through gesture-handler.
    const relay = Gesture.Native()
      .shouldActivateOnStart(true)
      .disallowInterruption(true)
      .shouldCancelWhenOutside(false);

    return {
      gesture:
        Platform.OS === 'android'
          ? Gesture.Simultaneous(touches, relay)
          : touches,
      // On iOS the map's recognisers would end the touch even with panning off.
      claim() {
        if (Platform.OS !== 'ios') return;
        scheduleOnUI(() => {
          'worklet';
          current.get()?.activate();
        });
      },
    };
  }, [listener, current]);
}
