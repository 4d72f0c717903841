import {
  longitudeNear,
  type Bounds,
  type Point,
} from '@route-distance/contract';

/**
 * Whether the street map reaches into the box between two corners, or to one
 * point. A map with no list of areas may have streets anywhere.
 */
export function hasStreets(
  areas: readonly Bounds[] | undefined,
  northWest: Point,
  southEast = northWest,
): boolean {
  const middle = (northWest.lng + southEast.lng) / 2;
  const width = southEast.lng - northWest.lng;
  const isReached = ([west, south, east, north]: Bounds) =>
    south <= northWest.lat &&
    north >= southEast.lat &&
    Math.abs(longitudeNear((west + east) / 2, middle) - middle) <=
      (width + east - west) / 2;
  return areas?.some(isReached) ?? true;
}
