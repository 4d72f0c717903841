import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { PALETTE } from './palette';

/** The family names under which the app loads Inter. */
export const FONTS = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

/** Phones draw labels from these files; there are no glyph ranges to serve. */
export function fontFaces(origin: string): Record<string, string> {
  return Object.fromEntries(
    Object.values(FONTS).map((font) => [
      font,
      `${origin}/map/fonts/${font}.ttf`,
    ]),
  );
}

/** The Latin name comes first, as Inter covers few other scripts. */
const NAME: ExpressionSpecification = [
  'coalesce',
  ['get', 'name:latin'],
  ['get', 'name'],
  '',
];

/** The part of a layer that shows each feature's name. */
export function label(
  color: string,
  layout: SymbolLayerSpecification['layout'],
) {
  return {
    type: 'symbol',
    layout: {
      'text-field': NAME,
      'text-font': [FONTS.regular],
      'text-max-width': 8,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': PALETTE.halo,
      'text-halo-width': 1.2,
    },
  } satisfies Partial<SymbolLayerSpecification>;
}
