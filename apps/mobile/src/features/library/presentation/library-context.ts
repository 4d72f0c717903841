import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createServiceContext } from '@/core/wiring/service-context';
import { useAccount } from '@/features/account';
import type { Library } from '../domain/library';
import { visibleRoutes, type SavedRoute } from '../domain/saved-route';

export const [LibraryProvider, useLibrary] =
  createServiceContext<Library>('Library');

/** The routes that the user may see now. */
export function useSavedRoutes(): SavedRoute[] {
  const entries = useStore(useLibrary().shelf, (shelf) => shelf.entries);
  const ownerId = useAccount()?.userId;
  return useMemo(() => visibleRoutes(entries, ownerId), [entries, ownerId]);
}
