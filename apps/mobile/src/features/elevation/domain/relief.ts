import type { Heights } from './heights';

/** A smaller change of direction is noise. The margin is for rounding. */
const REVERSAL_M = 2 - 1e-9;

export interface Relief {
  ascentM: number;
  descentM: number;
  lowestM: number;
  highestM: number;
  /** In %, from each sample to the next; null beside a gap. */
  gradients: (number | null)[];
  /** The steepest of them, up or down; null if there is none. */
  maxGradient: number | null;
}

/** Undefined if no height is known. Climbs are counted across gaps. */
export function measureRelief(
  heightsM: Heights,
  stepM: number,
): Relief | undefined {
  const known = heightsM.filter((height) => height !== null);
  if (known.length === 0) return undefined;

  const turns = findTurns(known);
  let ascentM = 0;
  let descentM = 0;
  for (let i = 1; i < turns.length; i++) {
    const change = turns[i]! - turns[i - 1]!;
    if (change > 0) ascentM += change;
    else descentM -= change;
  }

  const gradients = heightsM.slice(1).map((to, i) => {
    const from = heightsM[i] ?? null;
    if (from === null || to === null || stepM === 0) return null;
    return ((to - from) / stepM) * 100;
  });
  const steepness = gradients.filter((each) => each !== null).map(Math.abs);
  return {
    ascentM,
    descentM,
    lowestM: Math.min(...known),
    highestM: Math.max(...known),
    gradients,
    maxGradient: steepness.length > 0 ? Math.max(...steepness) : null,
  };
}

/** The heights of the start, of each real summit and hollow, and of the end. */
function findTurns(heights: number[]): number[] {
  const turns = [heights[0]!];
  let heading: 'up' | 'down' | undefined;
  let low = heights[0]!;
  let high = low;
  for (const height of heights) {
    low = Math.min(low, height);
    high = Math.max(high, height);
    if (heading !== 'up' && height - low >= REVERSAL_M) {
      if (heading) turns.push(low);
      heading = 'up';
      high = height;
    } else if (heading !== 'down' && high - height >= REVERSAL_M) {
      if (heading) turns.push(high);
      heading = 'down';
      low = height;
    }
  }
  return [...turns, heights.at(-1)!];
}
