import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { strings } from '../strings';
import { repeatsPress } from '../ui/repeat-guard';
import { useNoBrowserGestures } from '../ui/use-no-browser-gestures';
import type { Camera } from './camera';
import type { TouchReader } from './gestures/touch-reader';
import { useTouchGesture } from './gestures/use-touch-gesture';
import { useWheelZoom } from './gestures/use-wheel-zoom';
import { isInSight } from './map-layout';
import { contains, type ScreenPoint } from './viewport';

/** A touch this near a button was meant for it. */
export const NEAR_MISS_PT = 8;

const Controls = createContext(new Set<View>());

interface MapSurfaceProps {
  camera: Camera;
  touches: TouchReader;
  /** The map and what is drawn over it. It gets no touches. */
  map: ReactNode;
  /** What floats on the map, with each group of buttons in a `MapControl`. */
  children: ReactNode;
}

/**
 * The one gesture layer. It lies around the map's buttons too, so that a pinch
 * is a pinch wherever its fingers land.
 */
export function MapSurface({
  camera,
  touches,
  map,
  children,
}: MapSurfaceProps) {
  const surface = useRef<View>(null);
  const ground = useRef<View>(null);
  const [controls] = useState(() => new Set<View>());
  const isMuted = useCallback(
    (touch: ScreenPoint) => {
      // A touch from the UI thread can arrive after its screen has closed.
      if (!surface.current) return true;
      const { x, y } = surface.current.getBoundingClientRect();
      const at = { x: x + touch.x, y: y + touch.y };
      return (
        !isInSight(camera.state.getState(), touch) ||
        repeatsPress(at) ||
        [...controls].some((control) =>
          contains(control.getBoundingClientRect(), at, NEAR_MISS_PT),
        )
      );
    },
    [camera, controls],
  );
  useWheelZoom(surface, touches.wheel);
  useNoBrowserGestures(ground);
  return (
    <GestureDetector gesture={useTouchGesture(touches, isMuted)}>
      <View ref={surface} collapsable={false} style={StyleSheet.absoluteFill}>
        <View
          ref={ground}
          testID="map"
          role="img"
          aria-label={strings.map.label}
          style={styles.fill}
        >
          <View aria-hidden collapsable={false} style={styles.untouchable}>
            {map}
          </View>
        </View>
        <Controls value={controls}>{children}</Controls>
      </View>
    </GestureDetector>
  );
}

/** Buttons on the map. A touch on or just beside them draws nothing. */
export function MapControl(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const controls = useContext(Controls);
  const control = useRef<View>(null);
  useEffect(() => {
    const view = control.current!;
    controls.add(view);
    return () => void controls.delete(view);
  }, [controls]);
  return <View ref={control} collapsable={false} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { flex: 1, pointerEvents: 'none' },
});
