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

/** A difference with its sign: "+598 m", "−1.20 km" or "±0 m". */
export function formatDistanceChange(metres: number): string {
  const sign = Math.abs(metres) < 0.5 ? '±' : metres > 0 ? '+' : '−';
  return sign + formatDistance(Math.abs(metres));
}
