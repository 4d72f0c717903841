import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { phoneFonts } from '../fonts';
import { PALETTE } from './palette';

/** Raster services commonly end here; the map enlarges these tiles beyond. */
const RASTER_MAX_ZOOM = 18;

/** The style for `MAP_SOURCE`: its address, or one around a raster template. */
export function outsideStyle(
  source: string,
  origin: string,
): string | StyleSpecification {
  if (!source.includes('{z}')) return source;
  return {
    version: 8,
    ...phoneFonts(origin),
    sources: {
      raster: {
        type: 'raster',
        tiles: [source],
        tileSize: 256,
        maxzoom: RASTER_MAX_ZOOM,
      },
    },
    layers: [
      {
        id: 'blank',
        type: 'background',
        paint: { 'background-color': PALETTE.land },
      },
      { id: 'raster', type: 'raster', source: 'raster' },
    ],
  };
}
