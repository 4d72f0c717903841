import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { phoneFonts } from '../fonts';
import type { StreetMap } from '../street-map';
import type { TileFile } from '../tile-file';
import {
  BACKDROP_LAYERS,
  cityLayer,
  flatFill,
  outlineOf,
  SHORE_LAYERS,
} from './backdrop-layers';
import { GROUND_LAYERS } from './ground-layers';
import { NAME_LAYERS } from './name-layers';
import { PALETTE } from './palette';
import { STREET_LAYERS } from './street-layers';

/** The region's streets over the world backdrop. Either may be missing. */
export function ownStyle({
  origin,
  streetMap,
  world,
}: {
  origin: string;
  streetMap?: StreetMap;
  world?: TileFile;
}): StyleSpecification {
  const sources: StyleSpecification['sources'] = {};
  const layers: StyleSpecification['layers'] = [
    {
      id: 'blank',
      type: 'background',
      paint: { 'background-color': PALETTE.land },
    },
  ];
  function addSource(name: string, file: TileFile) {
    sources[name] = {
      type: 'vector',
      tiles: [`${origin}/map/${name}/${file.version}/{z}/{x}/{y}.pbf`],
      bounds: file.bounds,
      minzoom: file.minZoom,
      maxzoom: file.maxZoom,
    };
  }

  if (world) {
    addSource('world', world);
    layers.push(...BACKDROP_LAYERS);
  }
  // The backdrop's coast is too coarse for streets, so the region covers it.
  if (streetMap?.ground) {
    addSource('ground', streetMap.ground);
    layers.push(...SHORE_LAYERS);
  } else if (streetMap) {
    sources.cover = { type: 'geojson', data: outlineOf(streetMap.areas) };
    layers.push({
      id: 'cover',
      source: 'cover',
      minzoom: streetMap.tiles.minZoom,
      ...flatFill(PALETTE.land),
    });
  }
  if (streetMap) {
    addSource('region', streetMap.tiles);
    layers.push(...GROUND_LAYERS, ...STREET_LAYERS);
  }
  if (world) layers.push(cityLayer(streetMap));
  if (streetMap) layers.push(...NAME_LAYERS);
  return { version: 8, ...phoneFonts(origin), sources, layers };
}
