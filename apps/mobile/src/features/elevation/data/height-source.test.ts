import { measureOutline } from '@route-distance/contract';
import { expect, test, vi } from 'vitest';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { sampleRoute } from '../domain/samples';
import { CACHED_ROUTES, createHeightCache } from './height-cache';
import { createHeightSource } from './height-source';
import sampleV1 from './stored-samples/elevation-cache-v1.json';
import sampleV2 from './stored-samples/elevation-cache-v2.json';

const KEY = 'elevation-cache';

function northward(degrees) {
  const points = [0, degrees].map((north) => ({
    lat: 43.73 + north,
    lng: 7.42,
  }));
  return sampleRoute(measureOutline({ points, roads: [], memos: [] }));
}

/** Starts the app on a device, with a server that gives `heightsAt`. */
function start(device, heightsAt = (points) => points.map(() => 1234.5678)) {
  const call = vi.fn(async ({ body, reply }) =>
    reply.parse({ heightsM: heightsAt(body.points) }),
  );
  const source = createHeightSource(
    { call },
    createHeightCache(device.records),
  );
  const find = async (samples) => {
    const heights = await source(samples);
    await new Promise((stored) => setImmediate(stored));
    return heights;
  };
  return { call, find };
}

const storing = (record) =>
  memoryRecords(new Map([[KEY, JSON.stringify(record)]]));

test('opens the stored sample, under the hash that its route still has', async () => {
  const { call, find } = start(storing(sampleV2));
  expect(await find(northward(0.0003))).toEqual({
    heightsM: [12.5, 13.25, null, 0],
    postSpacingM: 31,
  });
  expect(call).not.toHaveBeenCalled();
});

test('heights of version 1 serve until the server gives new ones', async () => {
  const { call, find } = start(storing(sampleV1), () => [1, 2, 3, 4]);
  const heights = async () => (await find(northward(0.0003))).heightsM;
  call.mockRejectedValueOnce(new Error('offline'));
  expect(await heights()).toEqual([12.5, 13.25, null, 0]);
  expect(await heights()).toEqual([1, 2, 3, 4]);
  expect(await heights()).toEqual([1, 2, 3, 4]);
  expect(call).toHaveBeenCalledTimes(2);
});

test('a route is asked for once, also after a restart', async () => {
  const device = memoryRecords();
  const heights = await start(device).find(northward(0.01));
  const { call, find } = start(device);
  expect(await find(northward(0.01))).toEqual(heights);
  expect(call).not.toHaveBeenCalled();
  await find(northward(0.02));
  expect(call).toHaveBeenCalledTimes(1);
});

test('the cache is bounded, and drops the route that was used least lately', async () => {
  const device = memoryRecords();
  const { find } = start(device);
  const routes = Array.from({ length: CACHED_ROUTES + 1 }, (_, i) =>
    northward(1 + i / 100),
  );
  for (const route of [...routes.slice(0, -1), routes[0], routes.at(-1)])
    await find(route);
  const text = device.items.get(KEY);
  const hashes = JSON.parse(text).data.map(([hash]) => hash);
  expect(hashes).toHaveLength(CACHED_ROUTES);
  expect(hashes).toContain(routes[0].hash);
  expect(hashes).not.toContain(routes[1].hash);
  expect(text.length).toBeLessThan(215_000);
});

test('a reply without any height is not kept', async () => {
  const device = memoryRecords();
  await start(device, (points) => points.map(() => null)).find(northward(0.01));
  expect(device.items.size).toBe(0);
});

test('a reply of the wrong length is refused', async () => {
  await expect(
    start(memoryRecords(), () => [1]).find(northward(0.01)),
  ).rejects.toThrow();
});

test('a damaged cache or a full device is reported, and the heights still come', async () => {
  const device = memoryRecords(new Map([[KEY, '{"v":1,"data":[["a"']]));
  device.disk.full = true;
  const { heightsM } = await start(device).find(northward(0.0001));
  expect(heightsM).toEqual([1234.57, 1234.57]);
  expect(device.failures.map(({ kind }) => kind)).toEqual([
    'unreadable',
    'write-failed',
  ]);
});
