import {
  longitudeNear,
  type MapSpot,
  type Point,
} from '@route-distance/contract';
import { latitudeAt, mercatorY, worldSize, type Size } from './viewport';

/** Keeps the route clear of the chips along the edges. */
const MARGIN_PT = 64;
const CLOSEST_ZOOM = 17;

/** The spot that shows all of a path, of one point or more, within `area`. */
export function spotToFit(
  path: readonly Point[],
  area: Size,
  closestZoom = CLOSEST_ZOOM,
): MapSpot {
  let lng = path[0]!.lng;
  let [west, east, south, north] = [lng, lng, 90, -90];
  for (const point of path) {
    lng = longitudeNear(point.lng, lng);
    west = Math.min(west, lng);
    east = Math.max(east, lng);
    south = Math.min(south, point.lat);
    north = Math.max(north, point.lat);
  }
  const [top, bottom] = [mercatorY(north), mercatorY(south)];
  // Before its first layout the area is empty, and 0 / 0 is no zoom.
  const room = (length: number) =>
    Math.max(length - 2 * MARGIN_PT, length / 2, 1);
  const world = Math.min(
    room(area.width) / ((east - west) / 360),
    room(area.height) / (bottom - top),
  );
  return {
    lat: latitudeAt((top + bottom) / 2),
    lng: longitudeNear((west + east) / 2, 0),
    zoom: Math.max(0, Math.min(closestZoom, Math.log2(world / worldSize(0)))),
  };
}
