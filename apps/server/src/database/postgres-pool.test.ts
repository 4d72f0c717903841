import { sql } from 'kysely';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startRelay } from '../testing/relay';
import { newRoutePath, routePut } from '../testing/samples';
import { DATABASES, scratchStorage } from '../testing/scratch';
import { startTestServer } from '../testing/test-server';
import { inAccountTransaction } from './account-transaction';

const POOL_SIZE = 10;
const atOnce = (count, job) => Promise.all(Array.from({ length: count }, job));
const save = async ({ call }) =>
  (await call('PUT', newRoutePath(), routePut())).status;

async function start() {
  const storage = await scratchStorage('PostgreSQL');
  const relay = await startRelay(storage.DATABASE_URL);
  const env = { ...storage, DATABASE_URL: relay.url };
  const server = await startTestServer({ env });
  return { ...server, storage, relay, user: await server.signIn() };
}

describe.runIf(DATABASES.includes('PostgreSQL'))('on PostgreSQL', () => {
  test('a database that is down gives 503 until it is back', async () => {
    const { relay, user } = await start();
    const statuses = async () => [
      await save(user),
      (await user.call('GET', '/routes')).status,
      (await user.call('GET', '/health')).status,
    ];
    relay.stop();
    expect(await statuses()).toEqual([503, 503, 503]);
    await relay.restart();
    expect(await statuses()).toEqual([200, 200, 200]);
  });

  test('after a failover, one failed call clears the silent connections', async () => {
    const { db, relay, user } = await start();
    await atOnce(POOL_SIZE, () => sql`select pg_sleep(0.1)`.execute(db));
    relay.silence();
    expect(await save(user)).toBe(503);
    expect(await atOnce(20, () => save(user))).toEqual(Array(20).fill(200));
  });

  test('a server that freezes in a save loses its lock', async () => {
    const { storage, user, signIn } = await start();
    const other = await signIn();
    const frozen = await startTestServer({ env: storage });
    let statuses;
    const stuck = inAccountTransaction(
      frozen.db,
      user.account.userId,
      async () => {
        const blocked = atOnce(POOL_SIZE + 2, () => save(user));
        statuses = [await save(other), await blocked.then(() => save(user))];
      },
    );
    await expect(stuck).rejects.toThrow();
    expect(statuses).toEqual([200, 200]);
  });

  test("a lock that is never freed fails only its account's saves", async () => {
    const { storage, user, signIn } = await start();
    const holder = new pg.Client(storage.DATABASE_URL);
    await holder.connect();
    onTestFinished(() => holder.end());
    await holder.query('begin; select from accounts for update');
    const other = await signIn();
    expect(await Promise.all([save(user), save(other)])).toEqual([503, 200]);
  });

  test('a connection that has turned read-only is replaced', async () => {
    const { db, call } = await start();
    await atOnce(POOL_SIZE, () =>
      sql`select set_config('default_transaction_read_only', 'on', false), pg_sleep(0.1)`.execute(
        db,
      ),
    );
    const health = async () => (await call('GET', '/health')).status;
    expect(await health()).toBe(503);
    await expect.poll(health, { timeout: 30_000 }).toBe(200);
  });
});
