/** Limits that the app and the server both enforce. Text counts code points. */
export const LIMITS = {
  routePoints: 2000,
  /** Points of road geometry between a route's vertices, over all its legs. */
  roadPoints: 20_000,
  roadLegM: 4000,
  memos: 20,
  memoText: 200,
  savedRoutes: 100,
  routeName: 40,
  elevationSamples: 256,
  contactBody: { min: 10, max: 2000 },
  speedKmh: { min: 1, max: 60 },
} as const;
