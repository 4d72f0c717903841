import { useState } from 'react';
import type { Camera } from './camera';
import { MapView } from './map-view';
import type { MapViewProps } from './map-view-props';
import { useMapStyle } from './use-map-style';

interface CameraMapProps extends Pick<MapViewProps, 'sources' | 'layers'> {
  camera: Camera;
}

/** The map in the server's style, following `camera`. */
export function CameraMap({ camera, ...drawn }: CameraMapProps) {
  const [{ lat, lng, zoom }] = useState(camera.viewport);
  return (
    <MapView
      ref={camera.attach}
      initialCentre={{ lat, lng, zoom }}
      onMove={camera.report}
      {...drawn}
      {...useMapStyle()}
    />
  );
}
