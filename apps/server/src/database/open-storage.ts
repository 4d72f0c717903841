import type { Backend, Log } from '../backend';
import { prefixErrors } from '../prefix-errors';
import type { Settings } from '../settings/settings';
import { openPostgres, openSqlite } from './open-database';
import { startSqliteEraser } from './sqlite-eraser';

/** Opens the database that the settings name. An error names the setting. */
export async function openStorage(
  { databaseUrl, dataDir, sqliteFile }: Settings,
  log: Log,
): Promise<Pick<Backend, 'db' | 'databaseDir' | 'eraseDeleted'>> {
  if (databaseUrl) {
    return {
      db: await prefixErrors('DATABASE_URL', () => openPostgres(databaseUrl)),
    };
  }
  return prefixErrors(`DATA_DIR: ${sqliteFile}`, async () => {
    const db = await openSqlite(sqliteFile);
    const eraseDeleted = await startSqliteEraser(db, dataDir, log);
    return { db, databaseDir: dataDir, eraseDeleted };
  });
}
