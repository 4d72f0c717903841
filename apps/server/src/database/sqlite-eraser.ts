import { sql } from 'kysely';
import type { Log } from '../backend';
import { SERVER_LIMITS } from '../limits';
import type { Database } from './tables';

/**
 * `secure_delete` zeroes a deleted row, but its copies stay in the write-ahead
 * log, and now and then in a page that it once moved out of. This rewrites the
 * file, and gives the function to call after a deletion: it empties the log at
 * once, and has the file rewritten again later. Neither ever rejects.
 */
export async function startSqliteEraser(
  db: Database,
  dataDir: string,
  log: Log,
): Promise<() => Promise<void>> {
  let timer: NodeJS.Timeout | undefined;

  // A rewrite holds up every call, so one serves all deletions since the last.
  function rewriteLater() {
    timer ??= setTimeout(rewrite, SERVER_LIMITS.rewriteDelayMs).unref();
  }

  function retryLater({ message }: Error) {
    log(`Deleted data will be erased from the database later: ${message}`);
    rewriteLater();
  }

  async function rewrite() {
    timer = undefined;
    await sql`vacuum`.execute(db).catch(retryLater);
    await emptyLog(db).catch(retryLater);
  }

  // Where a rewrite keeps its working copy.
  await sql`pragma temp_store_directory = ${sql.lit(dataDir)}`.execute(db);
  await rewrite();
  return () => emptyLog(db).then(rewriteLater, retryLater);
}

function emptyLog(db: Database): Promise<void> {
  return db.connection().execute(async (connection) => {
    const pragma = async (text: string) =>
      (
        await sql
          .raw<Record<string, number>>(`pragma ${text}`)
          .execute(connection)
      ).rows[0]!;
    // Waiting for a backup to finish would stop the whole process.
    const { timeout } = await pragma('busy_timeout');
    await pragma('busy_timeout = 0');
    const { busy } = await pragma('wal_checkpoint(truncate)').finally(() =>
      pragma(`busy_timeout = ${timeout}`),
    );
    if (busy) throw new Error('another program is reading it');
  });
}
