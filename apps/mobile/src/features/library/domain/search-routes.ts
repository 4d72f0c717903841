import { newestFirst, type SavedRoute } from './saved-route';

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
    .sort(newestFirst);
}
