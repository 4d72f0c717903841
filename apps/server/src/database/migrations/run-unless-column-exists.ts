import { sql, type Kysely } from 'kysely';

/**
 * Makes steps that cannot be repeated safe on SQLite, which migrates outside a
 * transaction: they run all or none, and not if the column they add is there.
 */
export async function runUnlessColumnExists(
  db: Kysely<unknown>,
  { table, column }: { table: string; column: string },
  statements: string[],
): Promise<void> {
  async function run(trx: Kysely<unknown>) {
    for (const statement of statements) await sql.raw(statement).execute(trx);
  }
  if (db.isTransaction) return run(db);
  const { rows } =
    await sql`select 1 from pragma_table_info(${table}) where name = ${column}`.execute(
      db,
    );
  if (rows.length === 0) await db.transaction().execute(run);
}
