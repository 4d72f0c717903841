import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './tables';

/** Opens a SQLite file, or `:memory:`, and brings its tables up to date. */
export async function openSqlite(file: string): Promise<Database> {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // The default for WAL can lose an acknowledged write when the power fails.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return migrate(
    new Kysely<Tables>({ dialect: new SqliteDialect({ database }) }),
  );
}

/** Connects to PostgreSQL and brings its tables up to date. */
export async function openPostgres(url: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  // A lost connection fails its own query and is then replaced. Unheard, its
  // event would end the process.
  const ignore = () => {};
  pool
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  return migrate(
    new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
  );
}

async function migrate(db: Database): Promise<Database> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}
