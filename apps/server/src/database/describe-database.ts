import pg from 'pg';
import type { Settings } from '../settings/settings';

/** Names the database in use, without its password. */
export function describeDatabase({ databaseUrl, sqliteFile }: Settings) {
  if (!databaseUrl) return `SQLite, ${sqliteFile}`;
  const { database, host, port } = new pg.Client(databaseUrl);
  return `PostgreSQL, ${database} on ${host}:${port}`;
}
