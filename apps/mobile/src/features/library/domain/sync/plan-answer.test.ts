import { expect, test } from 'vitest';
import { notices } from '@/core/notices/notices';
import { modelServer } from '../../testing/model-server';
import { markOf } from '../../testing/sample-routes';
import { pass } from '../../testing/test-clock';
import { testDevice } from '../../testing/test-device';
import { linkTo } from '../draft-link';

/** Two devices of one account, each with route 1 open in a draft. */
async function twoDevices() {
  const server = modelServer();
  const phone = await testDevice(server, 'ann');
  const onPhone = { updating: await phone.save(1), name: 'Loop' };
  const tablet = await testDevice(server, 'ann');
  const onTablet = { updating: linkTo(tablet.find(1)), name: 'Loop' };
  const cloud = () => server.routesOf('ann').map(markOf).sort();
  return { server, phone, tablet, onPhone, onTablet, cloud };
}

const notice = () => notices.getState().current?.title;

test('saves, renames and deletes reach a second device', async () => {
  const { phone, tablet } = await twoDevices();
  await phone.save(2);
  await phone.act('rename', 1, 'Renamed');
  await tablet.sync();
  expect(tablet.find(1).name).toBe('Renamed');
  await phone.act('remove', 1);
  await tablet.sync();
  expect(tablet.list()).toEqual(['2 synced']);
});

test.each([
  ['before it has fetched that change', async () => {}],
  ['after it has fetched that change', (phone) => phone.sync()],
])("Update keeps another device's change too, %s", async (_, meanwhile) => {
  const { phone, tablet, onPhone, onTablet, cloud } = await twoDevices();
  await tablet.save(2, onTablet);
  await meanwhile(phone);
  const updating = await phone.save(3, onPhone);
  expect(phone.list()).toEqual(['2 synced', '3 synced']);
  expect([2, 3].map((mark) => phone.find(mark).name)).toEqual([
    'Loop',
    'Loop (copy)',
  ]);

  await phone.save(4, { updating });
  expect(cloud()).toEqual([2, 4]);
});

test('a rename elsewhere does not make a draft out of date', async () => {
  const { phone, tablet, onPhone, cloud } = await twoDevices();
  await tablet.act('rename', 1, 'Renamed');
  await phone.sync();
  await phone.save(2, onPhone);
  expect(cloud()).toEqual([2]);
});

test('a clash on a full disk loses neither version', async () => {
  const { phone, tablet, onPhone, onTablet, cloud } = await twoDevices();
  await phone.setNetwork('offline');
  await phone.save(3, onPhone);
  await tablet.save(2, onTablet);
  phone.disk.full = true;
  await phone.setNetwork('up');
  expect([phone.list(), cloud()]).toEqual([['3 pending'], [2]]);
  await phone.restart();
  expect([notice(), cloud()]).toEqual(['Kept both', [2, 3]]);
});

test('a delete does not take a change that its user never saw', async () => {
  const { phone, tablet, onTablet, cloud } = await twoDevices();
  await tablet.save(2, onTablet);
  await phone.act('remove', 1);
  expect([phone.list(), cloud()]).toEqual([['2 synced'], [2]]);
  expect(notice()).toBe('Not deleted');
});

test('a late retry never brings back a deleted route', async () => {
  const { phone, tablet, cloud } = await twoDevices();
  await phone.setNetwork('lossy');
  await phone.save(2);
  await tablet.sync();
  await tablet.act('remove', 2);
  await phone.setNetwork('up');
  await pass(60_000);
  expect([phone.list(), cloud()]).toEqual([['1 synced'], [1]]);
});

test('a change to a route deleted elsewhere waits on the device for Retry', async () => {
  const { phone, tablet, onPhone, cloud } = await twoDevices();
  await tablet.act('remove', 1);
  await phone.save(2, onPhone);
  expect(notice()).toBe('Deleted on another device');
  await phone.restart();
  expect([phone.list(), cloud()]).toEqual([['2 failed'], []]);
  await phone.act('retry', 2);
  expect([phone.list(), cloud()]).toEqual([['2 synced'], [2]]);
});

test("a save that the server's own limit refuses is kept", async () => {
  const { phone, tablet } = await twoDevices();
  for (let mark = 2; mark <= 100; mark++) await tablet.save(mark);
  await phone.save(101);
  await pass(60_000);
  expect(phone.list()).toContain('101 failed');
  await phone.act('remove', 1);
  await phone.act('retry', 101);
  expect(phone.list()).toContain('101 synced');
});

test('each clash gives its copy a name of its own', async () => {
  const { phone, tablet, onPhone, onTablet } = await twoDevices();
  const updating = await tablet.save(2, onTablet);
  await phone.save(3, onPhone);
  await tablet.save(4, { name: 'Loop', updating });
  await phone.save(5, { name: 'Loop', updating: linkTo(phone.find(2)) });
  expect([4, 3, 5].map((mark) => phone.find(mark).name)).toEqual([
    'Loop',
    'Loop (copy)',
    'Loop (copy 2)',
  ]);
});

test('two windows that meet the same clash make one copy', async () => {
  const { server, phone, tablet, onPhone, onTablet, cloud } =
    await twoDevices();
  const windows = [phone, await testDevice(server, 'ann', phone.items)];
  const setNetwork = (network) =>
    Promise.all(windows.map((window) => window.setNetwork(network)));
  await setNetwork('offline');
  await phone.save(3, onPhone);
  await tablet.save(2, onTablet);
  await setNetwork('up');
  expect(cloud()).toEqual([2, 3]);
  for (const window of windows)
    expect(window.list()).toEqual(['2 synced', '3 synced']);
});
