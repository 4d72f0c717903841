import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Bounds } from '@route-distance/contract';
import type { MultiPolygon } from 'geojson';
import type { StreetMap } from '../street-map';
import { label } from './labels';
import { PALETTE } from './palette';

const from = (source: string, layer: string) => ({
  id: `${source}-${layer}`,
  source,
  'source-layer': layer,
});

const fill = (color: string) =>
  ({ type: 'fill', paint: { 'fill-color': color } }) as const;

/** Without the smoothed edge, which would show as a seam across the sea. */
export const flatFill = (color: string) =>
  ({
    type: 'fill',
    paint: { 'fill-color': color, 'fill-antialias': false },
  }) as const;

/**
 * The sea is drawn as a layer over a land background, so that where tiles
 * are missing the map is blank, not flooded.
 */
export const BACKDROP_LAYERS: LayerSpecification[] = [
  { ...from('world', 'sea'), ...flatFill(PALETTE.water) },
  { ...from('world', 'land'), ...fill(PALETTE.land) },
  {
    ...from('world', 'border'),
    type: 'line',
    maxzoom: 11,
    paint: { 'line-color': PALETTE.border },
  },
];

/** The land and sea that an extract's own coastline gives. */
export const SHORE_LAYERS: LayerSpecification[] = [
  { ...from('ground', 'land'), ...flatFill(PALETTE.land) },
  { ...from('ground', 'sea'), ...fill(PALETTE.water) },
  { ...from('ground', 'island'), ...fill(PALETTE.land) },
];

/** Where the street map shows, it names its own places. */
export function cityLayer(streetMap?: StreetMap): LayerSpecification {
  return {
    ...from('world', 'city'),
    ...(streetMap && {
      filter: [
        'any',
        ['<', ['zoom'], streetMap.tiles.minZoom],
        ['!', ['within', outlineOf(streetMap.areas)]],
      ],
    }),
    ...label(PALETTE.placeText, {
      'text-size': 12,
      'text-padding': 8,
      'symbol-sort-key': ['-', ['get', 'population']],
    }),
  };
}

export const outlineOf = (areas: Bounds[]): MultiPolygon => ({
  type: 'MultiPolygon',
  coordinates: areas.map(([west, south, east, north]) => [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ]),
});
