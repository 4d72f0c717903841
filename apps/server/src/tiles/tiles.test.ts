import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { pathLengthM } from '@route-distance/contract';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { sampleRegionDir } from '../paths';
import { openMap } from '.';
import { placeOf } from './sample/island';
import { WAYS } from './sample/ways';
import { WORLD_FILE } from './world/world-format';
import { writeTiles } from './write-tiles';

const ORIGIN = 'http://127.0.0.1:1';
const SAMPLE_TILE = { z: 14, x: 6348, y: 6733 };

function folder() {
  const path = mkdtempSync(join(tmpdir(), 'tiles-'));
  onTestFinished(() => rmSync(path, { recursive: true }));
  return path;
}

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

async function getTile({ z, x, y }, headers = {}) {
  const map = open({ regionDir: sampleRegionDir });
  const url = map.style.sources.region.tiles[0].replace(
    '{z}/{x}/{y}',
    `${z}/${x}/${y}`,
  );
  return Fastify().register(map.plugin).inject({ url, headers });
}

test('the style is valid, and names no address but the server’s', () => {
  const assetsDir = folder();
  writeDot(join(assetsDir, WORLD_FILE));
  const { style, credit } = open({ regionDir: sampleRegionDir, assetsDir });
  expect(validateStyleMin(style)).toEqual([]);
  expect(Object.keys(style.sources)).toEqual(['world', 'region', 'cover']);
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

test('a file without bounds opens where its tiles are', () => {
  const regionDir = folder();
  writeDot(join(regionDir, 'basemap.mbtiles'), {
    attribution: '<a href="x">&copy; Mappers</a>',
  });
  const { center, credit } = open({ regionDir });
  expect(Math.hypot(center.lat - 35.7, center.lng - 139.7)).toBeLessThan(0.3);
  expect(credit).toMatch(/^© Mappers/);
});

test.each([
  [
    'is not a database',
    (path) => writeFileSync(path, 'version https://git-lfs'),
  ],
  [
    'has another schema',
    (path) => writeDot(path, { json: '{"vector_layers":[{"id":"roads"}]}' }),
  ],
])('a file that %s is named', (_fault, write) => {
  const regionDir = folder();
  write(join(regionDir, 'basemap.mbtiles'));
  expect(() => openMap({ regionDir })).toThrow(
    join(regionDir, 'basemap.mbtiles'),
  );
});

test('MAP_SOURCE is a style’s address or a raster template', () => {
  const template = `${ORIGIN}/{z}/{x}/{y}.png`;
  const raster = open({ source: template, credit: '© Us' });
  expect(validateStyleMin(raster.style)).toEqual([]);
  expect([raster.style.sources.raster.tiles, raster.credit]).toEqual([
    [template],
    '© Us',
  ]);
  expect(open({ source: `${ORIGIN}/style.json` }).style).toBe(
    `${ORIGIN}/style.json`,
  );
});

test('the sample island has a road longer than 5 km', () => {
  expect(
    Math.max(...WAYS.map(({ spots }) => pathLengthM(spots.map(placeOf)))),
  ).toBeGreaterThan(5000);
});
