import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

const { TEST_DATABASE_URL } = process.env;
export const DATABASES = [
  'SQLite',
  ...(TEST_DATABASE_URL ? ['PostgreSQL'] : []),
];

/** A folder that lasts as long as the running test. */
export function scratchDir() {
  const dir = mkdtempSync(join(tmpdir(), 'route-distance-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** The settings for an empty database that lasts as long as the running test. */
export async function scratchStorage(database = 'SQLite') {
  const DATA_DIR = scratchDir();
  if (database === 'SQLite') return { DATA_DIR };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(`create database ${name}`);
  onTestFinished(async () => {
    await admin.query(`drop database ${name} with (force)`);
    await admin.end();
  });
  return { DATA_DIR, DATABASE_URL: new URL(name, TEST_DATABASE_URL).href };
}
