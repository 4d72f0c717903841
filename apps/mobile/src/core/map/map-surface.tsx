import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  type ComposedGesture,
  type GestureType,
} from 'react-native-gesture-handler';
import { strings } from '../strings';
import { useWheelZoom, type WheelZoom } from './use-wheel-zoom';

interface MapSurfaceProps {
  gesture: ComposedGesture | GestureType;
  onWheel: WheelZoom;
  /** Keeps every touch from the map; the gesture still hears them. */
  locked?: boolean;
  /** The map. It follows edits itself, as rendering this reconfigures the gesture. */
  children: ReactNode;
}

/** The one gesture layer, around the map. */
export function MapSurface({
  gesture,
  onWheel,
  locked,
  children,
}: MapSurfaceProps) {
  const surface = useRef<View>(null);
  useWheelZoom(surface, onWheel);
  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={surface}
        testID="map"
        role="img"
        aria-label={strings.map.label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
        // A browser would follow a tap with a click on the sheet it opened.
        onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      >
        <View collapsable={false} style={[styles.map, locked && styles.locked]}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  locked: { pointerEvents: 'none' },
});
