import {
  serverConfigSchema,
  type ServerConfig,
} from '@route-distance/contract';
import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../http/api-client';
import type { Records } from '../storage/records';
import { strings } from '../strings';

interface ServerConfigState {
  /** The server's latest answer. Undefined until it has answered once. */
  readonly config?: ServerConfig;
  /** Whether the latest finished try failed. */
  readonly failed: boolean;
  /** Asks the server again now. */
  renew(): void;
}

export type ServerConfigStore = StoreApi<ServerConfigState>;

const KEY = 'server-config';
const format = {
  version: 1,
  schema: serverConfigSchema,
  what: strings.common.mapSettings,
};
const RETRY_MS = 10_000;

/** Opens the stored answer, so the map works offline, and renews it. */
export async function openServerConfig(services: {
  records: Records;
  api: ApiClient;
  queryClient: QueryClient;
}): Promise<ServerConfigStore> {
  const { records, api, queryClient } = services;
  const stored = await records.read(KEY, format);
  const observer = new QueryObserver(queryClient, {
    queryKey: [KEY],
    queryFn: () =>
      api.call({ method: 'GET', path: '/config', reply: serverConfigSchema }),
    // An unchanged answer keeps its identity, so the map is not restyled.
    initialData: stored,
    refetchOnReconnect: 'always',
    refetchInterval: ({ state }) => (state.data ? false : RETRY_MS),
  });
  const store = createStore<ServerConfigState>((set) => ({
    config: stored,
    failed: false,
    renew() {
      set({ failed: false });
      void observer.refetch();
    },
  }));
  observer.subscribe(({ data: config, isFetching, isError: failed }) => {
    if (!isFetching && failed !== store.getState().failed)
      store.setState({ failed });
    if (!config || config === store.getState().config) return;
    store.setState({ config });
    void records.write(KEY, format, config);
  });
  return store;
}
