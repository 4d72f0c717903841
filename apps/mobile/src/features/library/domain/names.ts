import { countCodePoints, LIMITS } from '@route-distance/contract';
import { strings } from '@/core/strings';
import type { SavedRoute } from './saved-route';

/** Like "6 Jan 2027, 07:24", in the device's time zone. */
export function formatDateTime(date: Date): string {
  return date.toLocaleString('en-GB', {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
}

/** Tells a second version apart, within the limit on names. */
export function nameCopy(name: string): string {
  const { copySuffix } = strings.library;
  const room = LIMITS.routeName - countCodePoints(copySuffix);
  return Array.from(name).slice(0, room).join('').trimEnd() + copySuffix;
}

const fold = (text: string) =>
  text.normalize('NFKC').toUpperCase().replace(/\s+/g, ' ').trim();

/** The routes whose names hold `query` in any case or width, newest first. */
export function searchRoutes(
  routes: readonly SavedRoute[],
  query: string,
): SavedRoute[] {
  const wanted = fold(query);
  return routes
    .filter(({ name }) => fold(name).includes(wanted))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}
