import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const isOffline = () => !onlineManager.isOnline();

export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOffline);
}

/** For work that is no query: a failed query runs again by itself. */
export function onReconnect(listener: () => void): void {
  onlineManager.subscribe((online) => online && listener());
}
