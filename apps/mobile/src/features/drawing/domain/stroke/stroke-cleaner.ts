import { gap, type ScreenPoint } from '@/core/map/viewport';
import { findFirstBend } from './bends';
import { findFlattestSample } from './flattest-sample';
import { createShakeMeter } from './shake-meter';
import type { StrokeSample } from './stroke-sample';
import { createTremorMeter } from './tremor-meter';

/** A finger that shakes more than this must make larger bends. */
const STEADY_SHAKE_PT = 0.25;
/** A finger whose last legs got it no further is trembling on one spot. */
const TREMBLING = { legs: 3, headwayPt: 8, coarseness: 3 };
const MAX_CANDIDATES = 16;

/**
 * Keeps the samples at which a stroke bends, in bounded work for each sample.
 * At any moment the stroke is the vertices so far and then the finger, so
 * lift-off changes nothing.
 */
export function createStrokeCleaner(): {
  /** Gives the vertices that this sample settles. They are never revised. */
  push(sample: StrokeSample): ScreenPoint[];
} {
  const measureShake = createShakeMeter();
  const measureTremor = createTremorMeter();
  /** The last few vertices, the newest first. */
  const vertices: ScreenPoint[] = [];
  /** The samples since the newest vertex that may yet become one. */
  const candidates: ScreenPoint[] = [];

  function findNextVertex(finger: ScreenPoint, shakePt: number): number {
    const newest = vertices[0];
    if (!newest) return candidates.length - 1;
    const older = vertices[TREMBLING.legs];
    const isTrembling = older && gap(older, newest) < TREMBLING.headwayPt;
    const coarseness = Math.max(
      isTrembling ? TREMBLING.coarseness : 1,
      shakePt / STEADY_SHAKE_PT,
    );
    return findFirstBend(newest, candidates, finger, coarseness);
  }

  function push(finger: StrokeSample): ScreenPoint[] {
    const shakePt = Math.max(measureShake(finger), measureTremor(finger));
    const settled: ScreenPoint[] = [];
    for (let i; (i = findNextVertex(finger, shakePt)) >= 0;) {
      const vertex = candidates.splice(0, i + 1).pop()!;
      settled.push(vertex);
      if (vertices.unshift(vertex) > TREMBLING.legs + 1) vertices.pop();
    }
    if (candidates.push(finger) > MAX_CANDIDATES) {
      candidates.splice(findFlattestSample(vertices[0]!, candidates), 1);
    }
    return settled;
  }

  return { push };
}
