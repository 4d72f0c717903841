import template from './valhalla.json';

/**
 * The template has no height data, which Valhalla would misread, and snaps a
 * tap to a road within 200 m. Logging is off, since it prints coordinates.
 */
export function valhallaConfig(graphDir: string) {
  return { ...template, mjolnir: { ...template.mjolnir, tile_dir: graphDir } };
}
