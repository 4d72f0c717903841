import type { RoadRequest } from '@route-distance/contract';

/** Readings of a pair of taps. Radii are in metres. */
export const READINGS = {
  /** The nearest ways, or others that save much, joined by the easiest route. */
  usual: {
    snap: { radius: 10, search_filter: { exclude_ferry: true } },
    onFoot: {},
  },
  nearest: { snap: { search_filter: { exclude_ferry: true } }, onFoot: {} },
  /** Any ways above ground that are under the finger, and the shortest walk. */
  direct: {
    snap: {
      radius: 8,
      rank_candidates: false,
      search_filter: { exclude_ferry: true, exclude_tunnel: true },
    },
    // The shortest ride would take stairs.
    onFoot: { shortest: true },
  },
};
export type Reading = (typeof READINGS)[keyof typeof READINGS];

export function routeQuery(
  { from, to, mode }: RoadRequest,
  { snap, onFoot }: Reading,
) {
  return {
    locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng, ...snap })),
    costing: mode === 'bike' ? 'bicycle' : 'pedestrian',
    costing_options: {
      bicycle: { exclude_ferries: true },
      // Difficulty 3 is the last grade of trail before alpine routes.
      pedestrian: {
        exclude_ferries: true,
        max_hiking_difficulty: 3,
        ...onFoot,
      },
    },
    directions_type: 'none',
  };
}
