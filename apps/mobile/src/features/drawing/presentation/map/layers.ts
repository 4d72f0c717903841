import type { ExpressionSpecification } from 'maplibre-gl';
import type { MapLayer } from '@/core/map/map-view-props';
import { colors, fonts } from '@/core/theme';

export const LINE_WIDTH = 5;
/** A wash over the part of a route that would go, wide enough for its handles. */
export const DIMMING = { color: colors.page, opacity: 0.7, width: 14 };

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
    leg: dot(3.5, color, colors.page, 1.5),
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

const COLOR: ExpressionSpecification = ['get', 'color'];
const STRETCHES = ['route-body', 'route-tail'];

/** Numbers have a source of their own: a missing font then hides only them. */
export const ROUTE_LAYERS: readonly MapLayer[] = [
  line('route-others', 'casing', colors.page, 5),
  line('route-others', 'line', COLOR, 3),
  dots('route-others'),
  ...STRETCHES.map((source) =>
    line(source, 'casing', colors.page, LINE_WIDTH + 3),
  ),
  ...STRETCHES.map((source) => line(source, 'line', COLOR, LINE_WIDTH)),
  dots('route-tail'),
  {
    id: 'route-kilometres',
    type: 'symbol',
    source: 'route-kilometres',
    layout: {
      'text-field': ['get', 'km'],
      'text-font': [fonts.strong],
      'text-size': 11,
      'text-allow-overlap': true,
    },
    paint: {
      'text-color': colors.text,
      'text-halo-color': colors.page,
      'text-halo-width': 1,
    },
  },
  {
    id: 'route-dimming',
    type: 'line',
    source: 'route-spots',
    filter: ofType('LineString'),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': DIMMING.color,
      'line-opacity': DIMMING.opacity,
      'line-width': DIMMING.width,
    },
  },
  dots('route-spots'),
];
