import { routeNameSchema } from '@route-distance/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { freeName } from './free-name';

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
