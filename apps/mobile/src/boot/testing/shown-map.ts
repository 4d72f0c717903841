import { mountedMaps } from './fake-maplibre';

/** What the newest map shows, as `[x, y]` in whole points of the screen. */
export function shownMap() {
  const { native, propsOf, style } = [...mountedMaps].at(-1);
  const place = (lngLat) => {
    const { x, y } = native.project(lngLat);
    return [Math.round(x), Math.round(y)];
  };

  function drawnBy(layerType, geometryType) {
    const layers = native.hasLayers() ? propsOf('layer') : [];
    return propsOf('source')
      .filter(({ id }) =>
        layers.some(({ type, source }) => type === layerType && source === id),
      )
      .flatMap(({ data }) => JSON.parse(data).features)
      .filter(({ geometry }) => geometry.type === geometryType)
      .map(({ geometry }) => geometry.coordinates);
  }

  const markers = native.hasMarkers() ? propsOf('marker') : [];
  return {
    style: native.hasStyle() ? JSON.parse(style()) : undefined,
    lines: drawnBy('line', 'LineString').map((line) => line.map(place)),
    dots: drawnBy('circle', 'Point').map(place),
    pins: markers.map(({ lngLat }) => place(lngLat)),
    jumps: native.jumps,
  };
}
