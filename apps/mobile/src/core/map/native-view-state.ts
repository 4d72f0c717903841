import { longitudeNear, type MapSpot } from '@route-distance/contract';
import { latitudeAt, mercatorY, worldSize } from './viewport';

/** What MapLibre React Native reports of its camera. */
export interface NativeViewState {
  center: readonly [lng: number, lat: number];
  zoom: number;
  bounds: readonly [west: number, south: number, east: number, north: number];
}

/** The middle of the view. `center` is not: iOS shifts it by the safe area. */
export function middleOfView({
  center,
  zoom,
  bounds,
}: NativeViewState): MapSpot {
  const [west, south, east, north] = bounds;
  // Bounds that wrap at 180° put their mean half a world away.
  const offset = longitudeNear(west + east - 2 * center[0], 0) / 2;
  return {
    lat: latitudeAt((mercatorY(north) + mercatorY(south)) / 2),
    lng: center[0] + offset,
    zoom,
  };
}

/** The `center` that puts `middle` in the middle, given the shift in `seen`. */
export function centerToRequest(
  middle: MapSpot,
  seen: NativeViewState,
): [lng: number, lat: number] {
  const seenMiddle = middleOfView(seen);
  const scale = worldSize(seen.zoom) / worldSize(middle.zoom);
  const down = mercatorY(seen.center[1]) - mercatorY(seenMiddle.lat);
  return [
    middle.lng + (seen.center[0] - seenMiddle.lng) * scale,
    latitudeAt(mercatorY(middle.lat) + down * scale),
  ];
}
