import type { RoadRequest, TravelMode } from '@route-distance/contract';

/** Two readings of a pair of taps. Radii are in metres. */
export const READINGS = {
  /** The nearest ways, joined by the route that the engine finds easiest. */
  usual: {
    snap: { radius: 10, search_filter: { exclude_ferry: true } },
    onFoot: {},
  },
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

function costingFor(mode: TravelMode | undefined, onFoot = {}) {
  return {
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
  };
}

export function routeQuery(
  { from, to, mode }: RoadRequest,
  { snap, onFoot }: Reading,
) {
  return {
    ...costingFor(mode, onFoot),
    locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng, ...snap })),
    directions_type: 'none',
  };
}

/** Asks which edges a found shape runs on: a route does not mark its bridges. */
export function edgesQuery(shape: string, mode: TravelMode | undefined) {
  return {
    ...costingFor(mode),
    encoded_polyline: shape,
    shape_match: 'walk_or_snap',
    trace_options: { search_radius: 2, gps_accuracy: 1 },
    filters: {
      action: 'include',
      attributes: [
        'shape',
        'edge.bridge',
        'edge.tunnel',
        'edge.end_shape_index',
      ],
    },
  };
}

/** Turns the engine's errors with these codes into no answer. */
export const ignoreCodes = (codes: number[]) => (error: { code: number }) => {
  if (!codes.includes(error.code)) throw error;
  return undefined;
};
