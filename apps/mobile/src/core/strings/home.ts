export const home = {
  menu: 'Menu',
  elevation: 'Elevation',
  save: 'Save',
  share: 'Share',
  summaryHint: 'Opens speed and mode',
  lastView: 'The last map view',
  locate: 'Go to my location',
  locating: 'Finding your location',
  mapGap: {
    noStreets: 'No street map here',
    goToStreets: 'Go to the map',
    loading: 'Loading the map…',
    failed: 'The map did not load',
    retry: 'Reload',
    offline: 'Offline, with no stored map here',
  },
  location: {
    denied: {
      title: 'Location is off',
      body: 'Allow location for this app in your settings, or move the map by hand.',
    },
    unavailable: {
      title: 'Location not found',
      body: 'Try again under open sky.',
    },
  },
};
