import { gap } from '@/core/map/viewport';
import { toward } from './plane';
import type { StrokeSample } from './stroke-sample';

const TREMOR_HZ = [5, 6, 7, 8, 9, 10, 11, 12];
/** A new stroke counts as having been steady for `first`. */
const MEMORY_MS = { first: 150, most: 500 };
/** A still finger sends no samples. The one after a pause must not outweigh the rest. */
const MAX_WEIGHT_MS = 50;
/** Slower changes of velocity are the way's own. */
const COURSE_LAG_MS = 40;
/** No jolt counts for more than this, so that corners cannot add up to a beat. */
const FULL_JOLT_PT_MS = 0.04;
/** Jolts at random times keep a beat this well. A pure tremor keeps 0.6. */
const BEAT = { chance: 0.235, shakePt: 10, maxShakePt: 1.8 };

/**
 * Takes each sample of a stroke, and gives the shake, in pt, to allow for a
 * tremor. By shape alone, a tremor is a row of small bends, but it keeps a beat.
 */
export function createTremorMeter(): (sample: StrokeSample) => number {
  /** A running Fourier transform of the jolts. */
  const tones = TREMOR_HZ.map((hz) => ({ hz, xc: 0, xs: 0, yc: 0, ys: 0 }));
  let course = { x: 0, y: 0 };
  let memoryMs = MEMORY_MS.first;
  let last: StrokeSample | undefined;

  return (sample) => {
    const from = last ?? sample;
    const ms = Math.max(1, sample.timeMs - from.timeMs);
    const velocity = {
      x: (sample.x - from.x) / ms,
      y: (sample.y - from.y) / ms,
    };
    const scale = Math.max(FULL_JOLT_PT_MS, gap(course, velocity));
    const joltX = (velocity.x - course.x) / scale;
    const joltY = (velocity.y - course.y) / scale;
    last = sample;
    course = toward(course, velocity, ms / (ms + COURSE_LAG_MS));

    const weightMs = Math.min(ms, MAX_WEIGHT_MS);
    memoryMs = Math.min(MEMORY_MS.most, memoryMs + weightMs);
    const share = weightMs / (weightMs + memoryMs);
    let beat = BEAT.chance;
    for (const tone of tones) {
      const phase = (2 * Math.PI * tone.hz * sample.timeMs) / 1000;
      const cos = Math.cos(phase);
      const sin = Math.sin(phase);
      tone.xc += share * (joltX * cos - tone.xc);
      tone.xs += share * (joltX * sin - tone.xs);
      tone.yc += share * (joltY * cos - tone.yc);
      tone.ys += share * (joltY * sin - tone.ys);
      beat = Math.max(beat, Math.hypot(tone.xc, tone.xs, tone.yc, tone.ys));
    }
    return Math.min(BEAT.maxShakePt, BEAT.shakePt * (beat - BEAT.chance));
  };
}
