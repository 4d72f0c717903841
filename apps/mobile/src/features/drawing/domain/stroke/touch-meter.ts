import { gap, type ScreenPoint } from '@/core/map/viewport';

/** What the samples so far say about this finger on this screen. */
export interface Touch {
  /** The standard deviation of the shake on one axis. */
  readonly shakePt: number;
  /** The usual time between samples. Single timestamps are not trusted. */
  readonly intervalMs: number;
}

const FIRST_VARIANCE = 0.4;
const MAX_VARIANCE = 2;
/** Over a longer span, a bend in the way would read as shake. */
const MAX_SPAN_PT = 16;
const MIN_INTERVAL_MS = 4;
/** A longer wait is a rest, and says nothing about the sample rate. */
const MAX_INTERVAL_MS = 50;

/** Keeps running means of shake and sample rate. Takes the newest first. */
export function createTouchMeter() {
  const meanVariance = runningMean(FIRST_VARIANCE, 4, 100);
  const meanInterval = runningMean(0, 0, 30);
  let variance = FIRST_VARIANCE;

  return (latest: readonly ScreenPoint[], waitedMs: number): Touch => {
    const seen = sidewaysVariance(latest);
    if (seen !== undefined) {
      // A corner looks like one large shake, so each sample has a limited say.
      variance = meanVariance(Math.min(seen, 9 * variance + 0.05));
    }
    const intervalMs = meanInterval(
      Math.min(MAX_INTERVAL_MS, Math.max(0, waitedMs)),
    );
    return {
      shakePt: Math.sqrt(Math.min(MAX_VARIANCE, variance)),
      intervalMs: Math.max(MIN_INTERVAL_MS, intervalMs),
    };
  };
}

/**
 * The third difference is zero on a line or a parabola, and has 20 times the
 * variance of white noise. Taken across the way, it ignores lost samples.
 */
function sidewaysVariance([a, b, c, d]: readonly ScreenPoint[]):
  number | undefined {
  if (!a || !b || !c || !d) return undefined;
  const span = gap(a, d);
  if (span === 0 || span > MAX_SPAN_PT) return undefined;
  const x = d.x - 3 * c.x + 3 * b.x - a.x;
  const y = d.y - 3 * c.y + 3 * b.y - a.y;
  return ((x * (d.y - a.y) - y * (d.x - a.x)) / span) ** 2 / 20;
}

/** Starts as if `count` values had been `mean`, and remembers `memory`. */
function runningMean(mean: number, count: number, memory: number) {
  return (value: number) => {
    count = Math.min(count + 1, memory);
    mean += (value - mean) / count;
    return mean;
  };
}
