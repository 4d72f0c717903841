import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createServiceContext } from '@/core/wiring/service-context';
import { useAccount, useViewerId } from '@/features/account';
import type { Library } from '../domain/library';
import {
  countUnsent,
  visibleRoutes,
  type SavedRoute,
} from '../domain/saved-route';

export const [LibraryProvider, useLibrary] =
  createServiceContext<Library>('Library');

/** The routes that the user may see now. */
export function useSavedRoutes(): SavedRoute[] {
  const entries = useStore(useLibrary().store, (state) => state.entries);
  const ownerId = useAccount()?.userId;
  return useMemo(() => visibleRoutes(entries, ownerId), [entries, ownerId]);
}

/** How many of the account's routes have a change waiting on this device. */
export function useUnsentCount(): number {
  const ownerId = useViewerId();
  return useStore(useLibrary().store, ({ entries }) =>
    ownerId ? countUnsent(entries, ownerId) : 0,
  );
}
