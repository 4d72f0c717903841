import { expect, test, vi } from 'vitest';
import { formatDateTime } from './date-time';

test('a time reads as the day, then the hour', () => {
  expect(formatDateTime(new Date(2027, 0, 6, 7, 4))).toBe('6 Jan 2027, 07:04');
});

test("it follows a change of the device's time zone", () => {
  const shownIn = (zone) => {
    vi.stubEnv('TZ', zone);
    return formatDateTime(new Date('2027-07-06T20:00:00Z'));
  };
  expect(shownIn('Asia/Tokyo')).toBe('7 Jul 2027, 05:00');
  expect(shownIn('America/St_Johns')).toBe('6 Jul 2027, 17:30');
  vi.unstubAllEnvs();
});
