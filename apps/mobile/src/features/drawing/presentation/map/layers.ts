import type { ExpressionSpecification } from 'maplibre-gl';
import type { MapLayer } from '@/core/map/map-view-props';
import { colors, fonts } from '@/core/theme';
import { PIN_RISE_PT } from '../../domain/marks/memo-pins';

export const LINE_WIDTH = 5;

/** The data of each dot that the `dots` layers draw, by its role. */
export function dotStyles(color: string) {
  const dot = (
    radius: number,
    fill: string,
    edge: string,
    edgeWidth: number,
  ) => ({ radius, fill, edge, edgeWidth });
  return {
    kilometre: dot(9, colors.page, color, 1.5),
    midpoint: dot(3.5, color, colors.page, 1.5),
    vertex: dot(4, colors.page, color, 2.5),
    start: dot(7.5, colors.primary, colors.page, 3),
    end: dot(4, colors.page, colors.text, 5),
    loop: dot(6, colors.primary, colors.text, 3.5),
    waiting: dot(4, colors.page, colors.border, 2.5),
    highlight: dot(7, colors.text, colors.page, 3),
  };
}

const ofType = (type: string): ExpressionSpecification => [
  '==',
  ['geometry-type'],
  type,
];

function line(
  source: string,
  part: string,
  color: string | ExpressionSpecification,
  width: number,
): MapLayer {
  return {
    id: `${source}-${part}`,
    type: 'line',
    source,
    filter: ofType('LineString'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

function dots(source: string): MapLayer {
  return {
    id: `${source}-dots`,
    type: 'circle',
    source,
    filter: ['all', ofType('Point'), ['has', 'radius']],
    paint: {
      'circle-radius': ['get', 'radius'],
      'circle-color': ['get', 'fill'],
      'circle-stroke-color': ['get', 'edge'],
      'circle-stroke-width': ['get', 'edgeWidth'],
    },
  };
}

/** A pin is three circles, so that it needs neither an image nor a font. */
function pinPart(
  part: string,
  radius: number,
  rise: number,
  fill: string,
  edgeWidth: number,
): MapLayer {
  return {
    id: `route-pins-${part}`,
    type: 'circle',
    source: 'route-pins',
    paint: {
      'circle-radius': radius,
      'circle-translate': [0, -rise],
      'circle-color': fill,
      'circle-stroke-color': colors.text,
      'circle-stroke-width': edgeWidth,
    },
  };
}

const COLOR: ExpressionSpecification = ['get', 'color'];
const STRETCHES = ['route-body', 'route-tail'];

/** Words have a source of their own: a missing font then hides only them. */
export const ROUTE_LAYERS: readonly MapLayer[] = [
  line('route-others', 'casing', colors.page, 5),
  line('route-others', 'line', COLOR, 3),
  dots('route-others'),
  ...STRETCHES.map((source) =>
    line(source, 'casing', colors.page, LINE_WIDTH + 3),
  ),
  ...STRETCHES.map((source) => line(source, 'line', COLOR, LINE_WIDTH)),
  ...STRETCHES.map(dots),
  {
    id: 'route-kilometres',
    type: 'symbol',
    source: 'route-words',
    filter: ['has', 'km'],
    layout: {
      'text-field': ['get', 'km'],
      'text-font': [fonts.strong],
      'text-size': 11,
      'text-padding': 1,
    },
    paint: {
      'text-color': colors.text,
      'text-halo-color': colors.page,
      'text-halo-width': 1,
    },
  },
  pinPart('foot', 3, PIN_RISE_PT - 14, colors.text, 0),
  pinPart('head', 10, PIN_RISE_PT, colors.memo, 2),
  pinPart('eye', 3, PIN_RISE_PT, colors.text, 0),
  {
    id: 'route-memos',
    type: 'symbol',
    source: 'route-words',
    filter: ['has', 'memo'],
    layout: {
      'text-field': ['get', 'memo'],
      'text-font': [fonts.strong],
      'text-size': 13,
      'text-anchor': 'bottom',
      'text-offset': [0, -(PIN_RISE_PT + 14) / 13],
    },
    paint: {
      'text-color': colors.text,
      'text-halo-color': colors.page,
      'text-halo-width': 2,
    },
  },
  dots('route-spots'),
];
