import Constants from 'expo-constants';
import { newId } from '@/core/device/new-id';
import { onForeground } from '@/core/device/on-foreground';
import { onReconnect } from '@/core/http/online';
import { retryMap } from '@/core/map/map-loading';
import { openProfile } from '@/features/effort/data/stored-profile';
import { createHeightCache } from '@/features/elevation/data/height-cache';
import { createHeightSource } from '@/features/elevation/data/height-source';
import { createContactSender } from '@/features/settings/data/contact-sender';
import { createShareApi } from '@/features/sharing/data/share-api';
import { wireCore, wireSession } from './wire-core';
import { wireHome } from './wire-home';
import { wirePremium } from './wire-premium';
import { wireRoutes } from './wire-routes';

export type Services = Awaited<ReturnType<typeof startServices>>;

/** Opens what is on the device. Nothing here waits for the network. */
export async function startServices() {
  const core = await wireCore();
  const { api, records } = core;
  const [account, effort] = await Promise.all([
    wireSession(core),
    openProfile(records),
  ]);
  const { drafts, library } = await wireRoutes(core, account);
  const [home, premium] = await Promise.all([
    wireHome(core, account, drafts),
    wirePremium(core, account),
  ]);
  const contact = createContactSender({
    api,
    records,
    session: account,
    newId,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  });

  /** Does all that has had to wait for the server. */
  function catchUp() {
    void account.catchUp();
    void library.sync();
    void premium.purchases.catchUp();
  }
  catchUp();
  onForeground(catchUp);
  onReconnect(catchUp);
  onReconnect(retryMap);

  const findHeights = createHeightSource(api, createHeightCache(records));
  return {
    ...home,
    core,
    account,
    effort,
    library,
    premium,
    contact,
    sharing: createShareApi(api),
    elevation: { findHeights },
  };
}
