import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('accounts.id').onDelete('cascade');

export async function createTables({ schema }: Kysely<unknown>): Promise<void> {
  const table = (name: string) => schema.createTable(name).ifNotExists();
  const index = (name: string, column: string) =>
    schema
      .createIndex(`${name}_${column}`)
      .ifNotExists()
      .on(name)
      .column(column);

  const steps = [
    table('accounts')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('changed_at', 'text', required),
    table('sign_in_codes')
      .addColumn('email_hash', 'text', key)
      .addColumn('code_hash', 'text', required)
      .addColumn('expires_at', 'text', required)
      .addColumn('tries', 'integer', required)
      .addColumn('sent', 'integer', required)
      .addColumn('window_ends_at', 'text', required),
    table('sessions')
      .addColumn('token_hash', 'text', key)
      .addColumn('account_id', 'text', owner)
      .addColumn('expires_at', 'text', required),
    table('routes')
      .addColumn('account_id', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('distance_m', 'double precision', required)
      .addColumn('updated_at', 'text', required)
      .addColumn('revision', 'integer', required)
      .addColumn('edit_id', 'text', required)
      .addColumn('content', 'text', required)
      .addPrimaryKeyConstraint('routes_key', ['account_id', 'id']),
    table('deleted_routes')
      .addColumn('account_id', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('deleted_at', 'text', required)
      .addPrimaryKeyConstraint('deleted_routes_key', ['account_id', 'id']),
    table('shares')
      .addColumn('token_hash', 'text', key)
      .addColumn('account_id', 'text', owner)
      .addColumn('distance_m', 'double precision', required)
      .addColumn('created_at', 'text', required)
      .addColumn('content', 'text', required),
    table('purchases')
      .addColumn('store', 'text', required)
      .addColumn('id_hash', 'text', required)
      .addColumn('account_id', 'text', owner)
      .addColumn('paid_until', 'text', required)
      .addColumn('stated_at', 'text', required)
      .addPrimaryKeyConstraint('purchases_key', ['store', 'id_hash']),
    table('contact_messages')
      .addColumn('id', 'text', key)
      .addColumn('account_id', 'text', (column) =>
        column.references('accounts.id').onDelete('set null'),
      )
      .addColumn('category', 'text', required)
      .addColumn('body', 'text', required)
      .addColumn('app_version', 'text', required)
      .addColumn('sent_at', 'text', required)
      .addColumn('mail_due_at', 'text'),
    index('sign_in_codes', 'expires_at'),
    index('sessions', 'account_id'),
    index('shares', 'account_id'),
    index('purchases', 'account_id'),
    index('contact_messages', 'account_id'),
    index('contact_messages', 'mail_due_at'),
  ];
  for (const step of steps) await step.execute();
}
