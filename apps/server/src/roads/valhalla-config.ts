import type { RoadRequest } from '@route-distance/contract';
import template from './valhalla.json';

/**
 * The template has no height data, which Valhalla would misread, and snaps a
 * tap to a road within 200 m. Logging is off, since it prints coordinates.
 */
export function valhallaConfig(graphDir: string) {
  return { ...template, mjolnir: { ...template.mjolnir, tile_dir: graphDir } };
}

export function valhallaQuery({ from, to, mode }: RoadRequest) {
  const costing = mode === 'bike' ? 'bicycle' : 'pedestrian';
  return {
    locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng })),
    costing,
    costing_options: { [costing]: { use_ferry: 0 } },
    directions_type: 'none',
  };
}
