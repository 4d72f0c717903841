import type { CoreServices } from '@/core/wiring/core-services';
import type { Drawing } from '@/features/drawing';
import { deviceLocator } from '@/features/home/data/device-locator';
import { openLastView } from '@/features/home/data/last-view';
import { createLocateCommand } from '@/features/home/domain/locate-command';
import { createOpeningView } from '@/features/home/domain/opening-view';

export async function wireMapCentring(
  { records, serverConfig }: CoreServices,
  { camera, drafts }: Drawing,
) {
  const openingView = createOpeningView({
    camera,
    serverConfig,
    locator: deviceLocator,
    lastView: await openLastView(records, camera),
    hasDraft: () => drafts.draft().points.length > 0,
  });
  return { openingView, locate: createLocateCommand(camera, deviceLocator) };
}
