import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

/** The family names under which the app loads Inter. */
export const FONTS = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

const face = (from: string, file: string, ...ranges: string[]) => ({
  module: `@expo-google-fonts/${from}/${file.split('_')[1]}/${file}.ttf`,
  file: `${file}.ttf`,
  ranges,
});

/** The scripts of South and South-East Asia, whose letters join and reorder. */
const SHAPED_FACES = [
  face('google-sans', 'GoogleSans_400Regular', 'U+900-EFF', 'U+1780-17FF'),
  face('noto-sans-myanmar', 'NotoSansMyanmar_400Regular', 'U+1000-109F'),
];

/** Leaves out the space, so that lines still break. */
const STRONG_LATIN = face('inter', FONTS.strong, 'U+21-24F', 'U+1E00-1EFF');

export const FONT_FACES = [STRONG_LATIN, ...SHAPED_FACES];

/**
 * Where phones get their letters; browsers use their own. A phone shapes the
 * text of a font face, but neither wraps it nor turns it right to left, so all
 * other scripts come as glyph ranges. It draws Chinese, Japanese and Korean
 * itself, provided that no face claims them.
 */
export function phoneFonts(
  origin: string,
): Pick<StyleSpecification, 'glyphs' | 'font-faces'> {
  const served = ({ file, ranges }: typeof STRONG_LATIN) => ({
    url: `${origin}/map/fonts/${file}`,
    'unicode-range': ranges,
  });
  return {
    glyphs: `${origin}/map/glyphs/{fontstack}/{range}.pbf`,
    'font-faces': {
      [FONTS.regular]: SHAPED_FACES.map(served),
      [FONTS.strong]: FONT_FACES.map(served),
    },
  };
}
