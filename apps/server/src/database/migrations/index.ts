import type { Migration } from 'kysely';
import { createTables } from './001-tables';
import { addStoreStatements } from './002-store-statements';
import { updateMail } from './003-mail';
import { createHealthProbes } from './004-health-probes';
import { createDeletedAccounts } from './005-deleted-accounts';

/**
 * Run in name order. A released migration is never changed: add another.
 * SQLite migrates outside a transaction, so a cut-off run must be repeatable.
 */
export const MIGRATIONS: Record<string, Migration> = {
  '001-tables': { up: createTables },
  '002-store-statements': { up: addStoreStatements },
  '003-mail': { up: updateMail },
  '004-health-probes': { up: createHealthProbes },
  '005-deleted-accounts': { up: createDeletedAccounts },
};
