import { expect, test } from 'vitest';
import { formatDistance } from './distance';

test.each([
  [0, '0 m'],
  [999.4, '999 m'],
  [999.6, '1.00 km'],
  [1004.4, '1.00 km'],
  [1005, '1.01 km'],
  [123_454, '123.45 km'],
])('%d m reads %s', (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});
