import { MAX_ZOOM } from '@route-distance/contract';
import { Map, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { MapViewProps } from './map-view-props';
import { TAP_SLOP_PT } from './touch';

setWorkerUrl('/maplibre-gl-worker.mjs');

/** Enough for a line's width. More would put each edit into more tiles. */
const TILE_BUFFER_PT = 16;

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
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<Map>(undefined);
  const latest = useRef(props);

  useLayoutEffect(() => {
    const { initialCentre } = latest.current;
    const created = new Map({
      container: container.current!,
      center: initialCentre,
      zoom: initialCentre.zoom,
      minZoom: 0,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      clickTolerance: TAP_SLOP_PT + 0.5,
      fadeDuration: 0,
      boxZoom: false,
      doubleClickZoom: false,
      dragRotate: false,
      keyboard: false,
      scrollZoom: false,
      touchPitch: false,
    });
    created.touchZoomRotate.disableRotation();
    created.getCanvas().tabIndex = -1;
    const report = () => {
      const { lat, lng } = created.getCenter();
      latest.current.onMove({ lat, lng, zoom: created.getZoom() });
    };
    created.on('move', report);
    created.on('style.load', () => {
      for (const [id, data] of Object.entries(latest.current.sources)) {
        created.addSource(id, {
          type: 'geojson',
          data,
          buffer: TILE_BUFFER_PT,
        });
      }
      for (const layer of latest.current.layers) created.addLayer(layer);
      hideEmptyLayers(created, latest.current);
    });
    // A tile that fails leaves a gap; only a style that fails is passed on.
    created.on(
      'error',
      () => created.getLayersOrder().length || latest.current.onStyleFailed(),
    );
    report();
    map.current = created;
    return () => created.remove();
  }, []);

  useEffect(() => {
    const style = props.mapStyle;
    // The page has loaded its typeface already; only phones need the files.
    map.current?.setStyle(
      typeof style === 'string' ? style : { ...style, 'font-faces': {} },
      { diff: false },
    );
  }, [props.mapStyle]);

  useLayoutEffect(() => {
    for (const [id, data] of Object.entries(props.sources)) {
      if (data !== latest.current.sources[id])
        void map.current?.getSource<GeoJSONSource>(id)?.setData(data);
    }
    hideEmptyLayers(map.current!, props);
    latest.current = props;
  });

  useImperativeHandle(
    props.ref,
    () => ({
      moveTo({ lat, lng, zoom }, duration) {
        const to = { center: { lat, lng }, zoom };
        if (duration > 0) map.current?.easeTo({ ...to, duration });
        else map.current?.jumpTo(to);
      },
      setPanning(panning) {
        map.current?.dragPan[panning ? 'enable' : 'disable']();
        map.current?.touchZoomRotate[panning ? 'enable' : 'disable']();
        // Dragging from a second tap would zoom instead of panning.
        map.current?.touchZoomRotate._tapDragZoom.disable();
      },
      stopGlide: () => map.current?.dragPan.enable({ maxSpeed: 0 }),
    }),
    [],
  );

  return (
    <div
      ref={container}
      aria-hidden
      style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}
    />
  );
}
