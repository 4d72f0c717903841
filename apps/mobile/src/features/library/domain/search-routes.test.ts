import { expect, test } from 'vitest';
import { searchRoutes } from './search-routes';

const routes = [
  'River Run',
  'ＲＩＶＥＲ ２',
  'ﾗﾝﾆﾝｸﾞ',
  'Straße',
  'Crête d’Èze',
  'Łódź',
  '5% (a.*)',
].map((name, day) => ({
  name,
  updatedAt: `2027-01-0${day + 1}T00:00:00.000Z`,
}));
const search = (query) => searchRoutes(routes, query).map(({ name }) => name);

test.each([
  [' river ', ['ＲＩＶＥＲ ２', 'River Run']],
  ['ｒｕｎ', ['River Run']],
  ['river\u30002', ['ＲＩＶＥＲ ２']],
  ['ランニング', ['ﾗﾝﾆﾝｸﾞ']],
  ['STRASSE', ['Straße']],
  ['.*', ['5% (a.*)']],
  ['crete', ['Crête d’Èze']],
  ['e\u0300ze', ['Crête d’Èze']],
  ['rün', ['River Run']],
  ['lodz', ['Łódź']],
  ['ランニンク', []],
  ['lake', []],
])('search for %j ignores case, width and accents', (query, names) => {
  expect(search(query)).toEqual(names);
});

test('an empty search gives every route, newest first', () => {
  expect(search('')).toEqual(routes.map(({ name }) => name).reverse());
});
