export const home = {
  menu: 'Menu',
  elevation: 'Elevation',
  save: 'Save',
  share: 'Share',
  summaryHint: 'Opens speed and mode',
  lastView: 'The last map view',
  locate: 'Go to my location',
  locating: 'Finding your location',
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
