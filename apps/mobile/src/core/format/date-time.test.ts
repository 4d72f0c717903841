import { expect, test } from 'vitest';
import { formatDateTime } from './date-time';

test('a time reads as the day, then the hour', () => {
  expect(formatDateTime(new Date(2027, 0, 6, 7, 4))).toBe('6 Jan 2027, 07:04');
});
