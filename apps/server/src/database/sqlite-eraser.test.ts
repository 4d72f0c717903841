import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SERVER_LIMITS } from '../limits';
import { digest } from '../secrets';
import {
  contactMessage,
  namedRoute,
  newRoutePath,
  routePut,
} from '../testing/samples';
import { scratchDir } from '../testing/scratch';
import { startTestServer } from '../testing/test-server';

const FILE = 'route-distance.sqlite';

function readableIn(dir, texts) {
  const files = readdirSync(dir)
    .filter((name) => name.startsWith(FILE))
    .map((name) => readFileSync(join(dir, name)));
  return texts.filter((text) => files.some((file) => file.includes(text)));
}

async function startWithAccount() {
  const server = await startTestServer();
  const { call, email, account } = await server.signInPremium();
  const content = namedRoute({ points: 2000, text: 'Key under the mat' });
  const path = newRoutePath();
  await call('PUT', path, routePut({ name: 'An earlier name' }));
  await call('PUT', path, routePut({ ...content, baseRevision: 1 }));
  await call('POST', '/share', content);
  await call('POST', '/contact', contactMessage());
  await call('POST', '/auth/code', { email });
  const secrets = [
    email,
    digest(email),
    account.userId,
    'An earlier name',
    'Key under the mat',
    content.route.line.slice(0, 40),
  ];
  const readable = () => readableIn(server.storage.DATA_DIR, secrets);
  expect(readable()).toEqual(secrets);
  return { ...server, call, readable };
}

test('a deleted account is gone from the files when the call returns', async () => {
  const { call, readable } = await startWithAccount();
  expect((await call('DELETE', '/me')).status).toBe(204);
  expect(readable()).toEqual([]);
});

test.each([
  [
    'a copy that SQLite did not zero',
    async ({ db }) => void (await sql`pragma secure_delete = off`.execute(db)),
  ],
  [
    'what a backup was reading',
    ({ storage }) =>
      new Sqlite(join(storage.DATA_DIR, FILE)).exec(
        'begin; select * from accounts',
      ),
  ],
])('%s is erased within the hour', async (_, hinder) => {
  const { call, readable, ...server } = await startWithAccount();
  const reader = await hinder(server);
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout'],
    shouldAdvanceTime: true,
  });
  onTestFinished(() => void vi.useRealTimers());
  expect((await call('DELETE', '/me')).status).toBe(204);
  reader?.close();
  expect(readable()).not.toEqual([]);
  await vi.advanceTimersByTimeAsync(SERVER_LIMITS.rewriteDelayMs);
  await expect.poll(readable).toEqual([]);
});

test('a start erases an account that release 0.1 deleted', async () => {
  const DATA_DIR = scratchDir();
  copyFileSync(
    join(import.meta.dirname, 'stored-samples/001-deleted-account.sqlite'),
    join(DATA_DIR, FILE),
  );
  const secrets = ['gone@example.com', 'Key under the mat', 'wjalrA_e{cM'];
  expect(readableIn(DATA_DIR, secrets)).toEqual(secrets);
  await startTestServer({ env: { DATA_DIR } });
  expect(readableIn(DATA_DIR, secrets)).toEqual([]);
});
