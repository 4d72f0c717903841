import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { PostgresOutage } from './outage';

/** PostgreSQL then ends a frozen server's transaction, and frees its locks. */
const IDLE_TRANSACTION_MS = 3000;
/** For a new connection, or for one of the pool's to come free. */
const CONNECT_MS = 5000;
/** After a failover the spare connections are silent too, so none is kept long. */
const SPARE_MS = 4000;
/** A database that has not reported its own timeout by then is out of reach. */
const SILENCE_MS = 1000;

/** Lost, read-only, timed out, deadlocked, out of room or shutting down. */
const OUTAGE_STATE = /^(08|25006|25P03|40|53|55P03|57|58)/;

/** Connections on which every wait ends, in a `PostgresOutage` if need be. */
export function openPool(url: string, statementMs: number): PostgresPool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_MS,
    idleTimeoutMillis: SPARE_MS,
    query_timeout: statementMs + SILENCE_MS,
    // Not as startup parameters, which PgBouncer refuses.
    onConnect: (client) =>
      client.query(
        `set statement_timeout = ${statementMs};
         set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_MS}`,
      ),
  });
  // A lost connection fails its own query and is then replaced. Unheard, its
  // event would end the process.
  const ignore = () => {};
  pool
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  return {
    connect: () =>
      pool.connect().then(discardAfterOutage, (cause) => {
        throw toOutage(cause);
      }),
    end: () => pool.end(),
  };
}

/** `pg` would hand a silent connection to the next call, and wait again. */
function discardAfterOutage(client: pg.PoolClient): PostgresPoolClient {
  let outage: PostgresOutage | undefined;
  async function query(text: string, values: unknown[]) {
    if (outage) throw outage;
    return client.query(text, values).catch((error) => {
      const isQueryAtFault =
        error instanceof pg.DatabaseError && !OUTAGE_STATE.test(error.code!);
      if (!isQueryAtFault) outage = toOutage(error);
      throw outage ?? error;
    });
  }
  return {
    query: query as unknown as PostgresPoolClient['query'],
    release: () => client.release(outage),
  };
}

function toOutage(cause: NodeJS.ErrnoException): PostgresOutage {
  return new PostgresOutage(cause.message || cause.code, { cause });
}
