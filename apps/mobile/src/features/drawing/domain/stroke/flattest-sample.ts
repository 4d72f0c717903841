import { gap, type ScreenPoint } from '@/core/map/viewport';

/**
 * The index of the sample that the path on from `from` would miss least, never
 * the last. A sample counts by the area of the ellipse through it around its
 * neighbours. Unlike a triangle's, that is large at a dead end; unlike the
 * length added, it is small among the samples of a rest.
 */
export function findFlattestSample(
  from: ScreenPoint,
  samples: readonly ScreenPoint[],
): number {
  const areas = samples.slice(0, -1).map((sample, index) => {
    const before = samples[index - 1] ?? from;
    const after = samples[index + 1]!;
    const viaPt = gap(before, sample) + gap(sample, after);
    return viaPt ** 2 * (viaPt ** 2 - gap(before, after) ** 2);
  });
  return areas.indexOf(Math.min(...areas));
}
