import type { Migration } from 'kysely';
import { createTables } from './001-tables';

/**
 * Run in name order. A released migration is never changed: add another.
 * SQLite migrates outside a transaction, so a cut-off run must be repeatable.
 */
export const MIGRATIONS: Record<string, Migration> = {
  '001-tables': { up: createTables },
};
