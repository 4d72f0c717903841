import type { StyleSpecification } from 'maplibre-gl';

/** A browser has the page's typeface, and its own fonts for other scripts. */
export function withDeviceFonts(style: StyleSpecification): StyleSpecification {
  const { glyphs, 'font-faces': faces, ...rest } = style;
  return rest;
}
