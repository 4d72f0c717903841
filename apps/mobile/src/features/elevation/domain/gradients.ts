import type { Heights } from './heights';

/**
 * In %, for the stretch from each sample to the next; null beside a gap. Each
 * is taken over about `baseM` around its stretch, but never across a gap.
 */
export function measureGradients(
  heightsM: Heights,
  { stepM, baseM }: { stepM: number; baseM: number },
): (number | null)[] {
  const steps = Math.max(1, Math.round(baseM / stepM));
  return heightsM.slice(1).map((next, i) => {
    if (heightsM[i] === null || next === null || stepM === 0) return null;
    const first = heightsM.lastIndexOf(null, i) + 1;
    const gap = heightsM.indexOf(null, i);
    const last = (gap < 0 ? heightsM.length : gap) - 1;
    const from = Math.max(
      first,
      Math.min(i - Math.floor(steps / 2), last - steps),
    );
    const to = Math.min(last, from + steps);
    return (100 * (heightsM[to]! - heightsM[from]!)) / ((to - from) * stepM);
  });
}
