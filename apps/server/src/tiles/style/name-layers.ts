import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { FONTS } from '../fonts';
import { byZoom, fromRegion, isOneOf } from './expressions';
import { label } from './labels';
import {
  LANDMARK_LAYER,
  MINOR_PLACE_LAYER,
  STATION_LAYERS,
} from './landmark-layers';
import { PALETTE } from './palette';

const ALONG_LINE = {
  'symbol-placement': 'line',
  'text-max-angle': 35,
} as const;

/** Later layers win the space. */
export const NAME_LAYERS: LayerSpecification[] = [
  {
    ...fromRegion('stream-name', 'waterway'),
    minzoom: 13,
    ...label(PALETTE.waterText, { ...ALONG_LINE, 'text-size': 11 }),
  },
  {
    ...fromRegion('water-name', 'water_name'),
    filter: ['==', ['geometry-type'], 'Point'],
    ...label(PALETTE.waterText, { 'text-size': 11 }),
  },
  MINOR_PLACE_LAYER,
  {
    ...fromRegion('house-number', 'housenumber'),
    minzoom: 17,
    ...label(PALETTE.streetText, {
      'text-field': ['get', 'housenumber'],
      'text-size': byZoom(17, 10, 20, 13),
    }),
  },
  {
    ...fromRegion('street-name', 'transportation_name'),
    minzoom: 13.5,
    filter: ['!=', ['get', 'class'], 'ferry'],
    ...label(PALETTE.streetText, {
      ...ALONG_LINE,
      'text-size': byZoom(14, 10.5, 18, 14),
    }),
  },
  {
    ...fromRegion('peak-name', 'mountain_peak'),
    minzoom: 12,
    ...label(PALETTE.parkText, { 'text-size': 11 }),
  },
  {
    ...fromRegion('district-name', 'place'),
    minzoom: 12,
    maxzoom: 16,
    filter: isOneOf('class', [
      'suburb',
      'quarter',
      'neighbourhood',
      'hamlet',
      'island',
    ]),
    ...label(PALETTE.quietText, {
      'text-size': 11,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.08,
    }),
  },
  LANDMARK_LAYER,
  ...STATION_LAYERS,
  {
    ...fromRegion('town-name', 'place'),
    maxzoom: 15,
    filter: isOneOf('class', ['city', 'town', 'village']),
    ...label(PALETTE.placeText, {
      'text-font': [FONTS.strong],
      'text-size': ['match', ['get', 'class'], 'village', 12, 14],
      'symbol-sort-key': ['match', ['get', 'class'], 'city', 0, 'town', 1, 2],
    }),
  },
];
