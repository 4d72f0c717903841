export const common = {
  appName: 'Route Distance',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  loading: 'Loading',
  retry: 'Retry',
  noValue: '—',
  mapSettings: 'The map settings',
  travelModes: { walk: 'Walk', jog: 'Jog', bike: 'Bike' },
  crash: {
    title: 'Something went wrong',
    body: 'Your drafts and saved routes are safe on this device.',
    action: 'Try again',
  },
  notFound: {
    title: 'Page not found',
    body: 'There is nothing at this address.',
    action: 'Open the map',
  },
};
