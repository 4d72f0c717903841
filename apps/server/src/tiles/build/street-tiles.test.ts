import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { featureFilter } from '@maplibre/maplibre-gl-style-spec';
import { isInBounds } from '@route-distance/contract';
import { PbfReader } from 'pbf';
import { describe, expect, onTestFinished, test } from 'vitest';
import { hasMonaco, MONACO_DIR } from '../../testing/monaco';
import { extractOf, folderOf, hasOsmium } from '../../testing/region-samples';
import { scratchDir } from '../../testing/scratch';
import { openMbtiles } from '../mbtiles';
import { encloses } from '../sea/plane';
import { NAME_LAYERS } from '../style/name-layers';
import { openBuiltStreetTiles } from './street-tiles';
import { hasTilemaker } from './tilemaker';

async function build(bytes) {
  const extract = join(folderOf({ 'My town.PBF': bytes }), 'My town.PBF');
  const map = await openBuiltStreetTiles({
    extract,
    dataDir: scratchDir(),
    log() {},
  });
  onTestFinished(() => [map.tiles, map.ground].forEach((file) => file.close()));
  return map;
}

/** A layer's features in the tile at a place, as GeoJSON. */
async function featuresAt(file, layerId, z, [lng, lat]) {
  const north = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  const x = Math.floor((lng / 360 + 0.5) * 2 ** z);
  const y = Math.floor((0.5 - north / 2) * 2 ** z);
  const tile = await file.read(z, x, y);
  const layer =
    tile && new VectorTile(new PbfReader(gunzipSync(tile))).layers[layerId];
  return Array.from({ length: layer?.length ?? 0 }, (_, i) =>
    layer.feature(i).toGeoJSON(x, y, z),
  );
}

async function isCovered(file, layerId, place) {
  const features = await featuresAt(file, layerId, 13, place);
  return features.some(({ geometry: { type, coordinates } }) => {
    const rings = type === 'Polygon' ? coordinates : coordinates.flat();
    return rings.filter((ring) => encloses(ring, place)).length % 2;
  });
}

const isSea = async ({ ground }, place) =>
  (await isCovered(ground, 'sea', place)) &&
  !(await isCovered(ground, 'island', place));

const ISLAND = [
  'n1 x-70.51 y-33.51',
  'n2 x-70.49 y-33.51',
  'n3 x-70.5 y-33.49',
  'n4 Tname=東京,railway=station x-70.502 y-33.503',
  'n5 Taddr:housenumber=7 x-70.5 y-33.503',
  'n6 x-70.5 y-33.505',
  'w1 Tnatural=coastline Nn1,n2,n3,n1',
  'w2 Thighway=residential Nn4,n5',
  'w3 Thighway=steps Nn5,n6',
  'w4 Thighway=footway Nn6,n4',
];

describe.skipIf(!hasTilemaker())('with tilemaker', () => {
  test.skipIf(!hasOsmium)(
    'an extract that claims no box gives a whole map',
    async () => {
      const map = await build(extractOf(ISLAND));
      const middle = [-70.5, -33.503];
      const propertiesIn = async (layer, z) =>
        (await featuresAt(map.tiles, layer, z, middle)).map(
          (f) => f.properties,
        );
      expect(await propertiesIn('transportation', 13)).toEqual(
        expect.arrayContaining([
          { class: 'path', subclass: 'steps' },
          { class: 'path', subclass: 'footway' },
        ]),
      );
      expect(await propertiesIn('poi', 14)).toMatchObject([{ name: '東京' }]);
      expect(await propertiesIn('housenumber', 14)).toEqual([
        { housenumber: '7' },
      ]);
      expect(await isSea(map, middle)).toBe(false);
      expect(await isSea(map, [-70.52, -33.5])).toBe(true);
      expect(map.areas.map((area) => isInBounds(map.center, area))).toEqual([
        true,
      ]);
      expect(map.notes).toEqual([]);
    },
  );

  test.skipIf(!hasMonaco)('Monaco has its sea and its landmarks', async () => {
    const map = await build(readFileSync(join(MONACO_DIR, 'region.osm.pbf')));
    const readyMade = openMbtiles(join(MONACO_DIR, 'basemap.mbtiles'));
    onTestFinished(readyMade.close);
    // That file's sea is from OpenStreetMap's worldwide water polygons. They
    // are five years newer than the extract, and lack the reclaimed Portier cove.
    const portier = [7.43, 43.74, 7.436, 43.745];
    const wrong = [];
    for (let i = 0; i < 300; i++) {
      const place = [7.35 + 0.14 * ((i * 0.618) % 1), 43.711 + i * 0.00019];
      if (isInBounds({ lng: place[0], lat: place[1] }, portier)) continue;
      const isWater = await isCovered(readyMade, 'water', place);
      const isLand =
        !(await isSea(map, place)) &&
        (await isCovered(map.ground, 'land', place));
      if (isWater ? isLand : await isSea(map, place)) wrong.push(place);
    }
    expect(wrong).toEqual([]);

    for (const tiles of [map.tiles, readyMade]) {
      const places = [
        ...(await featuresAt(tiles, 'poi', 14, [7.42, 43.735])),
        ...(await featuresAt(tiles, 'poi', 14, [7.428, 43.739])),
      ];
      const named = NAME_LAYERS.filter(
        (layer) => layer['source-layer'] === 'poi' && layer.minzoom <= 15,
      ).flatMap((layer) => {
        const { filter } = featureFilter(layer.filter, 'filter');
        return places
          .filter((place) => filter({ zoom: 15 }, place))
          .map(({ properties }) => properties.name ?? properties['name:latin']);
      });
      expect(named).toEqual(
        expect.arrayContaining([
          'Casino de Monte Carlo',
          'Monaco - Monte Carlo',
          'Centre Cardio Thoracique de Monaco',
          'École de la Condamine',
        ]),
      );
    }
  });
});
