import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import type { StyleSpecification } from 'maplibre-gl';
import { fonts } from '../theme';

/** Adds the app's own font, so that kilometre numbers need no server. */
export function withDeviceFonts(style: StyleSpecification): StyleSpecification {
  // Loading the app's fonts has put the file on the device.
  const url = Asset.fromModule(Inter_600SemiBold).localUri;
  if (!url) return style;
  const served = style['font-faces'];
  const others = served?.[fonts.strong];
  const faces = [
    { url, 'unicode-range': ['U+21-7E'] },
    ...(Array.isArray(others) ? others : []),
  ];
  return { ...style, 'font-faces': { ...served, [fonts.strong]: faces } };
}
