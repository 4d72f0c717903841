import type {
  ExpressionSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { FONTS } from '../fonts';
import { byZoom, fromRegion, isOneOf } from './expressions';
import { HAS_NAME, label, NAME } from './labels';
import { PALETTE } from './palette';

// Tile makers differ in `class`, but all give the mapped value as `subclass`.
const STATIONS = ['station', 'halt', 'subway'];
const HOSPITALS = ['hospital'];
const SIGHTS = ['attraction', 'casino', 'castle', 'stadium', 'theme_park'];
const SCHOOLS = ['school', 'college', 'university'];
const GREENS = ['park', 'garden', 'cemetery', 'golf_course', 'zoo'];
const PUBLIC_PLACES = [
  ...['museum', 'theatre', 'library', 'townhall', 'place_of_worship'],
  ...['monument', 'marketplace', 'mall', 'sports_centre', 'beach'],
  ...['marina', 'ferry_terminal', 'bus_station', 'alpine_hut', 'camp_site'],
];
const LANDMARKS = [
  ...HOSPITALS,
  ...SIGHTS,
  ...SCHOOLS,
  ...GREENS,
  ...PUBLIC_PLACES,
];

const bySubclass = (...cases: unknown[]) =>
  [
    'match',
    ['get', 'subclass'],
    ...cases,
  ] as unknown as ExpressionSpecification;

const IS_STATION: ExpressionSpecification = [
  'all',
  HAS_NAME,
  ['==', ['get', 'class'], 'railway'],
  isOneOf('subclass', STATIONS),
];

/** Shops, cafés, stops and all else that has a name. */
export const MINOR_PLACE_LAYER: LayerSpecification = {
  ...fromRegion('minor-place-name', 'poi'),
  minzoom: 16.5,
  filter: ['!', isOneOf('subclass', [...LANDMARKS, ...STATIONS])],
  ...label(PALETTE.quietText, { 'text-size': 11, 'text-padding': 6 }),
};

/** What people find their way by. The weightier show sooner, and win space. */
export const LANDMARK_LAYER: LayerSpecification = {
  ...fromRegion('landmark-name', 'poi'),
  minzoom: 14,
  filter: [
    'all',
    isOneOf('subclass', LANDMARKS),
    ['>=', ['zoom'], bySubclass([...HOSPITALS, ...SIGHTS, 'park'], 14, 15)],
  ],
  ...label(
    bySubclass(
      ...[HOSPITALS, PALETTE.hospitalText],
      ...[GREENS, PALETTE.parkText],
      ...['marina', PALETTE.waterText],
      PALETTE.landmarkText,
    ),
    {
      // A hospital is worth finding even where it is mapped without a name.
      'text-field': [
        'case',
        HAS_NAME,
        NAME,
        bySubclass(HOSPITALS, 'Hospital', ''),
      ],
      'text-size': byZoom(14, 11, 18, 13),
      'text-padding': 5,
      'symbol-sort-key': bySubclass(
        HOSPITALS,
        0,
        SIGHTS,
        1,
        SCHOOLS,
        2,
        GREENS,
        3,
        4,
      ),
    },
  ),
};

export const STATION_LAYERS: LayerSpecification[] = [
  {
    ...fromRegion('station', 'poi'),
    type: 'circle',
    minzoom: 12,
    filter: IS_STATION,
    paint: {
      'circle-color': PALETTE.stationText,
      'circle-radius': byZoom(12, 2.5, 16, 4.5),
    },
  },
  {
    ...fromRegion('station-name', 'poi'),
    minzoom: 13.5,
    filter: IS_STATION,
    ...label(PALETTE.stationText, {
      'text-font': [FONTS.strong],
      'text-size': byZoom(14, 11, 18, 13),
      'text-anchor': 'top',
      'text-offset': [0, 0.6],
    }),
  },
];
