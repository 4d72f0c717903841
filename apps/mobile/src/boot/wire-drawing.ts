import { tick } from '@/core/device/haptics';
import { createCamera } from '@/core/map/camera';
import type { CoreServices } from '@/core/wiring/core-services';
import { openDrafts } from '@/features/drawing/data/draft-storage';
import { createRoadFinder } from '@/features/drawing/data/road-api';
import { createDrawing } from '@/features/drawing/domain/drawing';

export async function wireDrawing({ records, api, queryClient }: CoreServices) {
  return createDrawing({
    drafts: await openDrafts(records),
    camera: createCamera(),
    findRoad: createRoadFinder(api, queryClient),
    tick,
  });
}
