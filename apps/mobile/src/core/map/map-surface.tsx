import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  type ComposedGesture,
  type GestureType,
} from 'react-native-gesture-handler';
import { strings } from '../strings';
import type { Camera } from './camera';
import { MapView } from './map-view';
import type { MapViewProps } from './map-view-props';
import { useMapStyle } from './use-map-style';
import { useWheelZoom, type WheelZoom } from './use-wheel-zoom';

interface MapSurfaceProps extends Pick<MapViewProps, 'sources' | 'layers'> {
  camera: Camera;
  gesture: ComposedGesture | GestureType;
  onWheel: WheelZoom;
  /** Keeps every touch from the map; the gesture still hears them. */
  locked?: boolean;
}

/** A map that follows `camera`, under the one gesture layer. */
export function MapSurface({
  camera,
  gesture,
  onWheel,
  locked,
  sources,
  layers,
}: MapSurfaceProps) {
  const surface = useRef<View>(null);
  const [{ lat, lng, zoom }] = useState(camera.viewport);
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
          <MapView
            ref={camera.attach}
            initialCentre={{ lat, lng, zoom }}
            sources={sources}
            layers={layers}
            onMove={camera.report}
            {...useMapStyle()}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  locked: { pointerEvents: 'none' },
});
