import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const isOneOf = (
  property: string,
  values: string[],
): ExpressionSpecification => ['match', ['get', property], values, true, false];

/** A size that grows with the zoom, from pairs of zoom and size. */
export const byZoom = (...stops: (number | ExpressionSpecification)[]) =>
  [
    'interpolate',
    ['exponential', 1.5],
    ['zoom'],
    ...stops,
  ] as ExpressionSpecification;

/** The part of a layer that names what it draws from the region's tiles. */
export const fromRegion = (id: string, layer: string) => ({
  id,
  source: 'region',
  'source-layer': layer,
});
