import { encodeRoute } from '@route-distance/contract';

/** An encoded 3,000 m walk along the equator. */
export const THREE_KM = encodeRoute({
  points: [0, 0.02698].map((lng) => ({ lat: 0, lng })),
  roads: [],
  memos: [],
  mode: 'walk',
});
