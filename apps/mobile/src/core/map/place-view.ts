import {
  longitudeNear,
  MAX_ZOOM,
  type MapSpot,
} from '@route-distance/contract';
import {
  latitudeAt,
  mercatorY,
  worldSize,
  type ScreenPoint,
  type Size,
  type Viewport,
} from './viewport';

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}

/** The world always fills the map's height. */
export function clampZoom(zoom: number, { height }: Size): number {
  return clamp(zoom, Math.max(0, Math.log2(height / worldSize(0))), MAX_ZOOM);
}

/**
 * The view that has `spot` at the screen position `at`, or the nearest that
 * MapLibre would show: it corrects any other without saying so.
 */
export function placeView(
  { width, height }: Size,
  spot: MapSpot,
  at: ScreenPoint,
): Viewport {
  const zoom = clampZoom(spot.zoom, { width, height });
  const world = worldSize(zoom);
  const half = height / 2 / world;
  const y = mercatorY(spot.lat) + (height / 2 - at.y) / world;
  return {
    lat: latitudeAt(clamp(y, half, 1 - half)),
    lng: longitudeNear(spot.lng + ((width / 2 - at.x) / world) * 360, 0),
    zoom,
    width,
    height,
  };
}
