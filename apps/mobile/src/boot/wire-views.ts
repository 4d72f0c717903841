import type { CoreServices } from '@/core/wiring/core-services';
import type { Drawing } from '@/features/drawing';
import { deviceLocator } from '@/features/home/data/device-locator';
import { openLastView } from '@/features/home/data/last-view';
import { createViews } from '@/features/home/domain/views';

export async function wireViews(
  { records, serverConfig }: CoreServices,
  { camera, drafts }: Drawing,
) {
  return createViews({
    camera,
    serverConfig,
    locator: deviceLocator,
    lastView: await openLastView(records, camera),
    hasDraft: () => drafts.draft().points.length > 0,
  });
}
