/** Sums the climbs and drops. A reversal under `reversalM` is noise. */
export function sumClimbs(heightsM: number[], reversalM: number) {
  const turns = findTurns(heightsM, reversalM);
  let ascentM = 0;
  let descentM = 0;
  for (let i = 1; i < turns.length; i++) {
    const change = turns[i]! - turns[i - 1]!;
    if (change > 0) ascentM += change;
    else descentM -= change;
  }
  return { ascentM, descentM };
}

/** The heights of the start, of each real summit and hollow, and of the end. */
function findTurns(heights: number[], reversalM: number): number[] {
  // The margin is for rounding.
  const leastM = reversalM - 1e-9;
  const turns = [heights[0]!];
  let heading: 'up' | 'down' | undefined;
  let low = heights[0]!;
  let high = low;
  for (const height of heights) {
    low = Math.min(low, height);
    high = Math.max(high, height);
    if (heading !== 'up' && height - low >= leastM) {
      if (heading) turns.push(low);
      heading = 'up';
      high = height;
    } else if (heading !== 'down' && high - height >= leastM) {
      if (heading) turns.push(high);
      heading = 'down';
      low = height;
    }
  }
  return [...turns, heights.at(-1)!];
}
