import { roundPoint } from '@route-distance/contract';
import type { Touch } from '@/core/map/touch';
import { toGround, toScreen } from '@/core/map/viewport';
import { dropHandle, previewMove } from '../handle-edits';
import type { Handle } from '../marks/handle-grid';
import type { Workbench } from '../workbench';
import type { Motion } from './motion';

/** Drags a handle, which keeps its offset from the finger that took it. */
export function startDrag(
  bench: Workbench,
  handle: Handle,
  from: Touch,
): Motion {
  const view = bench.camera.viewport();
  const origin = toScreen(view, handle.point);
  const groundAt = ({ x, y }: Touch) =>
    roundPoint(
      toGround(view, { x: origin.x + x - from.x, y: origin.y + y - from.y }),
    );
  return {
    move: (touch) =>
      bench.live.show(
        previewMove(bench.drafts.draft(), handle, groundAt(touch), view),
      ),
    finish(touch) {
      bench.live.release();
      dropHandle(bench, handle, groundAt(touch));
    },
    interrupt: bench.live.clear,
  };
}
