import { symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  extractOf,
  folderOf,
  hasOsmium,
  pmtilesOf,
  sampleFile,
} from '../testing/region-samples';
import { startTestServer } from '../testing/test-server';
import { heightAt, LANDMARKS } from '../tiles/sample/island';

const EXTRACT = sampleFile('region.osm.pbf');
const TILES = sampleFile('basemap.mbtiles');
const GZIPPED = sampleFile('dem/N30W041.hgt.gz');
const PLAIN = gunzipSync(GZIPPED);
const ZIPPED = zipSync({ 'N30W041.hgt': PLAIN });

const start = (files, env = {}) =>
  startTestServer({ env: { REGION_DIR: folderOf(files), ...env } });

test.each([
  [{ 'DEM/n30w041.HGT': PLAIN }],
  [{ 'dem/N30/N30W041.hgt.gz': GZIPPED }],
  [{ 'N30W041.hgt (1).gz': GZIPPED }],
  [{ 'N30W041.SRTMGL1.hgt.zip': ZIPPED }],
  [{ 'dem/N30W041.SRTMGL1.hgt.zip': ZIPPED, 'dem/N30W041.hgt': PLAIN }],
  [
    {
      'H24.zip': zipSync({
        'H24/N30W041.hgt': PLAIN,
        '__MACOSX/H24/._N30W041.hgt': Buffer.from('litter'),
      }),
    },
  ],
])('heights are found in folder %#', async (files) => {
  const { call, lines } = await start(files);
  const points = [LANDMARKS.summit];
  const { heightsM } = (await call('POST', '/elevation', { points })).body;
  expect(Math.abs(heightsM[0] - heightAt(LANDMARKS.summit))).toBeLessThan(5);
  expect(lines).toContain('Heights: N30W041');
});

test('the start says what it found, ignored and misses', async () => {
  const dir = folderOf({
    'maps/Town.MBTiles': TILES,
    'town.osm.pbf.crdownload': EXTRACT,
    'map.osm': '<osm/>',
    'photos.zip': zipSync({ 'a.jpg': Buffer.from('a') }),
    '.DS_Store': '',
  });
  symlinkSync(dir, join(dir, 'maps/loop'));
  symlinkSync('gone', join(dir, 'link'));
  const { lines } = await startTestServer({ env: { REGION_DIR: dir } });
  expect(lines.filter((line) => !line.startsWith('Road-follow'))).toEqual([
    'Streets: maps/Town.MBTiles',
    'Roads: none',
    'Heights: none',
    'Missing height tiles: N30W041',
    'Ignored link: cannot be read.',
    expect.stringMatching(/^Ignored map.osm: not in PBF/),
    'Ignored town.osm.pbf.crdownload: an unfinished download.',
    'Ignored photos.zip: no height tiles inside.',
  ]);
});

test('beside the standard names, no other file stops the start', async () => {
  const { lines } = await start({
    'basemap.mbtiles': TILES,
    'old.mbtiles': 'junk',
    'a.osm.pbf': EXTRACT,
    'b.osm.pbf': EXTRACT,
    'spare/N01E001.hgt': 'short',
  });
  expect(lines).toContain('Streets: basemap.mbtiles');
  expect(lines.filter((line) => line.startsWith('Ignored'))).toEqual([
    expect.stringContaining('spare/N01E001.hgt: it is not a whole height tile'),
    expect.stringContaining('a.osm.pbf, b.osm.pbf: a region has one extract'),
    expect.stringContaining('old.mbtiles: basemap.mbtiles is used instead'),
  ]);
});

const ONE_TILE = { z: 2, x: 2, y: 1, tile: Buffer.from('tile') };
const PMTILES = pmtilesOf({ ...ONE_TILE, bounds: [7, 43, 8, 44] });

test('PMTiles are served', async () => {
  const { call } = await start({ 'Town.pmtiles': PMTILES });
  const { style, streetAreas } = (await call('GET', '/config')).body.map;
  const get = (address) =>
    fetch(style.sources.region.tiles[0].replace('{z}/{x}/{y}', address));
  expect(streetAreas).toEqual([[7, 43, 8, 44]]);
  expect(await (await get('2/2/1')).text()).toBe('tile');
  expect((await get('2/2/2')).status).toBe(204);
});

test.each([
  [/a.pbf, .*b.pbf: a region has one/, { 'a.pbf': EXTRACT, 'b.pbf': EXTRACT }],
  [/one tile file/, { 'a.mbtiles': TILES, 'b.pmtiles': PMTILES }],
  [/a.pmtiles: it is cut short/, { 'a.pmtiles': PMTILES.subarray(0, -1) }],
  [/a.pbf: it is cut short/, { 'a.pbf': EXTRACT.subarray(0, 900) }],
  [/N10E010.gz: .*height tile/, { 'N10E010.gz': GZIPPED.subarray(0, 900) }],
  [/N10E010.zip: .*whole zip/, { 'N10E010.zip': ZIPPED.subarray(0, 900) }],
  [/hill.hgt: .*such as N43E007/, { 'hill.hgt': PLAIN }],
  [/^REGION_DIR.*Ignored map.osm.bz2: not in PBF/, { 'map.osm.bz2': '' }],
])('the start stops with %s', async (cause, files) => {
  await expect(start(files)).rejects.toThrow(cause);
});

const [A, B] = ['n1 x1 y1', 'n2 x1.001 y1'];
const STREET = 'w1 Thighway=residential Nn1,n2';

test.skipIf(!hasOsmium).each([
  ['no ways', [A, B]],
  ['no roads', [A, B, 'w1 Tbarrier=fence Nn1,n2']],
  ['not sorted', [B, A, STREET]],
])('an extract’s fault is named: %s', async (cause, lines) => {
  await expect(start({ 'a.pbf': extractOf(lines) })).rejects.toThrow(cause);
});

test('without tilemaker, one line says how to get it, and the rest runs', async () => {
  vi.stubEnv('PATH', '');
  onTestFinished(() => void vi.unstubAllEnvs());
  const { lines } = await start({ town: EXTRACT });
  expect(lines.filter((line) => line.includes('tilemaker'))).toEqual([
    expect.stringContaining('apt install tilemaker'),
  ]);
  expect(lines).toContain('Roads: town');
});

test('with MAP_SOURCE, no tiles are built', async () => {
  const MAP_SOURCE = 'http://127.0.0.1:1/style.json';
  const { lines } = await start({ 'a.pbf': EXTRACT }, { MAP_SOURCE });
  expect(lines).toContain('Streets: MAP_SOURCE');
  expect(lines.join()).not.toContain('street tiles');
});
