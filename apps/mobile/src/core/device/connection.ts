import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type Connection = StoreApi<{ offline: boolean }>;

/** Follows the device's connection. No answer yet counts as online. */
export function watchConnection(): Connection {
  const connection = createStore(() => ({ offline: false }));
  const update = ({ isConnected }: NetworkState) => {
    const offline = isConnected === false;
    if (offline !== connection.getState().offline)
      connection.setState({ offline });
  };
  addNetworkStateListener(update);
  void getNetworkStateAsync().then(update);
  return connection;
}
