import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { FONTS } from '../fonts';
import { PALETTE } from './palette';

/** The local name, as on the street's own sign. Some tiles have only Latin. */
export const NAME: ExpressionSpecification = [
  'coalesce',
  ['get', 'name'],
  ['get', 'name:latin'],
  '',
];

export const HAS_NAME: ExpressionSpecification = ['!=', NAME, ''];

/** The part of a layer that shows each feature's name. */
export function label(
  color: string | ExpressionSpecification,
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
