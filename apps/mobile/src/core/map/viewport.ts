import {
  longitudeNear,
  type MapSpot,
  type Point,
} from '@route-distance/contract';

/** A position in points, from the top left of the map. */
export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends ScreenPoint, Size {}

/** What the map shows: the spot at its centre, and its size. North is up. */
export interface Viewport extends MapSpot, Size {}

/** Web Mercator ends here. */
const MAX_LATITUDE = 85.051129;
const RADIANS = Math.PI / 180;

export function worldSize(zoom: number): number {
  return 512 * 2 ** zoom;
}

/** From 0 at the world's top edge to 1 at its bottom edge. */
export function mercatorY(lat: number): number {
  const held = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return 0.5 - Math.log(Math.tan((45 + held / 2) * RADIANS)) / (2 * Math.PI);
}

export function latitudeAt(y: number): number {
  const held = Math.max(0, Math.min(1, y));
  return (2 * Math.atan(Math.exp((0.5 - held) * 2 * Math.PI))) / RADIANS - 90;
}

/** Projects onto the copy of the world that is nearest to `nearLng`. */
export function toScreen(
  view: Viewport,
  point: Point,
  nearLng = view.lng,
): ScreenPoint {
  const world = worldSize(view.zoom);
  const east = longitudeNear(point.lng, nearLng) - view.lng;
  return {
    x: view.width / 2 + (east / 360) * world,
    y: view.height / 2 + (mercatorY(point.lat) - mercatorY(view.lat)) * world,
  };
}

/** The ground under a screen position. Its longitude may pass ±180°. */
export function toGround(view: Viewport, { x, y }: ScreenPoint): Point {
  const world = worldSize(view.zoom);
  return {
    lat: latitudeAt(mercatorY(view.lat) + (y - view.height / 2) / world),
    lng: view.lng + ((x - view.width / 2) / world) * 360,
  };
}

export function gap(a: ScreenPoint, b: ScreenPoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function middleOf({ x, y, width, height }: Rect): ScreenPoint {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Whether a position is within `marginPt` of a rectangle. */
export function contains(rect: Rect, at: ScreenPoint, marginPt = 0): boolean {
  const { x, y } = middleOf(rect);
  return (
    Math.abs(at.x - x) <= rect.width / 2 + marginPt &&
    Math.abs(at.y - y) <= rect.height / 2 + marginPt
  );
}
