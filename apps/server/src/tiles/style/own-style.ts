import type {
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Polygon } from 'geojson';
import type { Region } from '../region';
import type { TileFile } from '../tile-file';
import { WORLD_MAX_ZOOM } from '../world/world-format';
import { GROUND_LAYERS } from './ground-layers';
import { fontFaces, label } from './labels';
import { NAME_LAYERS } from './name-layers';
import { PALETTE } from './palette';
import { STREET_LAYERS } from './street-layers';

const fromWorld = (layer: string) => ({
  id: `world-${layer}`,
  source: 'world',
  'source-layer': layer,
});

/**
 * The sea is drawn as a layer over a land background, so that where tiles
 * are missing the map is blank, not flooded.
 */
const WORLD_LAYERS: LayerSpecification[] = [
  {
    ...fromWorld('sea'),
    type: 'fill',
    paint: { 'fill-color': PALETTE.water, 'fill-antialias': false },
  },
  { ...fromWorld('land'), type: 'fill', paint: { 'fill-color': PALETTE.land } },
  {
    ...fromWorld('border'),
    type: 'line',
    maxzoom: 11,
    paint: { 'line-color': PALETTE.border },
  },
];

/** Where the region shows, it names its own places. */
function cityLayer(region?: Region): LayerSpecification {
  return {
    ...fromWorld('city'),
    ...(region && {
      filter: [
        'any',
        ['<', ['zoom'], region.minZoom],
        ['!', ['within', outlineOf(region)]],
      ],
    }),
    ...label(PALETTE.placeText, {
      'text-size': 12,
      'text-padding': 8,
      'symbol-sort-key': ['-', ['get', 'population']],
    }),
  };
}

function outlineOf({ bounds: [west, south, east, north] }: Region): Polygon {
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

/** The region's streets over the world backdrop. Either may be missing. */
export function ownStyle({
  origin,
  region,
  world,
}: {
  origin: string;
  region?: Region;
  world?: TileFile;
}): StyleSpecification {
  const tilesOf = (name: string, { version }: TileFile) => ({
    type: 'vector' as const,
    tiles: [`${origin}/map/${name}/${version}/{z}/{x}/{y}.pbf`],
  });
  const style: StyleSpecification = {
    version: 8,
    'font-faces': fontFaces(origin),
    sources: {},
    layers: [
      {
        id: 'blank',
        type: 'background',
        paint: { 'background-color': PALETTE.land },
      },
    ],
  };
  if (world) {
    style.sources.world = {
      ...tilesOf('world', world),
      maxzoom: WORLD_MAX_ZOOM,
    };
    style.layers.push(...WORLD_LAYERS, cityLayer(region));
  }
  if (region) {
    const { bounds, minZoom: minzoom, maxZoom: maxzoom } = region;
    style.sources.region = {
      ...tilesOf('region', region.tiles),
      bounds,
      minzoom,
      maxzoom,
    };
    // The backdrop's coast is too coarse for streets, so the region covers it.
    style.sources.cover = { type: 'geojson', data: outlineOf(region) };
    style.layers.push(
      {
        id: 'cover',
        type: 'fill',
        source: 'cover',
        minzoom,
        paint: { 'fill-color': PALETTE.land, 'fill-antialias': false },
      },
      ...GROUND_LAYERS,
      ...STREET_LAYERS,
      ...NAME_LAYERS,
    );
  }
  return style;
}
