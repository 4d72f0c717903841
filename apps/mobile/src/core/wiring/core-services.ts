import type { QueryClient } from '@tanstack/react-query';
import type { ServerConfigStore } from '../config/server-config';
import type { ApiClient } from '../http/api-client';
import type { Records } from '../storage/records';
import { createServiceContext } from './service-context';

/** What every feature is wired from. */
export interface CoreServices {
  records: Records;
  api: ApiClient;
  queryClient: QueryClient;
  serverConfig: ServerConfigStore;
}

/** The part of it that screens may read. */
export const [CoreProvider, useCore] =
  createServiceContext<Pick<CoreServices, 'serverConfig'>>('Core');
