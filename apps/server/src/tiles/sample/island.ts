import {
  EARTH_RADIUS_M,
  roundPoint,
  type Point,
} from '@route-distance/contract';

/** Metres east and north of the island's middle, on its unbent plan. */
export type Spot = readonly [east: number, north: number];

/** Open Atlantic, far from any real land, inside one height tile. */
export const MIDDLE: Point = { lat: 30.5, lng: -40.5 };
const DEGREE_M = (EARTH_RADIUS_M * Math.PI) / 180;
const EAST_DEGREE_M = DEGREE_M * Math.cos((MIDDLE.lat * Math.PI) / 180);

export const SUMMIT: Spot = [1250, 650];

/** Bends the plan a little, so that the town does not look ruled. */
export function placeOf([east, north]: Spot): Point {
  return roundPoint({
    lat: MIDDLE.lat + (north + 45 * Math.sin(east / 520)) / DEGREE_M,
    lng: MIDDLE.lng + (east + 40 * Math.sin(north / 430)) / EAST_DEGREE_M,
  });
}

/** The coast at a bearing, or with `share` under 1 a ring inside it. */
export function coastAt(angle: number, share = 1): Spot {
  const reach =
    share *
    (1 +
      0.07 * Math.sin(3 * angle + 0.6) +
      0.04 * Math.sin(5 * angle + 2) +
      0.012 * Math.sin(13 * angle));
  return [2500 * reach * Math.cos(angle), 1650 * reach * Math.sin(angle)];
}

export const steps = (count: number) =>
  Array.from({ length: count }, (_, i) => i);

export const ring = (count: number, at: (angle: number) => Spot): Spot[] =>
  [...steps(count), 0].map((i) => at((2 * Math.PI * i) / count));

/** The river runs from north to south through the town. */
export const riverAt = (north: number): Spot => [
  45 * Math.sin(north / 170),
  north,
];

/** Where the height data has holes, as real data has, with their radii. */
const VOIDS = {
  small: { middle: [1010, 890], radiusM: 130 },
  wide: { middle: [-2700, 2200], radiusM: 1000 },
} as const;
const GORGE: Spot = [-1400, 160];

/**
 * A plain that rises from the shore, with a hill in the east and an upland cut
 * by a gorge in the west. Null in a void.
 */
export function heightAt({ lat, lng }: Point): number | null {
  const east = (lng - MIDDLE.lng) * EAST_DEGREE_M;
  const north = (lat - MIDDLE.lat) * DEGREE_M;
  const from = (spot: Spot) => Math.hypot(east - spot[0], north - spot[1]);
  const bell = (offM: number, widthM: number) =>
    Math.exp(-((offM / widthM) ** 2));
  if (
    Object.values(VOIDS).some(({ middle, radiusM }) => from(middle) < radiusM)
  ) {
    return null;
  }
  const inland =
    1 -
    Math.hypot(east, north) /
      Math.hypot(...coastAt(Math.atan2(north / 1650, east / 2500)));
  const hill = 170 * bell(from(SUMMIT), 480);
  const upland = 50 * bell(from(GORGE), 380) * (1 - bell(east - GORGE[0], 100));
  return inland <= 0
    ? 0
    : Math.round(24 * inland + (hill + upland) * Math.min(1, 6 * inland));
}

/** Places for tests. The banks face each other, joined only by the ferry. */
export const LANDMARKS = {
  westBank: placeOf([-120, -240]),
  eastBank: placeOf([120, -240]),
  bridges: [placeOf([0, 120]), placeOf([0, -600])],
  summit: placeOf(SUMMIT),
  smallVoid: placeOf(VOIDS.small.middle),
  wideVoid: placeOf(VOIDS.wide.middle),
};
