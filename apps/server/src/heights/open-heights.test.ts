import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scratchDir } from '../testing/scratch';
import { listHeightFiles } from './height-files';
import { openHeights } from './open-heights';

/** A tile whose posts are `heightAt(rows from the south, columns)`. */
function tile(heightAt, side = 1201) {
  const bytes = Buffer.alloc(2 * side * side);
  for (let i = 0; i < side * side; i++) {
    const height = heightAt(side - 1 - Math.floor(i / side), i % side);
    bytes.writeInt16BE(height, 2 * i);
  }
  return bytes;
}

async function open(files, cacheBytes?) {
  const dir = scratchDir();
  const found = [];
  for (const [name, bytes] of Object.entries(files)) {
    writeFileSync(join(dir, name), bytes);
    found.push(...(await listHeightFiles(join(dir, name))));
  }
  return openHeights(found, cacheBytes);
}

test('reads a plane over all four hemispheres with a cache of one tile', async () => {
  const part = (south, west) =>
    tile((row, column) => 2 * (row + 1200 * south) + column + 1200 * west);
  const read = await open(
    {
      'N00E000.hgt': part(0, 0),
      'N00W001.hgt.gz': gzipSync(part(0, -1)),
      's01e000.HGT': part(-1, 0),
      'S01W001.SRTMGL3.hgt': part(-1, -1),
    },
    3_000_000,
  );
  const degrees = fc.oneof(
    fc.constantFrom(-1, 0, 1),
    fc.double({ min: -1, max: 1, noNaN: true }),
    fc.integer({ min: -1e6, max: 1e6 }).map((micro) => micro / 1e6),
  );
  const request = fc.array(fc.record({ lat: degrees, lng: degrees }));
  await fc.assert(
    fc.asyncProperty(request, request, async (...requests) => {
      const replies = await Promise.all(requests.map(read));
      expect(replies.flatMap(({ heightsM }) => heightsM)).toEqual(
        requests
          .flat()
          .map(({ lat, lng }) => expect.closeTo(2400 * lat + 1200 * lng, 1)),
      );
    }),
    { numRuns: 25 },
  );
});

test('reads a 1 arc-second tile from both sides of the date line', async () => {
  const read = await open({ 'S17E179.hgt': tile((_, column) => column, 3601) });
  const along = [179.5, 180, -180, -179.9].map((lng) => ({ lat: -16.5, lng }));
  expect(await read(along)).toEqual({
    heightsM: [1800, 3600, 3600, null],
    postSpacingM: 31,
  });
});
