import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPremiumWatch } from './premium-watch';

const DAY_MS = 86_400_000;
const timeIn = (ms) => new Date(Date.now() + ms).toISOString();

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function watch(account) {
  const refresh = vi.fn();
  const { isPremium, check } = createPremiumWatch(() => account, refresh);
  check();
  return { isPremium: isPremium.getState, refresh };
}

test('premium lapses at premiumUntil, however far off, and is then asked for each minute', () => {
  const premiumUntil = timeIn(30 * DAY_MS);
  const { isPremium, refresh } = watch({ premium: true, premiumUntil });
  vi.advanceTimersByTime(30 * DAY_MS - 1);
  expect(isPremium()).toBe(true);
  refresh.mockClear();
  vi.advanceTimersByTime(1);
  expect(isPremium()).toBe(false);
  vi.advanceTimersByTime(120_000);
  expect(refresh).toHaveBeenCalledTimes(3);
});

test("only the server's flag makes premium", () => {
  expect(watch({ premium: true }).isPremium()).toBe(true);
  const premiumUntil = timeIn(DAY_MS);
  expect(watch({ premium: false, premiumUntil }).isPremium()).toBe(false);
  expect(watch(undefined).isPremium()).toBe(false);
});
