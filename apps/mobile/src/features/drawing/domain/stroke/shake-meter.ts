import { gap, type ScreenPoint } from '@/core/map/viewport';

/** What is assumed of a new stroke, as if this many samples had shown it. */
const PRIOR = { variance: 0.2, samples: 4 };
const MEMORY_SAMPLES = 100;
const MAX_VARIANCE = 2;
/** Over a longer span, a bend in the way would read as shake. */
const MAX_SPAN_PT = 16;

/**
 * Takes each sample of a stroke, and gives how much this finger shakes on this
 * screen: a standard deviation on one axis, in pt.
 */
export function createShakeMeter(): (sample: ScreenPoint) => number {
  const latest: ScreenPoint[] = [];
  let { variance, samples } = PRIOR;

  return (sample) => {
    if (latest.push(sample) > 4) latest.shift();
    const seen = sidewaysVariance(latest);
    if (seen !== undefined) {
      samples = Math.min(samples + 1, MEMORY_SAMPLES);
      // A corner looks like one large shake, so each sample has a limited say.
      variance += (Math.min(seen, 9 * variance + 0.05) - variance) / samples;
    }
    return Math.sqrt(Math.min(MAX_VARIANCE, variance));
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
