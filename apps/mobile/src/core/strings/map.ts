export const map = {
  label: 'Map',
  credits: 'Credits',
  builtOn:
    'Maps are drawn by MapLibre, and roads are found by Valhalla. The typeface is Inter and the icons are Lucide. Route Distance is open source under the MIT licence.',
  scale: (length: string) => `Scale: ${length}`,
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  gap: {
    noStreets: 'No street map here',
    goToStreets: 'Go to the map',
    loading: 'Loading the map…',
    failed: 'The map did not load',
    retry: 'Reload',
    offline: 'Offline, with no stored map here',
  },
};
