import {
  isInBounds,
  type Bounds,
  type MapSpot,
} from '@route-distance/contract';

/** Streets and their names are legible from here on. */
export const STREET_ZOOM = 14;

/** A town opens on its streets; a country, whose middle may be empty, whole. */
export function firstView(
  bounds: Bounds,
  [lng = NaN, lat = NaN]: number[] = [],
): MapSpot {
  const [west, south, east, north] = bounds;
  const span = east - west;
  const zoom = span < 0.5 ? STREET_ZOOM : Math.floor(Math.log2(360 / span));
  return isInBounds({ lat, lng }, bounds)
    ? { lat, lng, zoom }
    : { lat: (south + north) / 2, lng: (west + east) / 2, zoom };
}
