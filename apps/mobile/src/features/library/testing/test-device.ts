import { beforeEach, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { wireRoutes } from '@/boot/wire-routes';
import { FailureError } from '@/core/errors/failure';
import { createQueryClient } from '@/core/http/query-client';
import { notices } from '@/core/notices/notices';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { linkTo } from '../domain/draft-link';
import { syncStateOf, visibleRoutes } from '../domain/saved-route';
import { markedRoute, markOf } from './sample-routes';
import { pass } from './test-clock';

vi.mock('expo-crypto', () => import('node:crypto'));

beforeEach(() => notices.setState({ current: undefined }));

const fail = (kind) => Promise.reject(new FailureError({ kind }));
const signedInAs = (userId) => ({
  account: userId && { userId },
  viewerId: userId,
});
const never = () => new Promise(() => {});

/**
 * Saved routes and drafts as the app wires them. Two on the same `items` are two
 * windows of one browser. A test rules the disk, and the network:
 * - `up`, `offline`, and `down` (the request never arrives);
 * - `lossy`: the request arrives, and its reply is lost;
 * - `slow`: the request arrives, and its reply waits in `held`;
 * - `late`: the request times out, and waits in `held` to arrive after all.
 */
export function testDevice(server, userId?, items = new Map()) {
  let session;
  const device = {
    items,
    userId,
    network: 'up',
    held: [],
    requests: [],

    /** Ends the app wherever it is, and starts it again. */
    async restart() {
      if (session) device.disk.writesLeft = 0;
      session = await start();
      await device.sync();
    },
    async signInAs(next) {
      device.userId = next;
      session.store.setState(signedInAs(next));
      await pass();
    },
    async setNetwork(network) {
      const reconnects = device.network === 'offline' && network !== 'offline';
      device.network = network;
      await (reconnects ? device.sync() : pass());
    },
    async release() {
      for (const deliver of device.held.splice(0)) deliver();
      await pass();
    },
    async sync() {
      void device.library.sync();
      await pass();
    },
    /** Saves the route with this mark. Gives its link, or why it is refused. */
    async save(mark, { memo = true, updating, name = `Route ${mark}` } = {}) {
      const route = markedRoute(mark, { memo });
      const request = { name, route, speedKmh: 4.8, updating };
      const result = await device.library.save(request);
      await pass();
      return result.match((saved) => linkTo(saved.route), String);
    },
    async act(action, mark, ...rest) {
      const done = await device.library[action](device.find(mark).id, ...rest);
      await pass();
      return done;
    },
    routes: () =>
      visibleRoutes(device.library.store.getState().entries, device.userId),
    find: (mark) => device.routes().find((route) => markOf(route) === mark),
    /** The list in short, like `['1 local', '2 synced']`. */
    list: () =>
      device
        .routes()
        .map((r) => `${markOf(r)} ${r.sync ? syncStateOf(r.sync) : 'local'}`)
        .sort(),
  };

  async function call(request) {
    const { network, userId: sender } = device;
    if (network === 'offline') return fail('offline');
    device.requests.push(request.method);
    const arrive = async () => {
      const reply = await server.handle(sender, request);
      return request.reply?.parse(reply);
    };
    if (network === 'down') return fail('unreachable');
    if (network === 'late') {
      device.held.push(() => arrive().catch(() => {}));
      return fail('timeout');
    }
    const reply = arrive();
    await reply.catch(() => {});
    if (network === 'lossy') return fail('timeout');
    if (network === 'slow') await new Promise((go) => device.held.push(go));
    return reply;
  }

  async function start() {
    const { records, disk, failures } = memoryRecords(items);
    const core = {
      records,
      api: {
        call: (request) => (disk.writesLeft > 0 ? call(request) : never()),
      },
      queryClient: createQueryClient(),
    };
    const cleanUps = [];
    const session = {
      store: createStore(() => signedInAs(device.userId)),
      userId: () => session.store.getState().account?.userId,
      onAccountDeleted: (cleanUp) => cleanUps.push(cleanUp),
    };
    Object.assign(device, {
      disk,
      failures,
      ...(await wireRoutes(core, session)),
      onAccountDeleted: (id) => Promise.all(cleanUps.map((run) => run(id))),
    });
    return session;
  }

  return device.restart().then(() => device);
}
