import { expect, test } from 'vitest';
import { notices } from '@/core/notices/notices';
import { modelServer } from '../../testing/model-server';
import { markOf } from '../../testing/sample-routes';
import { pass } from '../../testing/test-clock';
import { testDevice } from '../../testing/test-device';

const MINUTE = 60_000;

async function setUp() {
  const server = modelServer();
  const device = await testDevice(server, 'ann');
  const puts = () => device.requests.filter((m) => m === 'PUT').length;
  return { server, device, puts };
}

test('offline uses up no try, and the save goes when the connection returns', async () => {
  const { device } = await setUp();
  await device.setNetwork('offline');
  await device.save(1);
  for (let i = 0; i < 5; i++) await device.sync();
  await pass(MINUTE);
  expect(device.list()).toEqual(['1 pending']);
  await device.setNetwork('up');
  expect(device.list()).toEqual(['1 synced']);
});

test('after three failures a save is failed, and waits for Retry', async () => {
  const { device, puts } = await setUp();
  await device.setNetwork('down');
  await device.save(1);
  await pass(3000);
  expect([puts(), device.list()]).toEqual([2, ['1 pending']]);
  await pass(MINUTE);
  expect([puts(), device.list()]).toEqual([3, ['1 failed']]);
  expect(notices.getState().current.title).toBe('Sync failed');

  await device.setNetwork('up');
  await device.restart();
  expect([puts(), device.list()]).toEqual([3, ['1 failed']]);
  await device.act('retry', 1);
  expect(device.list()).toEqual(['1 synced']);
});

test('the queue survives restart and sign-out, and goes to its owner only', async () => {
  const { server, device } = await setUp();
  await device.save(1);
  await device.save(2);
  await device.setNetwork('offline');
  await device.act('rename', 1, 'Renamed');
  await device.act('remove', 2);
  await device.save(3);
  await device.signInAs(undefined);
  await device.restart();
  await device.setNetwork('up');
  await device.signInAs('bob');
  expect([device.list(), server.routesOf('bob')]).toEqual([[], []]);
  expect(server.routesOf('ann').map(markOf)).toEqual([1, 2]);

  await device.signInAs('ann');
  expect(server.routesOf('ann')).toMatchObject([
    { name: 'Renamed' },
    { name: 'Route 3' },
  ]);
  expect(device.items.size).toBe(2);
});

test('a switch of account just before a request leaves sends nothing', async () => {
  const { server, device } = await setUp();
  await device.setNetwork('offline');
  await device.save(1);
  device.network = 'up';
  void device.library.upload(device.find(1).id);
  await device.signInAs('bob');
  expect(server.routesOf('bob')).toEqual([]);
});

test.each(['lossy', 'slow', 'late'])(
  'edits on a %s network end as one route with the last content',
  async (network) => {
    const { server, device } = await setUp();
    await device.setNetwork(network);
    const updating = await device.save(1);
    await device.save(2, { updating });
    await device.setNetwork('up');
    await device.release();
    await pass(MINUTE);
    expect(device.list()).toEqual(['2 synced']);
    expect(server.routesOf('ann').map(markOf)).toEqual([2]);
  },
);

test.each(['lossy', 'slow', 'late'])(
  'a route deleted during its upload on a %s network stays deleted',
  async (network) => {
    const { server, device } = await setUp();
    await device.setNetwork(network);
    await device.save(1);
    await device.setNetwork('up');
    await device.act('remove', 1);
    await device.release();
    await device.sync();
    expect([device.items.size, server.routesOf('ann')]).toEqual([0, []]);
  },
);

test('a deletion never gives up', async () => {
  const { server, device } = await setUp();
  await device.save(1);
  await device.setNetwork('down');
  await device.act('remove', 1);
  await pass(MINUTE);
  await device.setNetwork('up');
  await device.sync();
  expect([device.list(), server.routesOf('ann')]).toEqual([[], []]);
});

test('a list that is older than a save or a deletion undoes neither', async () => {
  const { device } = await setUp();
  await device.save(1);
  await device.setNetwork('slow');
  await device.sync();
  await device.setNetwork('up');
  await device.act('remove', 1);
  await device.save(2);
  await device.release();
  expect(device.list()).toEqual(['2 synced']);
});
