import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasMonaco, MONACO_DIR, MONACO_PLACES } from '../testing/monaco';
import { listHeightFiles } from './height-files';
import { heightIn } from './interpolate';
import { openHeights } from './open-heights';

const slope = (row, column) => 3 * row - 2 * column;

/** Reads a sloping tile at rows and columns, with voids where `isVoid` says. */
function slopeWith(isVoid, side = 1201) {
  function getInt16(byte) {
    const place = [Math.floor(byte / 2 / side), (byte / 2) % side];
    return isVoid(...place) ? -32768 : slope(...place);
  }
  return (row, column) =>
    heightIn(
      { posts: { getInt16 }, side },
      1 - row / (side - 1),
      column / (side - 1),
    );
}

const box = (rows, columns) => (row, column) =>
  row >= 100 && row < 100 + rows && column >= 100 && column < 100 + columns;

test.each([
  [1201, 5],
  [3601, 18],
])('of %d posts, a void %d wide is filled, however long', (side, widest) => {
  const width = fc.integer({ min: 1, max: widest });
  const length = fc.integer({ min: 1, max: 60 });
  const size = fc.oneof(fc.tuple(width, length), fc.tuple(length, width));
  const share = fc
    .integer({ min: 0, max: 100 })
    .map((percent) => percent / 100);
  fc.assert(
    fc.property(size, share, share, ([rows, columns], down, across) => {
      const place = [99 + down * (rows + 1), 99 + across * (columns + 1)];
      expect(slopeWith(box(rows, columns), side)(...place)).toBeCloseTo(
        slope(...place),
        1,
      );
    }),
  );
});

test('a wider void is unknown, up to the last known post', () => {
  const heightAt = slopeWith(box(6, 6));
  expect(
    [99, 99.1, 103, 105.9, 106].map((column) => heightAt(102, column)),
  ).toEqual([108, null, null, null, 94]);
});

test('a void on the edge of a tile is filled along that edge', () => {
  const heightAt = slopeWith(
    (row, column) => row === 50 && column % 1200 === 0,
  );
  expect([heightAt(50, 0), heightAt(50, 1200)]).toEqual([150, -2250]);
});

test.skipIf(!hasMonaco)('is within 1 m of the Monaco references', async () => {
  // Plain bilinear heights, worked out apart from this code.
  const references = [
    [MONACO_PLACES.casino, 52.6],
    [MONACO_PLACES.palace, 53.5],
    [MONACO_PLACES.laTurbie, 485.4],
    [{ lat: 43.765746, lng: 7.442514 }, 671.1],
    [{ lat: 43.741998, lng: 7.387673 }, 601.9],
    [{ lat: 43.715, lng: 7.45 }, 0],
  ];
  const read = await openHeights(
    await listHeightFiles(join(MONACO_DIR, 'dem/N43E007.hgt.gz')),
  );
  const { heightsM } = await read(references.map(([point]) => point));
  expect(heightsM).toEqual(
    references.map(([, heightM]) => expect.closeTo(heightM, 0)),
  );
});
