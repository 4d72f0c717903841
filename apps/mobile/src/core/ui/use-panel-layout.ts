import { useWindowDimensions } from 'react-native';

/** How the panels over the map fit the window. */
export function usePanelLayout() {
  const { width, height } = useWindowDimensions();
  return {
    /** Panels are cards at the bottom right instead of spanning the width. */
    wide: width >= 900 || (width > height && width >= 560),
    /** Bands shrink to the least that a thumb needs. */
    compact: height < 700,
  };
}
