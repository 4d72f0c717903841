import { expect, vi } from 'vitest';
import { followLink, linkTo } from '../domain/draft-link';
import { createDraftSteps } from './draft-steps';
import { markOf } from './sample-routes';
import { pass } from './test-clock';
import { testDevice } from './test-device';

export const USERS = ['ann', 'bob'];
const NETWORKS = ['up', 'up', 'offline', 'down', 'lossy', 'slow', 'late'];

/**
 * Plays users on devices. Each save draws a route with a new mark. A mark is
 * `live` until a user deletes it from a list, or updates a draft opened on it.
 */
export async function createWorld(server, disks) {
  vi.clearAllTimers();
  const devices = [];
  for (const items of disks)
    devices.push(await testDevice(server, 'ann', items));
  /** By mark: the account that may see it, or the disk that holds it. */
  const homes = new Map();
  const live = new Map();
  const drafts = createDraftSteps({ homes, live });

  async function save(device, memo, draft?) {
    const mark = homes.size + 1;
    const name = `Route ${mark}`;
    const replaces = draft && device.find(draft.mark);
    const linked = followLink(device.routes(), draft?.link);
    const inCloud = memo || linked?.route.sync;
    homes.set(mark, inCloud ? device.userId : device.items);
    const link = await device.save(mark, { memo, name, updating: draft?.link });
    if (!link.includes('#')) return;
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
    ...drafts.steps,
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

  async function expectNoLeak() {
    for (const device of devices) {
      drafts.expectNoLeak(device);
      for (const mark of device.routes().map(markOf)) {
        expect([device.items, device.userId]).toContain(homes.get(mark));
      }
    }
    for (const user of USERS) {
      for (const mark of (await server.routesOf(user)).map(markOf)) {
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
    await expectNoLeak();
    return devices.map((device) => ({
      shown: device.routes().map((route) => [markOf(route), route.name]),
      owed: [...live].filter(([m]) =>
        [user, device.items].includes(homes.get(m)),
      ),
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
