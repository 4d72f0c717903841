/** The distance that `formatDistance` shows: whole metres, then tens. */
export function shownDistanceM(distanceM: number): number {
  const metres = Math.round(distanceM);
  return metres < 1000 ? metres : Math.round(metres / 10) * 10;
}

/** "999 m" below a kilometre, "1.00 km" from there on. */
export function formatDistance(distanceM: number): string {
  const shown = shownDistanceM(distanceM);
  return shown < 1000 ? `${shown} m` : `${(shown / 1000).toFixed(2)} km`;
}
