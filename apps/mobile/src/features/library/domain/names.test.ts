import { routeNameSchema } from '@route-distance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDateTime, freeName, searchRoutes } from './names';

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

test('the default name is the date and time', () => {
  expect(formatDateTime(new Date(2027, 0, 6, 7, 4))).toBe('6 Jan 2027, 07:04');
});

test("a copy's name is valid whatever the original's length", () => {
  const unit = fc.constantFrom('a', ' ', '🏃', '走');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 39, size: 'max' }), (rest) => {
      const name = `x${rest}`.trim();
      const first = freeName(name, [{ name }]);
      const copy = freeName(name, [{ name }, { name: first }]);
      expect(new Set([name, first, copy]).size).toBe(3);
      expect(routeNameSchema.parse(copy)).toBe(copy);
    }),
  );
});

test('a copy of a copy is numbered', () => {
  const taken = [{ name: 'Loop' }, { name: 'Loop (copy)' }];
  expect(freeName('Loop (copy)', taken)).toBe('Loop (copy 2)');
  expect(freeName('Lake', taken)).toBe('Lake');
});
