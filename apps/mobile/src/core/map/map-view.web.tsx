import { MAX_ZOOM } from '@route-distance/contract';
import { Map, Marker, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import {
  TILE_BUFFER_PT,
  type MapMarker,
  type MapViewProps,
} from './map-view-props';

setWorkerUrl('/maplibre-gl-worker.mjs');

/** A hidden layer's source costs a frame nothing. */
function hideEmptyLayers(map: Map, { layers, sources }: MapViewProps) {
  for (const { id, source } of layers) {
    const wanted = sources[source]!.features.length > 0 ? 'visible' : 'none';

    if (map.getLayer(id) && map.getLayoutProperty(id, 'visibility') !== wanted)
      map.setLayoutProperty(id, 'visibility', wanted);
  }
}

/** The map in a browser. */
export function MapView(props: MapViewProps) {
  const { camera, mapStyle, attempt, markers } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const latest = useRef(props);

  useLayoutEffect(() => {
    const created = new Map({
      container: container.current!,
      interactive: false,
      attributionControl: false,
      minZoom: 0,
      maxZoom: MAX_ZOOM,
      fadeDuration: 0,
    });
    const follow = () => {
      const { lat, lng, zoom } = camera.viewport();
      created.jumpTo({ center: [lng, lat], zoom });
    };
    follow();
    const unfollow = camera.state.subscribe(
      ({ viewport }, before) => viewport !== before.viewport && follow(),
    );
    created.on('resize', follow);
    created.on('style.load', () => {
      for (const [id, data] of Object.entries(latest.current.sources))
        created.addSource(id, {
          type: 'geojson',
          data,
          buffer: TILE_BUFFER_PT,
        });
      for (const layer of latest.current.layers) created.addLayer(layer);
      hideEmptyLayers(created, latest.current);
    });
    created.on('error', (event) => {
      if ('sourceId' in event) latest.current.onTileFailed(camera.viewport());
      else if (!created.getLayersOrder().length) latest.current.onStyleFailed();
    });
    setMap(created);
    return () => {
      unfollow();
      created.remove();
    };
  }, [camera]);

  useEffect(() => {
    map?.setStyle(mapStyle, { diff: false });
  }, [map, mapStyle, attempt]);

  useLayoutEffect(() => {
    for (const [id, data] of Object.entries(props.sources)) {
      if (data !== latest.current.sources[id])
        void map?.getSource<GeoJSONSource>(id)?.setData(data);
    }
    if (map) hideEmptyLayers(map, props);
    latest.current = props;
  });

  return (
    <div
      ref={container}
      style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}
    >
      {map &&
        markers.map(({ key, ...marker }) => (
          <WebMarker key={key} map={map} {...marker} />
        ))}
    </div>
  );
}

function WebMarker({
  map,
  point,
  view,
}: Omit<MapMarker, 'key'> & { map: Map }) {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    element.style.cssText = 'position: absolute; top: 0; left: 0';
    const marker = new Marker({ element, anchor: 'bottom' });
    marker.setLngLat([point.lng, point.lat]).addTo(map);
    return () => void marker.remove();
  }, [map, element, point]);
  return createPortal(view, element);
}
