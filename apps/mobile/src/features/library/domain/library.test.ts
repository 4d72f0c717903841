import { decodeRoute } from '@route-distance/contract';
import { expect, test } from 'vitest';
import { modelServer } from '../testing/model-server';
import { markedRoute, markOf } from '../testing/sample-routes';
import { pass } from '../testing/test-clock';
import { testDevice } from '../testing/test-device';

async function fill(device, count, options, first = 1) {
  for (let i = 0; i < count; i++) await device.save(first + i, options);
}

test('a route without memos stays on the device, signed in or not', async () => {
  const device = await testDevice(modelServer(), 'ann');
  await device.save(1, { memo: false });
  await device.signInAs(undefined);
  await device.save(2, { memo: false });
  await device.restart();
  expect(device.list()).toEqual(['1 local', '2 local']);
  expect(decodeRoute(device.find(2).route)).toEqual(markedRoute(2));
  expect(device.requests).not.toContain('PUT');
});

test('a route with a memo needs sign-in, and has a copy for offline use', async () => {
  const server = modelServer();
  const device = await testDevice(server);
  expect(await device.save(1)).toBe('signed-out');
  await device.signInAs('ann');
  await device.save(1);
  await device.setNetwork('offline');
  await device.restart();
  expect(device.list()).toEqual(['1 synced']);
  expect(server.routesOf('ann').map(markOf)).toEqual([1]);
});

test('a first memo moves a route to the cloud, where it stays without', async () => {
  const server = modelServer();
  const device = await testDevice(server, 'ann');
  const local = await device.save(1, { memo: false });
  const updating = await device.save(2, { updating: local });
  await device.save(3, { updating, memo: false });
  expect(device.list()).toEqual(['3 synced']);
  expect(server.routesOf('ann').map(markOf)).toEqual([3]);
});

test('signing out hides cloud routes, which stay on the server', async () => {
  const server = modelServer();
  const device = await testDevice(server, 'ann');
  await device.save(1);
  await device.save(2, { memo: false });
  await device.signInAs(undefined);
  expect(device.list()).toEqual(['2 local']);
  expect(server.routesOf('ann')).toHaveLength(1);
  await device.signInAs('ann');
  expect(device.list()).toEqual(['1 synced', '2 local']);
});

test("a link to a deleted route, or another account's, saves as new", async () => {
  const device = await testDevice(modelServer(), 'ann');
  const deleted = await device.save(1);
  const hidden = await device.save(2);
  await device.act('remove', 1);
  await device.save(3, { updating: deleted });
  await device.signInAs('bob');
  await device.save(4, { updating: hidden });
  expect(device.list()).toEqual(['4 synced']);
  await device.signInAs('ann');
  expect(device.list()).toEqual(['2 synced', '3 synced']);
});

test('the limit of 100 counts local and cloud together, even in a race', async () => {
  const device = await testDevice(modelServer(), 'ann');
  await fill(device, 50, { memo: true });
  await fill(device, 49, { memo: false }, 51);
  const [, second] = await Promise.all([device.save(100), device.save(101)]);
  expect(second).toBe('full');
  await device.act('remove', 1);
  await device.save(101);
  expect(device.routes()).toHaveLength(100);
});

test('over 100 after signing in, only new saves are blocked', async () => {
  const server = modelServer();
  await fill(await testDevice(server, 'ann'), 60, { memo: true });
  const device = await testDevice(server);
  await fill(device, 59, { memo: false }, 61);
  const updating = await device.save(120, { memo: false });
  await device.signInAs('ann');
  await pass(10);
  expect(device.routes()).toHaveLength(120);
  expect(await device.save(121, { memo: false })).toBe('full');

  await device.save(122, { updating });
  await device.act('rename', 1, 'Renamed');
  expect(device.list()).toContain('122 synced');
  expect(server.routesOf('ann').map(({ name }) => name)).toContain('Renamed');
});

test('a failed write is reported, changes nothing and sends nothing', async () => {
  const server = modelServer();
  const device = await testDevice(server, 'ann');
  const updating = await device.save(1);
  device.disk.full = true;
  expect(await device.save(2)).toBe('not-stored');
  expect(await device.save(3, { updating })).toBe('not-stored');
  expect(await device.act('rename', 1, 'Renamed')).toBe(false);
  expect(device.failures).toEqual(Array(3).fill({ kind: 'write-failed' }));
  expect(device.list()).toEqual(['1 synced']);
  expect(server.routesOf('ann')).toMatchObject([{ name: 'Route 1' }]);
});

test("deleting an account removes its copies and queue, and no one else's", async () => {
  const device = await testDevice(modelServer(), 'bob');
  await device.save(1);
  await device.signInAs('ann');
  await device.save(2, { memo: false });
  await device.save(3);
  await device.setNetwork('slow');
  await device.sync();
  await device.save(4);
  await device.signInAs(undefined);
  await device.onAccountDeleted('ann');
  await device.release();
  expect([...device.items.values()].join()).not.toContain('"ann"');
  await device.signInAs('bob');
  expect(device.list()).toEqual(['1 synced', '2 local']);
});

test.each([
  ['on the device', undefined, 'local'],
  ['in an account', 'ann', 'synced'],
])(
  'updates from three tabs to a route %s are all kept',
  async (_, userId, place) => {
    const device = await testDevice(modelServer(), userId);
    const loop = { name: 'Loop', memo: Boolean(userId) };
    const updating = await device.save(1, loop);
    for (const mark of [2, 3, 4])
      await device.save(mark, { ...loop, updating });
    expect(device.list()).toEqual([2, 3, 4].map((mark) => `${mark} ${place}`));
    expect([2, 3, 4].map((mark) => device.find(mark).name)).toEqual([
      'Loop',
      'Loop (copy)',
      'Loop (copy 2)',
    ]);
  },
);

test('an update that changes only the name outdates no other tab', async () => {
  const device = await testDevice(modelServer());
  const updating = await device.save(1, { memo: false });
  await device.save(1, { memo: false, updating, name: 'Renamed' });
  await device.save(2, { memo: false, updating });
  expect(device.list()).toEqual(['2 local']);
});

test('keeping both is a new save, which the limit blocks', async () => {
  const device = await testDevice(modelServer());
  await fill(device, 99, { memo: false });
  const updating = await device.save(100, { memo: false });
  await device.save(101, { memo: false, updating });
  expect(await device.save(102, { memo: false, updating })).toBe('full');
});

test('a first sync shows the newest routes first, each only once it is stored', async () => {
  const server = modelServer();
  const other = await testDevice(server, 'ann');
  for (let mark = 1; mark <= 10; mark++) {
    await other.save(mark);
    await pass(1000);
  }
  const device = await testDevice(server);
  const shown = [];
  device.library.store.subscribe(() =>
    shown.push([device.routes().at(-1).name, device.items.size]),
  );
  await device.signInAs('ann');
  await pass(10);
  expect(shown).toEqual([
    ['Route 7', 4],
    ['Route 3', 8],
    ['Route 1', 10],
  ]);
});
