export function watchOtherWindows(onStored: (key: string) => void): void {
  addEventListener('storage', ({ key }) => key !== null && onStored(key));
  // A page that comes back from the back-forward cache was told of nothing.
  addEventListener('pageshow', reloadIfCached);
}

function reloadIfCached({ persisted }: PageTransitionEvent) {
  if (persisted) location.reload();
}
