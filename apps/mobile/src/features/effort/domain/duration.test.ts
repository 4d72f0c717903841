import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDistance } from '@/core/format/distance';
import { formatTravelTime } from './duration';

test.each([
  [0, 4.8, '0:00'],
  [1000, 4.8, '0:13'],
  [999.6, 4.8, '0:13'],
  [2000, 4.8, '0:25'],
  [3000, 4.8, '0:38'],
  [4790, 4.8, '1:00'],
  [10_000, 8, '1:15'],
  [123_450, 4.8, '25:43'],
  [20_015_000, 1, '20015:00'],
])('%d m at %d km/h takes %s', (distanceM, speedKmh, time) => {
  expect(formatTravelTime(distanceM, speedKmh)).toBe(time);
});

test('is the shown distance over the speed, halves up, and never x:60', () => {
  const metres = fc.integer({ min: 0, max: 500_000 }).map((dm) => dm / 10);
  fc.assert(
    fc.property(metres, fc.integer({ min: 100, max: 6000 }), (m, speed) => {
      const [figure, unit] = formatDistance(m).split(' ');
      const shown =
        BigInt(figure.replace('.', '')) * (unit === 'km' ? 10n : 1n);
      const exact = (12n * shown + BigInt(speed)) / (2n * BigInt(speed));
      const time = formatTravelTime(m, speed / 100);
      expect(time).toMatch(/^\d+:[0-5]\d$/);
      const [hours, minutes] = time.split(':').map(Number);
      expect(60 * hours + minutes).toBe(Number(exact));
    }),
  );
});
