import Constants from 'expo-constants';
import { newId } from '@/core/device/new-id';
import type { CoreServices } from '@/core/wiring/core-services';
import type { Session } from '@/features/account';
import { createSupport } from '@/features/settings/data/support-desk';

export function wireSettings({ api, records }: CoreServices, session: Session) {
  return createSupport({
    api,
    records,
    newId,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    userId: () => session.store.getState().account?.userId,
  });
}
