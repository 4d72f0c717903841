import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { connect } from '../testing/client';
import { routePut } from '../testing/samples';
import { scratchDir } from '../testing/scratch';
import { passTime, startTestServer } from '../testing/test-server';
import sample from './stored-samples/001.json';

test('opens the database that release 0.1 wrote', async () => {
  const DATA_DIR = scratchDir();
  copyFileSync(
    join(import.meta.dirname, 'stored-samples/001.sqlite'),
    join(DATA_DIR, 'route-distance.sqlite'),
  );
  passTime(Date.parse(sample.writtenAt) - Date.now());
  const { url, db } = await startTestServer({ env: { DATA_DIR } });
  const call = connect(url, sample.sampleToken);

  for (const [path, reply] of Object.entries(sample.replies)) {
    expect((await call('GET', path)).body).toMatchObject(reply);
  }
  expect((await call('PUT', sample.deletedPath, routePut())).status).toBe(410);
  const messages = await db
    .selectFrom('contact_messages')
    .selectAll()
    .execute();
  expect(messages).toMatchObject([{ category: 'problem' }]);
});

test('refuses a database of a later release', async () => {
  const { db, storage } = await startTestServer();
  await sql`insert into kysely_migration values ('999-later', '2999')`.execute(
    db,
  );
  await expect(startTestServer({ env: storage })).rejects.toThrow('999-later');
});
