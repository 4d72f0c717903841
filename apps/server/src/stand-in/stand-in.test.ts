import { expect, onTestFinished, test } from 'vitest';
import { startStandIn } from '.';
import { clientOf } from '../testing/client';

async function start() {
  const standIn = await startStandIn();
  onTestFinished(standIn.close);
  const codeFor = (email) => standIn.codes.get(email);
  return { ...standIn, ...clientOf(standIn.url, codeFor) };
}

test('gives a straight road on a 5% slope', async () => {
  const { call } = await (await start()).signInPremium();
  const [from, to] = [35.1, 35.11].map((lat) => ({ lat, lng: 139 }));
  const road = (await call('POST', '/route/road', { from, to })).body;
  const { body } = await call('POST', '/elevation', { points: [from, to] });
  expect(road.geometry).toEqual([from, to]);
  const [low, high] = body.heightsM;
  expect((high - low) / road.lengthM).toBeCloseTo(0.05, 4);
});

test('refuses, goes offline, delays and recovers on command', async () => {
  const { call, setSwitches } = await start();
  setSwitches({ refuse: 'internal', path: '/api/health' });
  expect((await call('GET', '/health')).status).toBe(500);
  expect((await call('GET', '/config')).status).toBe(200);

  setSwitches({ offline: true });
  await expect(call('GET', '/health')).rejects.toThrow('fetch failed');

  setSwitches({ delayMs: 600_000, path: '/api/health' });
  const slow = call('GET', '/health').catch(() => {});
  expect(await Promise.race([slow, call('GET', '/me')])).toMatchObject({
    status: 401,
  });

  setSwitches({});
  expect((await call('GET', '/health')).status).toBe(200);
});
