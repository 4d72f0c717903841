import type { MapSpot } from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';

export interface MapLoading {
  /** Counts the loads that have been asked for. */
  readonly attempt: number;
  readonly styleFailed?: boolean;
  /** Where the map was when a tile last failed. Phones do not report it. */
  readonly tileFailedAt?: MapSpot;
}

/** How the loading of the map's style and tiles has gone. */
export const mapLoading = createStore<MapLoading>(() => ({ attempt: 0 }));

/** Loads the map again, if any of it has failed. */
export function retryMap() {
  const { attempt, styleFailed, tileFailedAt } = mapLoading.getState();
  if (styleFailed || tileFailedAt)
    mapLoading.setState({ attempt: attempt + 1 }, true);
}
