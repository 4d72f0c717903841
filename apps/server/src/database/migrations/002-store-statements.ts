import type { Kysely } from 'kysely';
import { runUnlessColumnExists } from './run-unless-column-exists';

const NEVER = `'1970-01-01T00:00:00.000Z'`;

/** Moves what the stores said out of `purchases`, to outlive its account. */
export const addStoreStatements = (db: Kysely<unknown>) =>
  runUnlessColumnExists(db, { table: 'purchases', column: 'receipt' }, [
    `create table store_statements (
      store text not null,
      id_hash text not null,
      kind text not null,
      ends_at text not null,
      period_from text not null,
      stated_at text not null,
      constraint store_statements_key primary key (store, id_hash, kind)
    )`,
    // Periods were not stored, so an App Store refund covers all before it.
    `insert into store_statements
      select store, id_hash, 'paid', paid_until,
        case when store = 'apple' and paid_until = ${NEVER}
          then stated_at else ${NEVER} end,
        stated_at
      from purchases`,
    'alter table purchases drop column paid_until',
    'alter table purchases drop column stated_at',
    'alter table purchases add column receipt text',
    'alter table purchases add column stale_at text',
    'alter table purchases add column settle_at text',
    'create index purchases_settle_at on purchases (settle_at)',
  ]);
