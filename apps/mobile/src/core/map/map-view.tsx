import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type CameraRef,
  type LayerProps,
  type MapProps,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { MAX_ZOOM, type MapSpot } from '@route-distance/contract';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { MapViewProps } from './map-view-props';
import {
  centerToRequest,
  middleOfView,
  type NativeViewState,
} from './native-view-state';

/** The map on a phone. Tiles that it has shown stay in its offline cache. */
export function MapView({
  ref,
  mapStyle,
  initialCentre,
  sources,
  layers,
  onMove,
  onStyleFailed,
}: MapViewProps) {
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const seen = useRef<NativeViewState>(undefined);
  /** Where to go once the map has loaded and can be moved. */
  const waiting = useRef<MapSpot | undefined>(initialCentre);
  const [panning, setPanning] = useState(true);
  const [{ lat, lng, zoom }] = useState(initialCentre);

  function moveTo(centre: MapSpot, duration: number) {
    if (!seen.current) return void (waiting.current = centre);
    const to = {
      center: centerToRequest(centre, seen.current),
      zoom: centre.zoom,
    };
    if (duration > 0) camera.current?.easeTo({ ...to, duration });
    else camera.current?.jumpTo(to);
  }

  function report({ nativeEvent }: { nativeEvent: NativeViewState }) {
    if (!seen.current) return;
    seen.current = nativeEvent;
    onMove(middleOfView(nativeEvent));
  }

  async function begin() {
    seen.current = await map.current?.getViewState();
    if (waiting.current) moveTo(waiting.current, 0);
    waiting.current = undefined;
  }

  useImperativeHandle(ref, () => ({
    moveTo,
    setPanning,
    stopGlide: () => seen.current && moveTo(middleOfView(seen.current), 0),
  }));

  const drawn = useMemo(
    () =>
      layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} />
      )),
    [layers],
  );
  return (
    <Map
      ref={map}
      mapStyle={mapStyle as MapProps['mapStyle']}
      dragPan={panning}
      touchZoom={panning}
      doubleTapZoom={false}
      doubleTapHoldZoom={false}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      compass={false}
      logo={false}
      onRegionIsChanging={report}
      onRegionDidChange={report}
      onDidFinishLoadingStyle={begin}
      onDidFailLoadingMap={onStyleFailed}
    >
      <Camera
        ref={camera}
        maxZoom={MAX_ZOOM}
        initialViewState={{ center: [lng, lat], zoom }}
      />
      {Object.entries(sources).map(([id, data]) => (
        <GeoJSONSource key={id} id={id} data={data} />
      ))}
      {drawn}
    </Map>
  );
}
