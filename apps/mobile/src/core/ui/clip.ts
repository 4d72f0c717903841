import { Platform, type ViewStyle } from 'react-native';

/** A browser scrolls a `hidden` box when a field in it takes focus. */
export const CLIP = {
  overflow: Platform.OS === 'web' ? 'clip' : 'hidden',
} as ViewStyle;
