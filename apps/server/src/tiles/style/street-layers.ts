import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { byZoom, fromRegion, isOneOf } from './expressions';
import { PALETTE } from './palette';

const MOTORWAYS = ['motorway', 'trunk'];
const MAIN_ROADS = ['primary', 'secondary'];
const STREETS = [
  ...MOTORWAYS,
  ...MAIN_ROADS,
  'tertiary',
  'minor',
  'service',
  'busway',
  'raceway',
];

const IN_TUNNEL: ExpressionSpecification = ['==', ['get', 'brunnel'], 'tunnel'];

const IS_PATH = isOneOf('class', ['path', 'track']);
const IS_STEPS = isOneOf('subclass', ['steps']);

const PATH_INK: LineLayerSpecification['paint'] = {
  'line-color': [
    'case',
    isOneOf('subclass', ['cycleway']),
    PALETTE.cycleway,
    PALETTE.path,
  ],
  'line-opacity': ['case', IN_TUNNEL, 0.4, 1],
};

const byClass = <Value extends string | number>(
  motorway: Value,
  main: Value,
  service: Value,
  other: Value,
) =>
  [
    'match',
    ['get', 'class'],
    MOTORWAYS,
    motorway,
    MAIN_ROADS,
    main,
    'service',
    service,
    other,
  ] as ExpressionSpecification;

/** A street's width, with `edge` added for its casing. */
const width = (edge: number) =>
  byZoom(
    ...[8, byClass(0.6 + edge / 2, 0.4, 0, 0)],
    ...[12, byClass(2 + edge, 1.4 + edge, 0, 0.3 + edge / 3)],
    ...[14, byClass(4.5 + edge, 3.6 + edge, 0.8 + edge / 2, 2.2 + edge)],
    ...[
      20,
      byClass(56 + 2 * edge, 50 + 2 * edge, 20 + 2 * edge, 36 + 2 * edge),
    ],
  );

function lines(
  id: string,
  filter: ExpressionSpecification,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    ...fromRegion(id, 'transportation'),
    type: 'line',
    filter: ['all', ['==', ['geometry-type'], 'LineString'], filter],
    layout: {
      'line-join': 'round',
      'line-cap': paint?.['line-dasharray'] ? 'butt' : 'round',
    },
    paint,
  };
}

const ofClass = (classes: string[]): ExpressionSpecification => [
  'all',
  isOneOf('class', classes),
  ['!', IN_TUNNEL],
];

export const STREET_LAYERS: LayerSpecification[] = [
  lines('ferry', ofClass(['ferry']), {
    'line-color': PALETTE.ferry,
    'line-dasharray': [5, 4],
  }),
  lines('tunnel', ['all', isOneOf('class', STREETS), IN_TUNNEL], {
    'line-color': PALETTE.tunnel,
    'line-width': byZoom(11, 0.5, 15, 1, 20, 1.6),
    'line-gap-width': width(0),
    'line-dasharray': [4, 3],
  }),
  lines('pier', ofClass(['pier']), {
    'line-color': PALETTE.land,
    'line-width': byZoom(14, 1, 20, 20),
  }),
  lines('rail', ofClass(['rail', 'transit']), {
    'line-color': PALETTE.rail,
    'line-width': byZoom(10, 0.5, 18, 3),
  }),
  {
    ...lines('footpath', ['all', IS_PATH, ['!', IS_STEPS]], {
      ...PATH_INK,
      'line-width': byZoom(13, 0.9, 16, 1.6, 20, 4),
      'line-dasharray': [2.5, 1.5],
    }),
    minzoom: 13,
  },
  {
    ...lines('steps', IS_STEPS, {
      ...PATH_INK,
      'line-width': byZoom(13, 1.8, 16, 4.5, 20, 14),
      'line-dasharray': [0.3, 0.35],
    }),
    minzoom: 13,
  },
  lines('street-casing', ofClass(STREETS), {
    'line-color': byClass(
      PALETTE.motorwayCasing,
      PALETTE.mainRoadCasing,
      PALETTE.streetCasing,
      PALETTE.streetCasing,
    ),
    'line-width': width(1.6),
  }),
  lines('street', ofClass(STREETS), {
    'line-color': byClass(
      PALETTE.motorway,
      PALETTE.mainRoad,
      PALETTE.street,
      PALETTE.street,
    ),
    'line-width': width(0),
  }),
];
