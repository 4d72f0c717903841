import { sumClimbs } from './climbs';
import { measureGradients } from './gradients';
import type { Heights } from './heights';

/** The least reversal and the shortest slope that the data can tell. */
const detailOf = (postSpacingM: number) =>
  postSpacingM > 60
    ? { reversalM: 10, baseM: 200 }
    : { reversalM: 5, baseM: 100 };

/** Between the route's samples, and between the posts of the height data. */
export interface Spacing {
  stepM: number;
  postSpacingM: number;
}

export interface HeightSummary {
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
export function summariseHeights(
  heightsM: Heights,
  { stepM, postSpacingM }: Spacing,
): HeightSummary | undefined {
  const known = heightsM.filter((height) => height !== null);
  if (known.length === 0) return undefined;

  const { reversalM, baseM } = detailOf(postSpacingM);
  const gradients = measureGradients(heightsM, { stepM, baseM });
  const steepness = gradients.filter((each) => each !== null).map(Math.abs);
  return {
    ...sumClimbs(known, reversalM),
    lowestM: Math.min(...known),
    highestM: Math.max(...known),
    gradients,
    maxGradient: steepness.length > 0 ? Math.max(...steepness) : null,
  };
}
