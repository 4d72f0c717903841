import type { ScreenPoint } from '@/core/map/viewport';
import { gap, toward, within } from './plane';
import { T } from './tune';

/** The mean of the samples along a few points of the finger's way. */
export interface Bead extends ScreenPoint {
  readonly weightMs: number;
  readonly step: number;
}

export function createBeadStringer(first: ScreenPoint) {
  let guide = first;
  let openedAt = first;
  let mean = first;
  let count = 1;
  let last: Bead | undefined;

  function open(intervalMs: number): Bead | undefined {
    const step = last ? gap(last, mean) : 0;
    if (last && step < T.minGap) return undefined;
    const weightMs = Math.min(T.maxW, count * intervalMs);
    return { x: mean.x, y: mean.y, weightMs, step };
  }

  function push(sample: ScreenPoint, intervalMs: number): Bead | undefined {
    const eased = toward(guide, sample, intervalMs / (intervalMs + T.tau));
    guide = within(eased, sample, T.rope);
    if (gap(openedAt, guide) < T.bead && gap(mean, sample) < T.spread) {
      count += 1;
      mean = toward(mean, sample, 1 / count);
      return undefined;
    }
    const closed = open(intervalMs);
    last = closed ?? last;
    openedAt = guide;
    mean = sample;
    count = 1;
    return closed;
  }

  return { push, open };
}
