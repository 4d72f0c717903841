import type { CoreServices } from '@/core/wiring/core-services';
import { createHeightCache } from '@/features/elevation/data/height-cache';
import { createHeightSource } from '@/features/elevation/data/height-source';

export function wireElevation({ api, records }: CoreServices) {
  return { findHeights: createHeightSource(api, createHeightCache(records)) };
}
