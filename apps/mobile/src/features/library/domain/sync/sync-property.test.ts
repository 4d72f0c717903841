import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { modelServer } from '../../testing/model-server';
import { markOf } from '../../testing/sample-routes';
import { pass, testDevice } from '../../testing/test-device';
import { linkTo } from '../draft-link';

const USERS = ['ann', 'bob'];
const NETWORKS = ['up', 'up', 'offline', 'down', 'lossy', 'slow', 'late'];
const numRuns = Number(process.env.RUNS ?? 150);

/**
 * Plays users on devices. Each save draws a route with a new mark. A mark is
 * `live` until a user deletes it from a list, or updates a draft opened on it.
 */
async function createWorld(deviceCount) {
  vi.clearAllTimers();
  const server = modelServer();
  const devices = [];
  while (devices.length < deviceCount) {
    devices.push(await testDevice(server, 'ann'));
  }
  /** By mark: the account that may see it, or the device that holds it. */
  const homes = new Map();
  const live = new Map();

  async function save(device, memo, draft?) {
    const mark = homes.size + 1;
    const name = `Route ${mark}`;
    const replaces = draft && device.find(draft.mark);
    const inCloud =
      memo || Boolean(draft && homes.get(draft.mark) === device.userId);
    homes.set(mark, inCloud ? device.userId : device);
    const link = await device.save(mark, { memo, name, updating: draft?.link });
    if (!link.includes('#')) return;
    // A draft whose route is gone is saved like a new one.
    if (!memo && !replaces && !device.find(mark)?.sync) homes.set(mark, device);
    if (replaces) live.delete(draft.mark);
    live.set(mark, name);
    device.draft = { link, mark };
  }

  const onRoute = (act) => (device, n) => {
    const routes = device.routes().sort((a, b) => markOf(a) - markOf(b));
    const route = routes[n % routes.length];
    return route && act(device, markOf(route), route, n);
  };
  const steps = {
    save: (device, n) => save(device, n % 4 > 0),
    update: (device, n) => save(device, n % 4 > 0, device.draft),
    open: onRoute((device, mark, route) => {
      device.draft = { link: linkTo(route), mark };
    }),
    rename: onRoute(async (device, mark, _, n) => {
      const done = await device.act('rename', mark, `Name ${n}`);
      if (done && live.has(mark)) live.set(mark, `Name ${n}`);
    }),
    remove: onRoute(async (device, mark) => {
      if (await device.act('remove', mark)) live.delete(mark);
    }),
    retry: onRoute((device, mark) => device.act('retry', mark)),
    network: (device, n) => device.setNetwork(NETWORKS[n % NETWORKS.length]),
    switch: (device, n) => device.signInAs(['ann', ...USERS, undefined][n % 4]),
    disk: (device, n) => (device.disk.full = n % 3 === 0),
    restart: (device) => device.restart(),
    release: (device) => device.release(),
    sync: (device) => device.sync(),
    wait: (_, n) => pass(n * 100),
  };

  function expectNoLeak() {
    for (const device of devices) {
      for (const mark of device.routes().map(markOf)) {
        expect([device, device.userId]).toContain(homes.get(mark));
      }
    }
    for (const user of USERS) {
      for (const mark of server.routesOf(user).map(markOf)) {
        expect(homes.get(mark)).toBe(user);
      }
    }
  }

  /** Mends everything, and gives each device's final list for `user`. */
  async function settleAs(user) {
    for (const device of [...devices, ...devices]) {
      await device.setNetwork('up');
      await device.release();
      await device.restart();
      await device.signInAs(user);
      for (const { id } of device.routes()) await device.library.retry(id);
      await pass(60_000);
    }
    for (const device of devices) await device.sync();
    expectNoLeak();
    return devices.map((device) => ({
      shown: device.routes().map((route) => [markOf(route), route.name]),
      owed: [...live].filter(([m]) => [user, device].includes(homes.get(m))),
      unsynced: device.list().filter((row) => /pending|failed/.test(row)),
    }));
  }

  // Clashes need a route that every device has open.
  await steps.save(devices[0], 1);
  for (const device of devices) {
    await device.sync();
    steps.open(device, 0);
  }
  return { devices, steps, expectNoLeak, settleAs };
}

const script = fc.array(
  fc.tuple(
    fc.constantFrom(
      ...['save', 'update', 'update', 'update', 'open', 'open', 'rename'],
      ...['remove', 'retry', 'network', 'network', 'switch', 'disk'],
      ...['restart', 'release', 'sync', 'sync', 'wait'],
    ),
    fc.noBias(fc.nat(1)),
    fc.noBias(fc.nat(99)),
  ),
  { maxLength: 70, size: 'max' },
);

const holdsFor = (deviceCount, check) =>
  fc.assert(
    fc.asyncProperty(script, async (moves) => {
      const world = await createWorld(deviceCount);
      for (const [step, on, n] of moves) {
        await world.steps[step](world.devices[on % deviceCount], n);
        world.expectNoLeak();
      }
      for (const user of USERS) {
        for (const end of await world.settleAs(user)) {
          expect(end.unsynced).toEqual([]);
          check(end);
        }
      }
    }),
    { numRuns },
  );

test('one device ends with exactly what its users left, whatever failed', () =>
  holdsFor(1, ({ shown, owed }) => expect(shown.sort()).toEqual(owed.sort())));

test('two devices lose no route and show none to the wrong account', () =>
  holdsFor(2, ({ shown, owed }) =>
    expect(shown.map(([mark]) => mark)).toEqual(
      expect.arrayContaining(owed.map(([mark]) => mark)),
    ),
  ));
