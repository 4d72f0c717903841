import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { byZoom, fromRegion, isOneOf } from './expressions';
import { FONTS, label } from './labels';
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
  {
    ...fromRegion('park-name', 'poi'),
    minzoom: 14,
    filter: isOneOf('class', ['park', 'garden', 'stadium']),
    ...label(PALETTE.parkText, { 'text-size': 11, 'text-padding': 12 }),
  },
  {
    ...fromRegion('station-name', 'poi'),
    minzoom: 15,
    filter: isOneOf('class', ['railway', 'hospital', 'school', 'town_hall']),
    ...label(PALETTE.quietText, { 'text-size': 11, 'text-padding': 12 }),
  },
  {
    ...fromRegion('street-name', 'transportation_name'),
    minzoom: 13.5,
    filter: ['!=', ['get', 'class'], 'ferry'],
    ...label(PALETTE.streetText, {
      ...ALONG_LINE,
      'text-size': byZoom(14, 10, 19, 14),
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
    maxzoom: 17,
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
  {
    ...fromRegion('town-name', 'place'),
    maxzoom: 16,
    filter: isOneOf('class', ['city', 'town', 'village']),
    ...label(PALETTE.placeText, {
      'text-font': [FONTS.strong],
      'text-size': ['match', ['get', 'class'], 'village', 12, 14],
      'symbol-sort-key': ['match', ['get', 'class'], 'city', 0, 'town', 1, 2],
    }),
  },
];
