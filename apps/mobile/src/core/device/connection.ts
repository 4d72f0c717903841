import { onlineManager } from '@tanstack/react-query';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';

/** Feeds react-query's online manager. No answer yet counts as online. */
export function watchConnection(): void {
  onlineManager.setEventListener((setOnline) => {
    const update = ({ isConnected }: NetworkState) =>
      setOnline(isConnected !== false);
    const subscription = addNetworkStateListener(update);
    void getNetworkStateAsync().then(update);
    return () => subscription.remove();
  });
}
