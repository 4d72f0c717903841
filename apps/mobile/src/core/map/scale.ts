import { EARTH_RADIUS_M, type MapSpot } from '@route-distance/contract';
import { worldSize } from './viewport';

export function metresPerPoint({
  lat,
  zoom,
}: Pick<MapSpot, 'lat' | 'zoom'>): number {
  return (
    (2 * Math.PI * EARTH_RADIUS_M * Math.cos((lat * Math.PI) / 180)) /
    worldSize(zoom)
  );
}

/** The largest of 1, 2, 5, 10, 20, … that is at most `limit`. */
export function roundStepBelow(limit: number): number {
  const decade = 10 ** Math.floor(Math.log10(limit));
  return decade * ([5, 2].find((step) => step * decade <= limit) ?? 1);
}
