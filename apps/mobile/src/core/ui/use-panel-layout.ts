import { useWindowDimensions } from 'react-native';
import { space } from '../theme';

/** How the panels over the map fit the window. */
export function usePanelLayout() {
  const { width, height } = useWindowDimensions();
  const compact = height < 700;
  return {
    /** Panels are cards at the bottom right instead of spanning the width. */
    wide: width >= 900 || (width > height && width >= 560),
    /** Bands shrink to the least that a thumb needs. */
    compact,
    gutter: compact ? space.small : space.gutter,
  };
}
