import Sqlite from 'better-sqlite3';

/** PostgreSQL cannot be reached, or cannot do the work for now. */
export class PostgresOutage extends Error {}

const SQLITE_OUTAGE = /^SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)/;

/** Whether the database is down, full or too slow: the query was not at fault. */
export function isDatabaseOutage(error: unknown): boolean {
  return (
    error instanceof PostgresOutage ||
    (error instanceof Sqlite.SqliteError && SQLITE_OUTAGE.test(error.code))
  );
}
