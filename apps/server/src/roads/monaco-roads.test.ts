import { pathLengthM, pointsAlong } from '@route-distance/contract';
import { describe, expect, test } from 'vitest';
import { hasMonaco, MONACO_DIR } from '../testing/monaco';
import { hasEngine, openTerrain, placesOf } from '../testing/terrain';
import { streetsOf, tapPairs } from './testing/street-taps';

describe.skipIf(!hasEngine || !hasMonaco)('on Monaco', () => {
  test.each([
    [
      'a street over a tunnel',
      '43.739140,7.421671 43.738743,7.420278',
      'walk',
      120,
    ],
    [
      'a walk round the harbour',
      '43.736984,7.425207 43.734630,7.427474',
      'walk',
      1230,
    ],
    ['a ride to the palace', '43.7394,7.4273 43.7314,7.421', 'bike', 3050],
    ['the ride back', '43.7314,7.421 43.7394,7.4273', 'bike', 1850],
    [
      'the ride back from its road',
      '43.731728,7.420922 43.739367,7.427209',
      'bike',
      1850,
    ],
  ])('%s has its length', async (_, places, mode, lengthM) => {
    const { findRoad } = await openTerrain(MONACO_DIR);
    const [from, to] = placesOf(places);
    const { geometry } = await findRoad({ from, to, mode });
    expect(Math.abs(pathLengthM(geometry) / lengthM - 1)).toBeLessThan(0.02);
  });

  test.each(['walk', 'bike'])(
    'a %s along one street is over 1.5 times its length for under 1 in 100 taps',
    async (mode) => {
      const { findRoad } = await openTerrain(MONACO_DIR);
      const ratios = [];
      for (const { streetM, ...taps } of tapPairs(
        await streetsOf(MONACO_DIR),
        1000,
      )) {
        const { geometry } = await findRoad({ ...taps, mode });
        ratios.push(pathLengthM(geometry) / streetM);
      }
      expect(
        ratios.filter((ratio) => ratio > 1.5 || ratio === 0).length,
      ).toBeLessThan(10);
      expect(Math.abs(ratios.sort((a, b) => a - b)[500] - 1)).toBeLessThan(
        0.01,
      );
    },
  );

  test('streets are marked as bridges and tunnels as the extract tags them', async () => {
    const { findRoad } = await openTerrain(MONACO_DIR);
    const streets = (await streetsOf(MONACO_DIR)).filter(
      ({ path }) => pathLengthM(path) > 40,
    );
    const wrong = [];
    for (const { tags, path } of streets) {
      const middleM = pathLengthM(path) / 2;
      const [from, to] = pointsAlong(path, [middleM - 10, middleM + 10]);
      const { geometry, spans = [] } = await findRoad({ from, to });
      const tagged = tags.bridge || tags.tunnel;
      if (`${spans}` !== (tagged ? `0,${geometry.length - 1}` : ''))
        wrong.push(tags);
    }
    expect(
      streets.filter(({ tags }) => tags.bridge || tags.tunnel).length,
    ).toBeGreaterThan(20);
    expect(wrong).toEqual([]);
  });
});
