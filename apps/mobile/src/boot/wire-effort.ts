import type { CoreServices } from '@/core/wiring/core-services';
import { openProfile } from '@/features/effort/data/stored-profile';

export function wireEffort({ records }: CoreServices) {
  return openProfile(records);
}
