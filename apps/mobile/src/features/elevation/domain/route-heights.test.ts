import {
  makeRoad,
  measureOutline,
  pathLengthM,
} from '@route-distance/contract';
import { describe, expect, test } from 'vitest';
import { sampleRegionDir } from '../../../../../server/src/paths';
import { streetsOf } from '../../../../../server/src/roads/testing/street-taps';
import {
  hasMonaco,
  MONACO_DIR,
} from '../../../../../server/src/testing/monaco';
import {
  hasEngine,
  openTerrain,
  placesOf,
} from '../../../../../server/src/testing/terrain';
import {
  heightAt,
  LANDMARKS,
  placeOf,
} from '../../../../../server/src/tiles/sample/island';
import { measureHeights } from './route-heights';
import { sampleRoute } from './samples';

/** Measures legs on the real server's roads and heights. */
async function openRegion(dir) {
  const { findRoad, readHeights } = await openTerrain(dir);
  async function straight(points, roads = []) {
    const samples = sampleRoute(measureOutline({ points, roads, memos: [] }));
    const { heightsM, summary } = measureHeights(
      samples,
      await readHeights(samples.points),
    );
    return { heightsM, ...summary };
  }
  async function byRoad([from, to], mode = 'walk') {
    const { geometry, spans = [] } = await findRoad({ from, to, mode });
    return straight(
      [geometry[0], geometry.at(-1)],
      [{ fromIdx: 0, ...makeRoad(geometry.slice(1, -1), spans) }],
    );
  }
  return { straight, byRoad };
}

const across = ({ lat, lng }, degrees) =>
  [lng - degrees, lng + degrees].map((lng) => ({ lat, lng }));

describe.skipIf(!hasEngine)('in the sample town', () => {
  test('a bridge does not dip into its gorge', async () => {
    const { straight, byRoad } = await openRegion(sampleRegionDir);
    const ends = [
      [-1270, 155],
      [-1640, 184],
    ].map(placeOf);
    expect((await straight(ends)).ascentM).toBeGreaterThan(25);
    expect((await byRoad(ends)).ascentM).toBeLessThan(2);
  });

  test('a tunnel does not climb its hill, even if the route stops inside', async () => {
    const { straight, byRoad } = await openRegion(sampleRegionDir);
    for (const end of [
      [2360, 247],
      [1205, 335],
    ]) {
      const ends = [[200, 360], end].map(placeOf);
      expect((await straight(ends)).highestM).toBeGreaterThan(100);
      expect((await byRoad(ends, 'bike')).highestM).toBeLessThan(25);
    }
  });

  test('a small void is no cliff, and a wide one is a gap', async () => {
    const { straight } = await openRegion(sampleRegionDir);
    const small = await straight(across(LANDMARKS.smallVoid, 0.003));
    expect(small.heightsM).not.toContain(null);
    const rises = small.heightsM
      .slice(1)
      .map((to, i) => Math.abs(to - small.heightsM[i]));
    expect(Math.max(...rises)).toBeLessThan(3);
    const wide = await straight(across(LANDMARKS.wideVoid, 0.02));
    expect(wide.heightsM[128]).toBeNull();
    expect(wide).toMatchObject({ lowestM: 0, maxGradient: 0 });
  });

  test('the summit keeps its height', async () => {
    const { byRoad } = await openRegion(sampleRegionDir);
    const { highestM } = await byRoad([placeOf([820, 0]), LANDMARKS.summit]);
    expect(highestM).toBeCloseTo(heightAt(LANDMARKS.summit), -1);
  });
});

describe.skipIf(!hasEngine || !hasMonaco)('on Monaco', () => {
  test('a high bridge is nearly level', async () => {
    const { byRoad } = await openRegion(MONACO_DIR);
    const bridge = await byRoad(
      placesOf('43.729739,7.358239 43.729788,7.360418'),
    );
    expect(bridge.ascentM + bridge.descentM).toBeLessThan(3);
    expect(Math.round(bridge.maxGradient)).toBe(1);
  });

  test('a void on a mountainside has the mountain’s gradient', async () => {
    const { straight } = await openRegion(MONACO_DIR);
    const { maxGradient } = await straight(
      placesOf('43.7316,7.4025 43.7292,7.4025'),
    );
    expect(maxGradient).toBeCloseTo(70, -1);
  });

  test('a main road is no steeper than 12%', async () => {
    const { byRoad } = await openRegion(MONACO_DIR);
    const road = await byRoad(
      placesOf('43.720359,7.376333 43.723930,7.382143'),
    );
    expect(road.maxGradient).toBeLessThanOrEqual(12);
  });

  // Posts 90 m apart cannot tell a road from the cliff beside it.
  test('nor are three in four of the others', async () => {
    const { straight } = await openRegion(MONACO_DIR);
    const roads = await Promise.all(
      (await streetsOf(MONACO_DIR))
        .filter(({ tags }) => /primary|secondary/.test(tags.highway))
        .filter(
          ({ tags, path }) =>
            !tags.tunnel && !tags.bridge && pathLengthM(path) > 300,
        )
        .map(({ path }) => straight(path)),
    );
    const steep = roads.filter(
      ({ maxGradient }) => Math.round(maxGradient) > 12,
    );
    expect(steep.length).toBeLessThan(roads.length / 4);
  });

  test.each([
    ['an airfield', '43.647,7.2025 43.6655,7.2285'],
    ['its other runway', '43.6518,7.204 43.6684,7.2265'],
  ])('%s is flat', async (_, places) => {
    const { straight } = await openRegion(MONACO_DIR);
    expect((await straight(placesOf(places))).ascentM).toBeLessThan(10);
  });

  test('a real climb and real summits stay', async () => {
    const { straight, byRoad } = await openRegion(MONACO_DIR);
    const { ascentM } = await byRoad(placesOf('43.7325,7.4189 43.7453,7.4011'));
    expect(Math.round(ascentM)).toBeGreaterThanOrEqual(459);
    expect(ascentM).toBeLessThanOrEqual(485);
    const [montGros, forna] = placesOf('43.765746,7.442514 43.741998,7.387673');
    expect((await straight(across(montGros, 0.005))).highestM).toBeGreaterThan(
      670,
    );
    expect((await straight(across(forna, 0.005))).highestM).toBeGreaterThan(
      600,
    );
  });
});
