import { gap, type ScreenPoint } from '@/core/map/viewport';
import { toward, within } from './plane';
import type { Touch } from './touch-meter';

/** The mean of the samples along a few points of the finger's way. */
export interface Bead extends ScreenPoint {
  /** How long the finger was here, which is how far the bead is trusted. */
  readonly weightMs: number;
  /** The distance from the bead before. */
  readonly stepPt: number;
  /** Its first samples. */
  readonly samples: readonly ScreenPoint[];
}

const BEAD_PT = 3;
const MIN_STEP_PT = 1.2;
const MAX_WEIGHT_MS = 40;
const MAX_SAMPLES = 24;
/** About one swing of a hand's tremor. */
const GUIDE_LAG_MS = 96;

/**
 * Gathers samples into beads. A slow guide follows the finger on a leash, and
 * a bead closes when the guide has moved on or the finger has clearly left.
 * Shake does neither, so a rest of any length is one bead.
 */
export function createBeadStringer(first: ScreenPoint) {
  let guide = first;
  let openedAt = first;
  let mean = first;
  let count = 1;
  let samples = [first];
  let last: Bead | undefined;

  /** The bead being gathered, unless it lies on the one before. */
  function open({ intervalMs }: Touch): Bead | undefined {
    const stepPt = last ? gap(last, mean) : 0;
    if (last && stepPt < MIN_STEP_PT) return undefined;
    const weightMs = Math.min(MAX_WEIGHT_MS, count * intervalMs);
    return { x: mean.x, y: mean.y, weightMs, stepPt, samples };
  }

  /** Returns the bead that this sample closes, if any. */
  function push(sample: ScreenPoint, touch: Touch): Bead | undefined {
    const spreadPt = 2.5 * (1 + touch.shakePt);
    const ease = touch.intervalMs / (touch.intervalMs + GUIDE_LAG_MS);
    guide = within(toward(guide, sample, ease), sample, spreadPt + BEAD_PT);
    if (gap(openedAt, guide) < BEAD_PT && gap(mean, sample) < spreadPt) {
      count += 1;
      mean = toward(mean, sample, 1 / count);
      if (count <= MAX_SAMPLES) samples.push(sample);
      return undefined;
    }
    const closed = open(touch);
    last = closed ?? last;
    openedAt = guide;
    mean = sample;
    count = 1;
    samples = [sample];
    return closed;
  }

  return { push, open };
}
