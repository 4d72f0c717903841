import { decode } from '@googlemaps/polyline-codec';
import { decodedRouteSchema } from '@route-distance/contract';
import { expect, test, vi } from 'vitest';
import { searchRoutes } from '../domain/search-routes';
import { modelServer } from '../testing/model-server';
import { tracedRoute } from '../testing/sample-routes';
import { testDevice } from '../testing/test-device';
import sample from './stored-samples/routes-v1.json';

vi.mock('@googlemaps/polyline-codec', { spy: true });

async function openSample(damage = {}) {
  const items = new Map(Object.entries({ ...sample, ...damage }));
  const device = await testDevice(modelServer(), undefined, items);
  await device.setNetwork('offline');
  await device.signInAs('ann');
  return device;
}

test('opens the routes and the queue that version 1 stored', async () => {
  const device = await openSample();
  expect(device.failures).toEqual([]);
  expect(device.list()).toEqual([
    '1 local',
    '2 synced',
    '3 pending',
    '4 failed',
  ]);
  expect(device.library.store.getState().entries.size).toBe(5);
  const route = decodedRouteSchema.parse(device.find(2).route);
  expect(route.distanceM).toBe(device.find(2).distanceM);
  expect(route.memos[0].text).toBe('Water 💧 水 <b>');
});

test('a damaged route is set aside and told of, and the rest open', async () => {
  const [key, text] = Object.entries(sample)[0];
  const device = await openSample({ [key]: text.slice(0, 90) });
  expect(device.failures).toEqual([
    { kind: 'unreadable', what: 'A saved route' },
  ]);
  expect(device.routes()).toHaveLength(3);
  expect([...device.items.values()]).toContain(text.slice(0, 90));
});

test.each([30, 500])(
  '100 traces of 2,000 points up to %i m apart fit in 2 MB, and list undecoded',
  async (stepM) => {
    const device = await testDevice(modelServer());
    for (let i = 0; i < 100; i++) {
      const route = tracedRoute(i, stepM);
      await device.library.save({ name: `Trace ${i}`, route, speedKmh: 4.8 });
    }
    expect(Buffer.byteLength([...device.items].join())).toBeLessThan(2e6);

    vi.mocked(decode).mockClear();
    await device.restart();
    expect(searchRoutes(device.routes(), 'trace 7')).toHaveLength(11);
    expect(decode).not.toHaveBeenCalled();
    decodedRouteSchema.parse(device.routes()[0].route);
    expect(decode).toHaveBeenCalledOnce();
  },
);
