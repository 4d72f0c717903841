import {
  summariseHeights,
  type HeightSummary,
  type Spacing,
} from './height-summary';
import type { Ground, Heights } from './heights';
import type { Samples } from './samples';
import { straightenSpans } from './span-heights';

/** The heights of a route itself, which leaves the ground at its spans. */
export interface RouteHeights {
  samples: Samples;
  heightsM: Heights;
  spacing: Spacing;
  summary: HeightSummary;
}

/** Undefined if no height is known. */
export function measureHeights(
  samples: Samples,
  ground: Ground,
): RouteHeights | undefined {
  const heightsM = straightenSpans(ground.heightsM, samples);
  const spacing = { stepM: samples.stepM, postSpacingM: ground.postSpacingM };
  const summary = summariseHeights(heightsM, spacing);
  return summary && { samples, heightsM, spacing, summary };
}
