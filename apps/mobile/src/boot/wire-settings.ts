import Constants from 'expo-constants';
import type { CoreServices } from '@/core/wiring/core-services';
import { createSupport } from '@/features/settings/data/support-desk';

export function wireSettings({ api, records }: CoreServices) {
  const appVersion = Constants.expoConfig?.version ?? 'unknown';
  return createSupport(api, records, appVersion);
}
