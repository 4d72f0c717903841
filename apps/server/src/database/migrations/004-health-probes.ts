import type { Kysely } from 'kysely';

export async function createHealthProbes({ schema }: Kysely<unknown>) {
  await schema
    .createTable('health_probes')
    .ifNotExists()
    .addColumn('filler', 'text', (column) => column.notNull())
    .execute();
}
