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

/** Tells a second version apart: `name` if it is free, else its next copy's. */
export function freeName(name: string, others: readonly { name: string }[]) {
  const { copySuffix, anyCopySuffix } = strings.library;
  const stem = Array.from(name.replace(anyCopySuffix, ''));
  let free = name;
  for (let copy = 1; others.some((other) => other.name === free); copy++) {
    const room = LIMITS.routeName - countCodePoints(copySuffix(copy));
    free = stem.slice(0, room).join('').trimEnd() + copySuffix(copy);
  }
  return free;
}

/** Letters whose accent Unicode does not split off. */
const STROKED: Record<string, string> = { Đ: 'D', Ħ: 'H', Ł: 'L', Ø: 'O' };

/** Kana keep their voicing marks, which make another word. */
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toUpperCase()
    .replace(/[ĐĦŁØ]/g, (letter) => STROKED[letter]!)
    .replace(/\s+/g, ' ')
    .trim();

/** Finds `query` in names, whatever its case, width or accents. Newest first. */
export function searchRoutes(
  routes: readonly SavedRoute[],
  query: string,
): SavedRoute[] {
  const wanted = fold(query);
  return routes
    .filter(({ name }) => fold(name).includes(wanted))
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}
