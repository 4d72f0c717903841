import { afterEach, beforeEach, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { wireLibrary } from '@/boot/wire-library';
import { FailureError } from '@/core/errors/failure';
import { createQueryClient } from '@/core/http/query-client';
import { notices } from '@/core/notices/notices';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { linkTo } from '../domain/draft-link';
import { syncStateOf, visibleRoutes } from '../domain/saved-route';
import { markedRoute, markOf } from './sample-routes';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('react-native', () => ({ AppState: { addEventListener() {} } }));

beforeEach(() => {
  vi.useFakeTimers();
  notices.setState({ current: undefined });
});
afterEach(() => void vi.useRealTimers());

/** Lets everything run that is due within `ms`. */
export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

const fail = (kind) => Promise.reject(new FailureError({ kind }));
const never = () => new Promise(() => {});

/**
 * The library as the app wires it, on a disk and a network that a test rules:
 * - `up`, `offline`, and `down` (the request never arrives);
 * - `lossy`: the request arrives, and its reply is lost;
 * - `slow`: the request arrives, and its reply waits in `held`;
 * - `late`: the request times out, and waits in `held` to arrive after all.
 */
export function testDevice(server, userId?, items = new Map()) {
  let run;
  const device = {
    items,
    userId,
    network: 'up',
    held: [],
    requests: [],

    /** Ends the app wherever it is, and starts it again. */
    async restart() {
      if (run) run.ended = true;
      run = start();
      await pass();
    },
    async signInAs(next) {
      device.userId = next;
      run.session.setState({ account: next && { userId: next } });
      await pass();
    },
    async setNetwork(network) {
      const offline = network === 'offline';
      const changed = offline !== (device.network === 'offline');
      device.network = network;
      if (changed) run.connection.setState({ offline });
      await pass();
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
      visibleRoutes(device.library.shelf.getState().entries, device.userId),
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
      const reply = server.handle(sender, request);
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

  function start() {
    const { records, disk, failures } = memoryRecords(items);
    const account = device.userId && { userId: device.userId };
    const own = {
      ended: false,
      session: createStore(() => ({ account })),
      connection: createStore(() => ({ offline: false })),
    };
    const untilEnded =
      (action) =>
      (...args) =>
        own.ended ? never() : action(...args);
    const library = wireLibrary(
      {
        records: {
          ...records,
          write: untilEnded(records.write),
          remove: untilEnded(records.remove),
        },
        api: { call: untilEnded(call) },
        queryClient: createQueryClient(),
        connection: own.connection,
      },
      {
        store: own.session,
        onAccountDeleted: (cleanUp) => (device.onAccountDeleted = cleanUp),
      },
    );
    Object.assign(device, { library, disk, failures });
    return own;
  }

  return device.restart().then(() => device);
}
