import type { Samples } from './samples';

/** Metres above sea level at each sample; null where there is no data. */
export type Heights = readonly (number | null)[];

/** The ground under a route's samples. */
export interface Ground {
  heightsM: Heights;
  postSpacingM: number;
}

/** Rejects with a `FailureError`, unless the route's heights are cached. */
export type FindHeights = (samples: Samples) => Promise<Ground>;
