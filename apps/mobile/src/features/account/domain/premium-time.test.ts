import { expect, test } from 'vitest';
import { premiumLeftMs } from './premium-time';

const until = '2027-02-01T00:00:00.000Z';

test('the last confirmed flag holds until premiumUntil', () => {
  const account = { premium: true, premiumUntil: until };
  expect(premiumLeftMs(account, Date.parse(until) - 1)).toBe(1);
  expect(premiumLeftMs(account, Date.parse(until))).toBe(0);
  expect(premiumLeftMs({ premium: true }, Date.parse(until))).toBe(Infinity);
});

test('a date without the flag, or no account, is not premium', () => {
  expect(premiumLeftMs({ premium: false, premiumUntil: until }, 0)).toBe(0);
  expect(premiumLeftMs(undefined, 0)).toBe(0);
});
