/** A place on the earth, in degrees. */
export interface Point {
  readonly lat: number;
  readonly lng: number;
}

export const EARTH_RADIUS_M = 6_371_008;
const RADIANS = Math.PI / 180;

/** The haversine distance between two points. */
export function distanceM(a: Point, b: Point): number {
  const sinLat = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const sinLng = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const haversine =
    sinLat * sinLat +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * sinLng * sinLng;
  // Rounding can lift antipodes just over 1, where asin has no value.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function pathLengthM(path: readonly Point[]): number {
  let total = 0;
  for (let i = 1; i < path.length; i++) {
    total += distanceM(path[i - 1]!, path[i]!);
  }
  return total;
}

/** The same meridian as `lng`, written within 180° of `near`. */
export function longitudeNear(lng: number, near: number): number {
  return Math.abs(lng - near) <= 180
    ? lng
    : lng - 360 * Math.round((lng - near) / 360);
}

/**
 * A point as it is stored: six decimals, longitude within ±180°. Every point
 * passes here as it enters a route, so that storing changes no distance.
 */
export function roundPoint({ lat, lng }: Point): Point {
  // Adding zero turns -0 into 0.
  return {
    lat: Math.round(lat * 1e6) / 1e6 + 0,
    lng: Math.round(longitudeNear(lng, 0) * 1e6) / 1e6 + 0,
  };
}

export function isSamePoint(a: Point, b: Point): boolean {
  return a.lat === b.lat && a.lng === b.lng;
}

/** The point at `fraction` (0 to 1) of the great circle from `a` to `b`. */
export function pointBetween(a: Point, b: Point, fraction: number): Point {
  const latA = a.lat * RADIANS;
  const latB = b.lat * RADIANS;
  const span = (b.lng - a.lng) * RADIANS;
  // Going by bearing, unlike blending the ends, stays defined for antipodes.
  const bearing = Math.atan2(
    Math.sin(span) * Math.cos(latB),
    Math.cos(latA) * Math.sin(latB) -
      Math.sin(latA) * Math.cos(latB) * Math.cos(span),
  );
  const angle = (distanceM(a, b) / EARTH_RADIUS_M) * fraction;
  const north = Math.sin(angle) * Math.cos(bearing);
  const x = Math.cos(latA) * Math.cos(angle) - Math.sin(latA) * north;
  const y = Math.sin(angle) * Math.sin(bearing);
  const z = Math.sin(latA) * Math.cos(angle) + Math.cos(latA) * north;
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
    lng: longitudeNear(a.lng + Math.atan2(y, x) / RADIANS, 0),
  };
}

/**
 * The points that lie the given distances along a path of two points or more.
 * Distances must ascend; one past the end gives the end.
 */
export function pointsAlong(
  path: readonly Point[],
  distancesM: readonly number[],
): Point[] {
  let next = 1;
  let passedM = 0;
  let legM = distanceM(path[0]!, path[1]!);
  return distancesM.map((wantedM) => {
    while (passedM + legM < wantedM && next < path.length - 1) {
      passedM += legM;
      next += 1;
      legM = distanceM(path[next - 1]!, path[next]!);
    }
    return wantedM >= passedM + legM
      ? path[next]!
      : pointBetween(path[next - 1]!, path[next]!, (wantedM - passedM) / legM);
  });
}
