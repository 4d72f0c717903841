import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { routeListSchema } from '@route-distance/contract';
import { sql } from 'kysely';
import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { connect } from '../testing/client';
import { routePut } from '../testing/samples';
import { DATABASES, scratchStorage } from '../testing/scratch';
import { passTime, startTestServer } from '../testing/test-server';
import postgresSample from './stored-samples/001-postgres.json';
import requests from './stored-samples/001-requests.json';
import sqliteSample from './stored-samples/001.json';

const samplePath = (name) => join(import.meta.dirname, 'stored-samples', name);

const RESTORE = {
  async SQLite({ DATA_DIR }) {
    const file = join(DATA_DIR, 'route-distance.sqlite');
    copyFileSync(samplePath('001.sqlite'), file);
    return sqliteSample;
  },
  async PostgreSQL({ DATABASE_URL }) {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    await client.query(readFileSync(samplePath('001-postgres.sql'), 'utf8'));
    await client.end();
    return postgresSample;
  },
};

describe.each(DATABASES)('what release 0.1 wrote to %s', (database) => {
  async function start() {
    const env = await scratchStorage(database);
    const sample = await RESTORE[database](env);
    passTime(Date.parse(sample.writtenAt) - Date.now());
    const { url, db } = await startTestServer({ env });
    return { ...sample, db, call: connect(url, sample.sampleToken) };
  }

  test('opens whole', async () => {
    const { call, db, replies, deletedPath } = await start();
    for (const [path, reply] of Object.entries(replies)) {
      expect((await call('GET', path)).body).toMatchObject(reply);
    }
    expect((await call('PUT', deletedPath, routePut())).status).toBe(410);
    const messages = db.selectFrom('contact_messages').selectAll();
    expect(await messages.execute()).toMatchObject([{ category: 'problem' }]);
  });

  test("takes that release's requests", async () => {
    const { call } = await start();
    for (const [method, path, body, status, code] of requests) {
      const reply = await call(method, path, body ?? undefined);
      expect([path, reply.status, reply.code]).toEqual([path, status, code]);
    }
  });

  test('opens in the app with times longer than a save may now hold', async () => {
    const { call, db } = await start();
    const end = `.${'0'.repeat(100)}Z`;
    await sql`update routes set
      updated_at = replace(updated_at, '.000Z', ${end}),
      content = replace(content, '.000Z', ${end})`.execute(db);
    const { body } = await call('GET', '/routes');
    expect(routeListSchema.parse(body).routes[0].updatedAt).toContain(end);
  });
});

test('refuses a database of a later release', async () => {
  const { db, storage } = await startTestServer();
  await sql`insert into kysely_migration values ('999-later', '2999')`.execute(
    db,
  );
  await expect(startTestServer({ env: storage })).rejects.toThrow('999-later');
});
