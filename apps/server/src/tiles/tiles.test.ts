import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { isInBounds, pathLengthM } from '@route-distance/contract';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { sampleRegionDir } from '../paths';
import { scratchDir } from '../testing/scratch';
import { openMap } from '.';
import { placeOf } from './sample/island';
import { WAYS } from './sample/ways';
import { openStreetTiles } from './street-map';
import { WORLD_FILE } from './world/world-format';
import { writeTiles } from './write-tiles';

const ORIGIN = 'http://127.0.0.1:1';
const SAMPLE_TILE = { z: 14, x: 6348, y: 6733 };

function writeDot(path, metadata = {}) {
  const dot = {
    type: 'Feature',
    properties: {},
    geometry: { type: 'Point', coordinates: [139.7, 35.7] },
  };
  writeTiles(path, {
    layers: { place: [dot] },
    minZoom: 0,
    maxZoom: 12,
    metadata,
  });
}

function open(options) {
  const map = openMap(options);
  onTestFinished(map.close);
  return { ...map, ...map.describe(ORIGIN) };
}

const openSample = () =>
  openStreetTiles(join(sampleRegionDir, 'basemap.mbtiles'));

async function getTile({ z, x, y }, headers = {}) {
  const map = open({ streetMap: await openSample() });
  const url = map.style.sources.region.tiles[0].replace(
    '{z}/{x}/{y}',
    `${z}/${x}/${y}`,
  );
  return Fastify().register(map.plugin).inject({ url, headers });
}

test('the style is valid, and names no address but the server’s', async () => {
  const assetsDir = scratchDir();
  writeDot(join(assetsDir, WORLD_FILE));
  const { style, credit } = open({ streetMap: await openSample(), assetsDir });
  expect(validateStyleMin(style)).toEqual([]);
  expect(Object.keys(style.sources)).toEqual(['world', 'cover', 'region']);
  expect(new Set(JSON.stringify(style).match(/https?:\/\/[^/]+/g))).toEqual(
    new Set([ORIGIN]),
  );
  expect(credit).toContain('fictional');
});

test('a tile is sent as stored, to be kept for offline use', async () => {
  const { headers, rawPayload } = await getTile(SAMPLE_TILE, {
    'accept-encoding': 'gzip',
  });
  expect(headers['cache-control']).toContain('max-age=31536000');
  expect(gunzipSync(rawPayload).includes('Market Street')).toBe(true);
  expect((await getTile(SAMPLE_TILE)).rawPayload).toEqual(
    gunzipSync(rawPayload),
  );
});

test('a tile outside the region is empty, and one outside the world is not found', async () => {
  expect((await getTile({ z: 14, x: 1, y: 1 })).statusCode).toBe(204);
  expect((await getTile({ z: 1, x: 2, y: 0 })).statusCode).toBe(404);
});

test('a file without bounds opens where its tiles are', async () => {
  const path = join(scratchDir(), 'tokyo.mbtiles');
  writeDot(path, { attribution: '<a href="x">&copy; Mappers</a>' });
  const { center, credit, streetAreas } = open({
    streetMap: await openStreetTiles(path),
  });
  expect(Math.hypot(center.lat - 35.7, center.lng - 139.7)).toBeLessThan(0.3);
  expect(streetAreas.map((area) => isInBounds(center, area))).toEqual([true]);
  expect(credit).toMatch(/^© Mappers/);
});

test('tiles of another schema are refused', async () => {
  const path = join(scratchDir(), 'tokyo.mbtiles');
  writeDot(path, { json: '{"vector_layers":[{"id":"roads"}]}' });
  await expect(openStreetTiles(path)).rejects.toThrow('OpenMapTiles schema');
});

test.each([
  ['東京駅서울', false],
  ['شارع רחוב', false],
  ['काठमाडौंঢাকাภูเก็ตရန်ကုန်ភ្នំពេញ', true],
])('on phones, a font face claims %s: %s', (text, isClaimed) => {
  for (const faces of Object.values(open({}).style['font-faces'])) {
    const ranges = faces
      .flatMap((face) => face['unicode-range'])
      .map((range) =>
        range
          .slice(2)
          .split('-')
          .map((hex) => parseInt(hex, 16)),
      );
    for (const code of [...text].map((letter) => letter.codePointAt(0))) {
      expect(ranges.some(([from, to]) => code >= from && code <= to)).toBe(
        isClaimed,
      );
    }
  }
});

test('every glyph range answers, for any font', async () => {
  const assetsDir = scratchDir();
  writeFileSync(join(assetsDir, '0-255.pbf.gz'), gzipSync('letters'));
  const { plugin, style } = open({ assetsDir });
  const app = Fastify().register(plugin);
  const get = (range) =>
    app.inject(
      style.glyphs.replace('{fontstack}/{range}', `Any%20Font/${range}`),
    );
  expect((await get('0-255')).body).toBe('letters');
  expect((await get('57344-57599')).statusCode).toBe(204);
});

test('MAP_SOURCE is a style’s address or a raster template', () => {
  const template = `${ORIGIN}/{z}/{x}/{y}.png`;
  const raster = open({ source: template, credit: '© Us' });
  expect(validateStyleMin(raster.style)).toEqual([]);
  expect([raster.style.sources.raster.tiles, raster.credit]).toEqual([
    [template],
    '© Us',
  ]);
  expect([raster.streetAreas, open({}).streetAreas]).toEqual([undefined, []]);
  expect(open({ source: `${ORIGIN}/style.json` }).style).toBe(
    `${ORIGIN}/style.json`,
  );
});

test('the sample island has a road longer than 5 km', () => {
  expect(
    Math.max(...WAYS.map(({ spots }) => pathLengthM(spots.map(placeOf)))),
  ).toBeGreaterThan(5000);
});
