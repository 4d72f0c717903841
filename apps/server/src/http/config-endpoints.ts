import type { ServerConfig } from '@route-distance/contract';
import type { Endpoints } from './endpoints';
import { originOf } from './origin';

export const configEndpoints: Endpoints = (api, { map, settings }) => {
  api.get('/config', async (request): Promise<ServerConfig> => ({
    map: map.describe(originOf(request, settings)),
    localMode: settings.localMode,
  }));
};
