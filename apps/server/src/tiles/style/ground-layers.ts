import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { byZoom, fromRegion, isOneOf } from './expressions';
import { PALETTE } from './palette';

function area(
  id: string,
  layer: string,
  property: string,
  values: string[],
  color: string,
): LayerSpecification {
  return {
    ...fromRegion(id, layer),
    type: 'fill',
    filter: isOneOf(property, values),
    paint: { 'fill-color': color },
  };
}

/** What lies under the streets: land use, green, water and buildings. */
export const GROUND_LAYERS: LayerSpecification[] = [
  area(
    'town',
    'landuse',
    'class',
    ['residential', 'suburb', 'commercial', 'retail'],
    PALETTE.town,
  ),
  area(
    'works',
    'landuse',
    'class',
    ['industrial', 'railway', 'quarry'],
    PALETTE.works,
  ),
  area(
    'campus',
    'landuse',
    'class',
    ['school', 'university', 'hospital'],
    PALETTE.campus,
  ),
  area('farm', 'landcover', 'class', ['farmland'], PALETTE.farm),
  area('rock', 'landcover', 'class', ['rock'], PALETTE.rock),
  area('ice', 'landcover', 'class', ['ice'], PALETTE.ice),
  area('sand', 'landcover', 'class', ['sand'], PALETTE.sand),
  area('grass', 'landcover', 'class', ['grass', 'wetland'], PALETTE.grass),
  area('wood', 'landcover', 'class', ['wood'], PALETTE.wood),
  area(
    'park',
    'landcover',
    'subclass',
    ['park', 'garden', 'recreation_ground'],
    PALETTE.park,
  ),
  area(
    'pitch',
    'landuse',
    'class',
    ['pitch', 'stadium', 'playground', 'cemetery'],
    PALETTE.pitch,
  ),
  {
    ...fromRegion('stream', 'waterway'),
    type: 'line',
    filter: ['!=', ['get', 'brunnel'], 'tunnel'],
    paint: {
      'line-color': PALETTE.stream,
      'line-width': byZoom(10, 0.5, 18, 4),
    },
  },
  {
    ...fromRegion('water', 'water'),
    type: 'fill',
    paint: { 'fill-color': PALETTE.water },
  },
  {
    ...fromRegion('quay', 'transportation'),
    type: 'fill',
    filter: [
      'all',
      ['==', ['geometry-type'], 'Polygon'],
      isOneOf('class', ['pier']),
    ],
    paint: { 'fill-color': PALETTE.land },
  },
  {
    ...fromRegion('building', 'building'),
    type: 'fill',
    minzoom: 13,
    paint: {
      'fill-color': PALETTE.building,
      'fill-outline-color': PALETTE.buildingEdge,
      'fill-opacity': byZoom(13, 0, 15, 1),
    },
  },
  {
    ...fromRegion('boundary', 'boundary'),
    type: 'line',
    filter: [
      'all',
      ['==', ['get', 'admin_level'], 2],
      ['!=', ['get', 'maritime'], 1],
    ],
    paint: { 'line-color': PALETTE.border, 'line-dasharray': [4, 2] },
  },
];
