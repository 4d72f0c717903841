import { createPanelStore } from '@/features/home/domain/panel-store';
import { wireAccount } from './wire-account';
import { wireCore } from './wire-core';
import { wireDrawing } from './wire-drawing';
import { wireEffort } from './wire-effort';
import { wireElevation } from './wire-elevation';
import { wireLibrary } from './wire-library';
import { wireMapCentring } from './wire-map-centring';
import { wirePremium } from './wire-premium';
import { wireSettings } from './wire-settings';
import { wireSharing } from './wire-sharing';

export type Services = Awaited<ReturnType<typeof startServices>>;

/** Opens what is on the device. Nothing here waits for the network. */
export async function startServices() {
  const core = await wireCore();
  const [account, effort] = await Promise.all([
    wireAccount(core),
    wireEffort(core),
  ]);
  const panels = createPanelStore();
  const drawing = await wireDrawing(core, account, panels);
  const [library, mapCentring, premium] = await Promise.all([
    wireLibrary(core, account),
    wireMapCentring(core, drawing),
    wirePremium(core, account),
  ]);
  void account.catchUp();
  return {
    core,
    account,
    effort,
    drawing,
    library,
    mapCentring,
    panels,
    sharing: wireSharing(core),
    elevation: wireElevation(core),
    premium,
    settings: wireSettings(core, account),
  };
}
