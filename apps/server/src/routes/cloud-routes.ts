import {
  LIMITS,
  type CloudRoute,
  type RoutePut,
} from '@route-distance/contract';
import { inAccountTransaction } from '../database/account-transaction';
import type { Database, Tables } from '../database/tables';
import { SERVER_LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { now } from '../time';
import { fromContentColumns, toContentColumns } from './route-content';

/** A route's id means something only within its account. */
type RouteKey = Pick<Tables['routes'], 'account_id' | 'id'>;

const PAGE_SIZE = 10;

/**
 * An account's routes as the JSON of `routeListSchema`, a few at a time: a
 * full list can reach tens of megabytes, and is never held whole.
 */
export async function* listRoutesAsJson(db: Database, accountId: string) {
  let after = '';
  let opening = '{"routes":[';
  for (;;) {
    const rows = await db
      .selectFrom('routes')
      .selectAll()
      .where('account_id', '=', accountId)
      .where('id', '>', after)
      .orderBy('id')
      .limit(PAGE_SIZE)
      .execute();
    for (const row of rows) {
      yield opening + (after && ',') + JSON.stringify(toCloudRoute(row));
      opening = '';
      after = row.id;
    }
    if (rows.length < PAGE_SIZE) break;
  }
  yield `${opening}]}`;
}

export function saveRoute(db: Database, key: RouteKey, put: RoutePut) {
  const edit = {
    ...toContentColumns(put),
    updated_at: put.updatedAt,
    revision: put.baseRevision + 1,
    edit_id: put.editId,
  };
  return inAccountTransaction(db, key.account_id, async (trx) => {
    const stored = await findRoute(trx, key);
    if (stored?.edit_id === put.editId) return toCloudRoute(stored);
    if (stored) {
      requireRevision(stored, put.baseRevision);
      await trx
        .updateTable('routes')
        .set(edit)
        .where((eb) => eb.and(key))
        .execute();
    } else {
      await admitNewRoute(trx, key, put.baseRevision);
      await trx
        .insertInto('routes')
        .values({ ...key, ...edit })
        .execute();
    }
    return toCloudRoute({ ...key, ...edit });
  });
}

/** Remembers the id even if it is unknown: its first PUT may be on its way. */
export function deleteRoute(
  db: Database,
  key: RouteKey,
  baseRevision?: number,
) {
  return inAccountTransaction(db, key.account_id, async (trx) => {
    const stored = await findRoute(trx, key);
    if (stored && baseRevision !== undefined) {
      requireRevision(stored, baseRevision);
    }
    await trx
      .deleteFrom('routes')
      .where((eb) => eb.and(key))
      .execute();
    await trx
      .insertInto('deleted_routes')
      .values({ ...key, deleted_at: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const newest = trx
      .selectFrom('deleted_routes')
      .select('id')
      .where('account_id', '=', key.account_id)
      .orderBy('deleted_at', 'desc')
      .limit(SERVER_LIMITS.deletedIdsPerAccount);
    await trx
      .deleteFrom('deleted_routes')
      .where('account_id', '=', key.account_id)
      .where('id', 'not in', newest)
      .execute();
  });
}

function findRoute(db: Database, key: RouteKey) {
  return db
    .selectFrom('routes')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

function requireRevision({ revision }: Tables['routes'], expected: number) {
  if (revision !== expected) {
    throw new Refusal('stale', 'The route was changed elsewhere.');
  }
}

async function admitNewRoute(db: Database, key: RouteKey, revision: number) {
  const wasDeleted =
    revision > 0 ||
    (await db
      .selectFrom('deleted_routes')
      .select('id')
      .where((eb) => eb.and(key))
      .executeTakeFirst());
  if (wasDeleted) throw new Refusal('deleted', 'The route was deleted.');
  const { count } = await db
    .selectFrom('routes')
    .select(db.fn.countAll().as('count'))
    .where('account_id', '=', key.account_id)
    .executeTakeFirstOrThrow();
  // PostgreSQL's counts arrive as text.
  if (Number(count) >= LIMITS.savedRoutes) {
    throw new Refusal('route-limit', 'Delete a route to save a new one.');
  }
}

function toCloudRoute(row: Tables['routes']): CloudRoute {
  return {
    id: row.id,
    revision: row.revision,
    editId: row.edit_id,
    updatedAt: row.updated_at,
    ...fromContentColumns(row),
  };
}
