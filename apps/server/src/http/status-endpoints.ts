import type { ServerConfig } from '@route-distance/contract';
import { sql } from 'kysely';
import { Refusal } from '../refusal';
import type { Endpoints } from './endpoints';
import { originOf } from './origin';

export const statusEndpoints: Endpoints = (api, { db, map, settings }) => {
  api.get('/health', async () => {
    await sql`select 1`.execute(db).catch((cause) => {
      throw new Refusal('unavailable', 'The database is down.', { cause });
    });
    return { ok: true };
  });

  api.get('/config', async (request): Promise<ServerConfig> => ({
    map: map.describe(originOf(request, settings)),
    localMode: settings.localMode,
  }));
};
