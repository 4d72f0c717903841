import { tick } from '@/core/device/haptics';
import { createCamera } from '@/core/map/camera';
import type { CoreServices } from '@/core/wiring/core-services';
import type { Session } from '@/features/account';
import { premiumLeftMs } from '@/features/account/domain/premium-time';
import { openHints } from '@/features/drawing/data/hint-storage';
import { createRoadFinder } from '@/features/drawing/data/road-api';
import { createDrawing } from '@/features/drawing/domain/drawing';
import type { PanelStore } from '@/features/home/domain/panel-store';
import { wireDrafts } from './wire-drafts';

export async function wireDrawing(
  core: CoreServices,
  session: Session,
  panels: PanelStore,
) {
  return createDrawing({
    drafts: await wireDrafts(core, session),
    hints: await openHints(core.records),
    camera: createCamera(),
    findRoad: createRoadFinder(core.api, core.queryClient),
    isPremium: () =>
      premiumLeftMs(session.store.getState().account, Date.now()) > 0,
    offerPremium: () => panels.open('upsell'),
    tick,
  });
}
