import { distanceM, pathLengthM } from '@route-distance/contract';
import { describe, expect, test } from 'vitest';
import { sampleRegionDir } from '../paths';
import { hasEngine, openTerrain } from '../testing/terrain';
import { placeOf, SUMMIT } from '../tiles/sample/island';
import { WAYS } from '../tiles/sample/ways';

const wayNamed = (wanted) => WAYS.find(({ name }) => name === wanted).spots;
const lengthOf = (spots) => pathLengthM(spots.map(placeOf));

async function openTown() {
  const { findRoad } = await openTerrain(sampleRegionDir);
  return async (from, to, mode = 'walk') => {
    const line = await findRoad({ from: placeOf(from), to: placeOf(to), mode });
    return { ...line, lengthM: pathLengthM(line.geometry) };
  };
}

describe.skipIf(!hasEngine)('in the sample town', () => {
  test('taps on a street stay on it, though the tunnel below is nearer', async () => {
    const find = await openTown();
    for (const mode of ['walk', 'bike']) {
      for (const north of [360, 363, 365, 367]) {
        const { lengthM, spans } = await find([400, 300], [470, north], mode);
        expect(lengthM).toBeCloseTo(130, -1);
        expect(spans).toBeUndefined();
      }
    }
  });

  test('a tap on a street does not drop into the tunnel to save its way round', async () => {
    const find = await openTown();
    const pastTunnel = wayNamed('Ridge Path').at(-1);
    for (const mode of ['walk', 'bike']) {
      const { geometry } = await find([750, 360], pastTunnel, mode);
      expect(distanceM(geometry[0], placeOf([750, 360]))).toBeLessThan(1);
    }
  });

  test('two taps along the tunnel take it, though one is nearer the street above', async () => {
    const find = await openTown();
    const { lengthM } = await find([680, 361], [1205, 335]);
    expect(lengthM).toBeCloseTo(525, -1);
  });

  test('a leg ends at its tap, not at a junction just before it', async () => {
    const find = await openTown();
    for (const east of [403, 407, 412]) {
      const { geometry } = await find([400, 130], [east, 240]);
      expect(distanceM(geometry.at(-1), placeOf([east, 240]))).toBeLessThan(1);
    }
  });

  test('nobody takes the ferry, even from a tap on its line', async () => {
    const find = await openTown();
    for (const mode of ['walk', 'jog', 'bike']) {
      for (const east of [120, 110, 40]) {
        const { lengthM } = await find([-east, -240], [east, -240], mode);
        expect(lengthM).toBeGreaterThan(900);
      }
    }
  });

  test('a walk takes the mountain trail, but not the shorter alpine climb', async () => {
    const trail = wayNamed('Goat Trail');
    const { lengthM } = await (await openTown())(trail[0], SUMMIT);
    expect(lengthM).toBeCloseTo(lengthOf(trail), 0);
  });

  test('only a ride keeps to a one-way street', async () => {
    const find = await openTown();
    const [south, north] = [
      [-540, -480],
      [-540, -240],
    ];
    expect((await find(south, north, 'bike')).lengthM).toBeCloseTo(240, -1);
    expect((await find(north, south, 'walk')).lengthM).toBeCloseTo(240, -1);
    expect((await find(north, south, 'bike')).lengthM).toBeCloseTo(520, -1);
  });

  test.each([
    ['Gorge Bridge', [-900, 126], [-1900, 200]],
    ['Hill Tunnel', [200, 360], wayNamed('Hill Tunnel').at(-1)],
  ])('%s is marked from end to end', async (name, from, to) => {
    const { geometry, spans } = await (await openTown())(from, to, 'bike');
    expect(
      spans.map(([start, end]) => pathLengthM(geometry.slice(start, end + 1))),
    ).toEqual([expect.closeTo(lengthOf(wayNamed(name)), 0)]);
  });

  test('two taps on one spot give a line of no length', async () => {
    const find = await openTown();
    for (const spot of [
      [400, 240],
      [450, 240],
      [450, 260],
    ]) {
      expect((await find(spot, spot)).lengthM).toBe(0);
    }
  });
});
