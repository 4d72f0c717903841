import { MapView } from './map-view';
import type { MapViewProps } from './map-view-props';
import { useMapStyle } from './use-map-style';

/** The map in the server's style, following `camera`. */
export function CameraMap(
  props: Pick<MapViewProps, 'camera' | 'sources' | 'layers' | 'markers'>,
) {
  return <MapView {...props} {...useMapStyle()} />;
}
