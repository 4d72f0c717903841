import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connect } from './testing/client';
import { namedRoute, newRoutePath, routePut } from './testing/samples';
import { DATABASES, scratchDir, scratchStorage } from './testing/scratch';
import { spawnServer } from './testing/server-process';
import { emptyRegion } from './testing/test-server';

describe.each(DATABASES)('on %s', (database) => {
  test('kill -9 during a stream of saves loses no acknowledged one', async () => {
    const storage = await scratchStorage(database);
    const env = { ...storage, REGION_DIR: emptyRegion() };
    const first = await spawnServer(env);
    onTestFinished(() => first.stop());
    const { call, token } = await first.signIn();
    const content = namedRoute({ points: 2000 });
    const acknowledged = [];
    async function keepSaving() {
      for (;;) {
        const reply = await call('PUT', newRoutePath(), routePut(content));
        acknowledged.push(reply.body);
        if (acknowledged.length === 40) void first.stop('SIGKILL');
      }
    }
    await Promise.allSettled(Array.from({ length: 8 }, keepSaving));

    const second = await spawnServer(env);
    onTestFinished(() => second.stop());
    const { body } = await connect(second.url, token)('GET', '/routes');
    expect(acknowledged.length).toBeGreaterThanOrEqual(40);
    expect(body.routes).toEqual(expect.arrayContaining(acknowledged));
  });

  test('prints the database in use, and ends cleanly at SIGTERM', async () => {
    const storage = await scratchStorage(database);
    const server = await spawnServer({ ...storage, REGION_DIR: emptyRegion() });
    expect(await server.stop()).toBe(0);
    const { DATABASE_URL, DATA_DIR } = storage;
    const place = DATABASE_URL
      ? DATABASE_URL.replace(/.*@(.*)\/(.*)/, '$2 on $1')
      : join(DATA_DIR, 'route-distance.sqlite');
    expect(server.lines).toContain(`Database: ${database}, ${place}`);
  });
});

test('goes on serving when its log cannot be written', async () => {
  const env = { DATA_DIR: scratchDir(), REGION_DIR: emptyRegion() };
  const server = await spawnServer(env);
  onTestFinished(() => server.stop());
  server.closeLog();
  for (const email of [
    'kim@example.com',
    'lee@example.com',
    'max@example.com',
  ]) {
    expect((await server.call('POST', '/auth/code', { email })).status).toBe(
      204,
    );
  }
  expect(await server.stop()).toBe(0);
});

test.each([
  ['.env', 'DATABASE_URL="postgres://127.0.0.1/app\n', 'DATABASE_URL'],
  ['.env', 'DATABSE_URL=postgres://127.0.0.1/app\n', 'DATABSE_URL'],
  ['.env', 'HOST=127.0.0.1\r\nMAP_CENTER=north\r\n', 'MAP_CENTER'],
  ['notes.txt', '', 'REGION_DIR'],
  ['basemap.mbtiles', 'not a database', 'basemap.mbtiles'],
  ['region.osm.pbf', 'not an extract', 'region.osm.pbf'],
  ['dem/N01E001.hgt', 'short', 'N01E001.hgt'],
])('a bad %s stops the start with a line', async (file, content, named) => {
  const dir = scratchDir();
  mkdirSync(dirname(join(dir, file)), { recursive: true });
  writeFileSync(join(dir, file), content);
  const outcome = await spawnServer({ DATA_DIR: dir, REGION_DIR: dir }).then(
    (server) => server.stop(),
    (error) => error,
  );
  expect(outcome.code).toBe(1);
  expect(outcome.message.replace(/^Building .*\n/, '').split('\n')).toEqual([
    expect.stringMatching(`^Cannot start.*${named}`),
  ]);
});
