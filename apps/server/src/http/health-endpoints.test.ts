import { statfsSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { namedRoute, newRoutePath, routePut } from '../testing/samples';
import { startTestServer } from '../testing/test-server';

vi.mock('node:fs', { spy: true });

test('is 503 while the disk is full', async () => {
  const { call } = await startTestServer();
  vi.mocked(statfsSync).mockReturnValueOnce({ bavail: 3, bsize: 4096 });
  expect((await call('GET', '/health')).status).toBe(503);
  expect((await call('GET', '/health')).status).toBe(200);
});

test('is 503 from a save that found no room until there is room', async () => {
  const { db, signIn } = await startTestServer();
  const { call } = await signIn();
  const save = () =>
    call('PUT', newRoutePath(), routePut(namedRoute({ points: 2000 })));
  await sql`pragma max_page_count = 1`.execute(db);
  expect((await save()).code).toBe('unavailable');
  expect((await call('GET', '/routes')).status).toBe(200);
  expect((await call('GET', '/health')).status).toBe(503);
  expect((await call('GET', '/health')).status).toBe(503);

  await sql`pragma max_page_count = 100000`.execute(db);
  expect((await call('GET', '/health')).status).toBe(200);
  expect((await save()).status).toBe(200);
  expect(await db.selectFrom('health_probes').selectAll().execute()).toEqual(
    [],
  );
});
