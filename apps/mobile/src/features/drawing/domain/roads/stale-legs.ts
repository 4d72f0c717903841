import type {
  MeasuredOutline,
  Outline,
  Point,
  Road,
  Route,
  TravelMode,
} from '@route-distance/contract';

/** Walks and jogs take the same roads. */
export const networkOf = (mode: TravelMode) =>
  mode === 'bike' ? 'bike' : 'foot';

export type StaleLegs = ReturnType<typeof createStaleLegs>;

/**
 * Knows which legs must find their road again. It notes that on the points and
 * roads themselves, which drafts share, so it holds through edits and Undo.
 */
export function createStaleLegs() {
  /** Straight legs that stand in for a road, from each end to the other. */
  const standIns = new WeakMap<Point, Set<Point>>();
  /** Until then, an edit need not look through the straight legs. */
  let hasStandIns = false;
  /** The network that a road was found on. */
  const networks = new WeakMap<Road['via'], 'foot' | 'bike' | 'neither'>();
  /** Roads that stay although they do not suit the mode. */
  const kept = new WeakSet<Road['via']>();

  const bothWays = ({ points }: Outline, leg: number) =>
    [
      [points[leg]!, points[leg + 1]!],
      [points[leg + 1]!, points[leg]!],
    ] as const;
  const standsIn = ({ points }: Outline, leg: number) =>
    standIns.get(points[leg]!)?.has(points[leg + 1]!) ?? false;

  return {
    /** Whether a leg is a road, or is about to be. */
    isRoad: (route: MeasuredOutline, leg: number) =>
      route.segments[leg]?.kind === 'road' || standsIn(route, leg),
    /** The indices of a route's stale legs, in order. */
    list(route: Route): number[] {
      const network = networkOf(route.mode);
      const unsuited = route.roads.filter(
        ({ via }) => networks.get(via) !== network && !kept.has(via),
      );
      const straight = (hasStandIns ? route.segments : []).filter(
        ({ kind, fromIdx }) => kind === 'straight' && standsIn(route, fromIdx),
      );
      return [...unsuited, ...straight]
        .map(({ fromIdx }) => fromIdx)
        .sort((a, b) => a - b);
    },
    wantRoad(route: Outline, leg: number) {
      hasStandIns = true;
      for (const [from, to] of bothWays(route, leg))
        standIns.set(from, new Set(standIns.get(from)).add(to));
    },
    noteFound: ({ via }: Road, mode: TravelMode) =>
      void networks.set(via, networkOf(mode)),
    noteUnsuited: ({ via }: Road) => void networks.set(via, 'neither'),
    /** A road that was stored, cut or reversed suits the mode that it comes in. */
    noteNewRoads({ roads, mode }: Route) {
      for (const { via } of roads)
        if (!networks.has(via)) networks.set(via, networkOf(mode));
    },
    retry: ({ roads }: Outline) => roads.forEach(({ via }) => kept.delete(via)),
    /** Leaves these legs as they are. */
    giveUp(route: Outline, legs: readonly number[]) {
      for (const [from, to] of legs.flatMap((leg) => bothWays(route, leg)))
        standIns.get(from)?.delete(to);
      for (const { fromIdx, via } of route.roads)
        if (legs.includes(fromIdx)) kept.add(via);
    },
  };
}
