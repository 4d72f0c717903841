import { tick } from '@/core/device/haptics';
import { createCamera } from '@/core/map/camera';
import type { CoreServices } from '@/core/wiring/core-services';
import type { Session } from '@/features/account';
import { openHints } from '@/features/drawing/data/hint-storage';
import { createRoadFinder } from '@/features/drawing/data/road-api';
import type { Drafts } from '@/features/drawing/domain/drafts';
import { createDrawing } from '@/features/drawing/domain/drawing';
import { deviceLocator } from '@/features/home/data/device-locator';
import { openLastView } from '@/features/home/data/last-view';
import { createLocateCommand } from '@/features/home/domain/locate-command';
import { createOpeningView } from '@/features/home/domain/opening-view';
import { createPanelStore } from '@/features/home/domain/panel-store';

/** The map screen: its panels, its drawing tools and what centres its camera. */
export async function wireHome(
  { api, queryClient, records, serverConfig }: CoreServices,
  session: Session,
  drafts: Drafts,
) {
  const panels = createPanelStore();
  const camera = createCamera();
  const drawing = createDrawing({
    drafts,
    hints: await openHints(records),
    camera,
    findRoad: createRoadFinder(api, queryClient),
    isPremium: session.isPremium.getState,
    offerPremium: () => panels.open('upsell'),
    tick,
  });
  const openingView = createOpeningView({
    camera,
    serverConfig,
    locator: deviceLocator,
    lastView: await openLastView(records, camera),
    hasDraft: () => drafts.draft().points.length > 0,
  });
  const locate = createLocateCommand(camera, deviceLocator);
  return { panels, drawing, mapCentring: { openingView, locate } };
}
