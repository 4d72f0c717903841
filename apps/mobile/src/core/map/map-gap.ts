import type { ServerConfig } from '@route-distance/contract';
import type { MapLoading } from './map-loading';
import {
  contains,
  toGround,
  toScreen,
  type Rect,
  type Viewport,
} from './viewport';
import { hasStreets } from './street-coverage';

export type MapGap = 'loading' | 'failed' | 'noStreets';

interface MapFacts extends Pick<MapLoading, 'styleFailed' | 'tileFailedAt'> {
  readonly map: ServerConfig['map'] | undefined;
  readonly configFailed: boolean;
}

/** Why the open area of a view shows no street map, if it shows none. */
export function findMapGap(
  { map, configFailed, styleFailed, tileFailedAt }: MapFacts,
  view: Viewport,
  area: Rect,
): MapGap | undefined {
  if (!map) return configFailed ? 'failed' : 'loading';
  if (styleFailed) return 'failed';
  const corner = { x: area.x + area.width, y: area.y + area.height };
  if (
    !hasStreets(map.streetAreas, toGround(view, area), toGround(view, corner))
  )
    return 'noStreets';
  // Elsewhere, and at another whole zoom, other tiles show.
  const isNearFailure =
    tileFailedAt &&
    Math.floor(tileFailedAt.zoom) === Math.floor(view.zoom) &&
    contains(area, toScreen(view, tileFailedAt), area.width / 2);
  return isNearFailure ? 'failed' : undefined;
}
