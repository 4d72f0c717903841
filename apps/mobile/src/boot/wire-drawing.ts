import { tick } from '@/core/device/haptics';
import { createCamera } from '@/core/map/camera';
import type { CoreServices } from '@/core/wiring/core-services';
import { createRoadFinder } from '@/features/drawing/data/road-api';
import type { Drafts } from '@/features/drawing/domain/drafts';
import { createDrawing } from '@/features/drawing/domain/drawing';

export async function wireDrawing(
  { api, queryClient }: CoreServices,
  drafts: Drafts,
) {
  return createDrawing({
    drafts,
    camera: createCamera(),
    findRoad: createRoadFinder(api, queryClient),
    tick,
  });
}
