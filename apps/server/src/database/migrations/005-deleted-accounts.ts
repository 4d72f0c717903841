import type { Kysely } from 'kysely';

export async function createDeletedAccounts({ schema }: Kysely<unknown>) {
  await schema
    .createTable('deleted_accounts')
    .ifNotExists()
    .addColumn('id_hash', 'text', (column) => column.notNull().primaryKey())
    .execute();
}
