import { statfsSync } from 'node:fs';
import { isDatabaseOutage } from '../database/outage';
import { SERVER_LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { randomToken } from '../secrets';
import type { Endpoints } from './endpoints';

/** Healthy means that a route could be saved now. */
export const healthEndpoints: Endpoints = (api, { db, databaseDir }) => {
  let isInDoubt = false;
  api.addHook('onError', async (_request, _reply, error) => {
    isInDoubt ||= isDatabaseOutage(error);
  });

  api.get('/health', async () => {
    if (databaseDir) requireFreeSpace(databaseDir);
    if (isInDoubt) {
      // As large as any save, since a small write can fit where one failed.
      const filler = randomToken(SERVER_LIMITS.routeBodyBytes);
      await db.insertInto('health_probes').values({ filler }).execute();
      isInDoubt = false;
    }
    // With no row this writes nothing, but a read-only database refuses it.
    await db.deleteFrom('health_probes').where('filler', '!=', '').execute();
    return { ok: true };
  });
};

function requireFreeSpace(dir: string): void {
  const { bavail, bsize } = statfsSync(dir);
  if (bavail * bsize < SERVER_LIMITS.leastFreeBytes) {
    throw new Refusal('unavailable', "The database's disk is full.");
  }
}
