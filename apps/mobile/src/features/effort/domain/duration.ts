import { shownDistanceM } from '@/core/format/distance';

/**
 * The travel time as h:mm, to the nearest minute. It starts from the distance
 * as shown, so that equal readings give equal times.
 */
export function formatTravelTime(distanceM: number, speedKmh: number): string {
  // One division of whole numbers is exact at half a minute.
  const hundredths = Math.round(speedKmh * 100);
  const minutes = Math.round((shownDistanceM(distanceM) * 6) / hundredths);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
