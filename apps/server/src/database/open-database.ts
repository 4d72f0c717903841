import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import { MIGRATIONS } from './migrations';
import { openPool } from './postgres-pool';
import type { Database, Tables } from './tables';

/** Outlasts a frozen server's lock, and still ends well within the app's 15 s. */
const STATEMENT_MS = 4000;
const MIGRATION_STATEMENT_MS = 10 * 60_000;

/** Opens a SQLite file, or `:memory:`, and brings its tables up to date. */
export async function openSqlite(file: string): Promise<Database> {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // The default for WAL can lose an acknowledged write when the power fails.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  await migrate(db);
  return db;
}

/** Connects to PostgreSQL and brings its tables up to date. */
export async function openPostgres(url: string): Promise<Database> {
  const connect = (statementMs: number) =>
    new Kysely<Tables>({
      dialect: new PostgresDialect({ pool: openPool(url, statementMs) }),
    });
  const patient = connect(MIGRATION_STATEMENT_MS);
  await migrate(patient);
  await patient.destroy();
  return connect(STATEMENT_MS);
}

/** Closes the database if it fails. */
async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  await db.destroy();
  throw error;
}
