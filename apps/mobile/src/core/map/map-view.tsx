import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  type CameraRef,
  type LayerProps,
} from '@maplibre/maplibre-react-native';
import { MAX_ZOOM } from '@route-distance/contract';
import { useEffect, useMemo, useRef, useState } from 'react';
import { geoJsonText } from './geojson-text';
import { TILE_BUFFER_PT, type MapViewProps } from './map-view-props';
import { createViewSender } from './view-sender';
import type { Viewport } from './viewport';

const stopAt = ({ lat, lng, zoom }: Viewport) => ({
  center: [lng, lat] as [number, number],
  zoom,
});

/** The map on a phone. Tiles that it has shown stay in its offline cache. */
export function MapView({ mapStyle, ...props }: MapViewProps) {
  // As text, the library does not serialise it again at each edit.
  const style = useMemo(
    () => (typeof mapStyle === 'string' ? mapStyle : JSON.stringify(mapStyle)),
    [mapStyle],
  );
  // Android drops our layers when a map's style changes, so each has its own.
  return <StyledMap key={style} mapStyle={style} {...props} />;
}

function StyledMap({
  camera,
  mapStyle,
  sources,
  layers,
  markers,
  onStyleFailed,
}: MapViewProps & { mapStyle: string }) {
  const nativeCamera = useRef<CameraRef>(null);
  const [initialView] = useState(() => stopAt(camera.viewport()));
  const sender = useMemo(
    () =>
      createViewSender(camera, (view) =>
        nativeCamera.current?.setStop({ ...stopAt(view), duration: 0 }),
      ),
    [camera],
  );
  useEffect(
    () =>
      camera.state.subscribe(
        ({ viewport }, before) => viewport !== before.viewport && sender.send(),
      ),
    [camera, sender],
  );

  const drawn = useMemo(
    () =>
      layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} />
      )),
    [layers],
  );
  return (
    <Map
      mapStyle={mapStyle}
      dragPan={false}
      touchZoom={false}
      doubleTapZoom={false}
      doubleTapHoldZoom={false}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      compass={false}
      logo={false}
      {...sender.events}
      onDidFailLoadingMap={onStyleFailed}
    >
      <Camera
        ref={nativeCamera}
        maxZoom={MAX_ZOOM}
        initialViewState={initialView}
      />
      {Object.entries(sources).map(([id, data]) => (
        <GeoJSONSource
          key={id}
          id={id}
          data={geoJsonText(data)}
          buffer={TILE_BUFFER_PT}
        />
      ))}
      {drawn}
      {markers.map(({ key, point, view }) => (
        <Marker key={key} lngLat={[point.lng, point.lat]} anchor="bottom">
          {view}
        </Marker>
      ))}
    </Map>
  );
}
