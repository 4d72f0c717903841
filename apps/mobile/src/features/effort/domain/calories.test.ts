import { expect, test } from 'vitest';
import { estimateKcal, formatCalorieAmount } from './calories';
import { FOOD_KCAL } from './foods';
import { DEFAULT_PROFILE } from './profile';

const anHour = (mode) => ({ mode, distanceM: 5000, speedKmh: 5 });

test('the defaults are unspecified, 30, 60.0 kg, and three speeds', () => {
  expect(DEFAULT_PROFILE).toEqual({
    sex: 'unspecified',
    age: 30,
    weightKg: 60,
    speeds: { walk: 4.8, jog: 8, bike: 15 },
    calorieUnit: 'kcal',
  });
});

test('a 3 km walk is 127 kcal, or 0.7 rice balls', () => {
  const trip = { mode: 'walk', distanceM: 3000, speedKmh: 4.8 };
  const kcal = estimateKcal(trip, DEFAULT_PROFILE);
  expect(kcal).toBeCloseTo(3.5 * 60 * 0.625 * 0.965, 9);
  expect(formatCalorieAmount(kcal, 'kcal')).toBe('127');
  expect(formatCalorieAmount(kcal, 'riceBall')).toBe('0.7');
});

test.each([
  ['walk', 3.5],
  ['jog', 7],
  ['bike', 6.8],
])('%s is %d MET', (mode, met) => {
  const man = { sex: 'male', age: 30, weightKg: 80 };
  expect(estimateKcal(anHour(mode), man)).toBeCloseTo(met * 80, 9);
});

test.each([
  ['female', 30, 0.93],
  ['male', 10, 1.06],
  ['unspecified', 50, 0.965 * 0.94],
  ['male', 100, 0.85],
  // Her age alone gives 0.88; the clamp covers the product.
  ['female', 70, 0.85],
])('%s at %d is corrected by %d', (sex, age, factor) => {
  const kcal = estimateKcal(anHour('jog'), { sex, age, weightKg: 100 });
  expect(kcal).toBeCloseTo(700 * factor, 9);
});

test('calories come from the unrounded distance and time', () => {
  const kcal = (distanceM) =>
    estimateKcal({ ...anHour('walk'), distanceM }, DEFAULT_PROFILE);
  expect(kcal(1004) / kcal(1000)).toBeCloseTo(1.004, 9);
});

test.each([
  [0, '<0.1'],
  [8.9, '<0.1'],
  [9, '0.1'],
  [63, '0.4'],
  [180, '1.0'],
])('%d kcal is %s rice balls', (kcal, amount) => {
  expect(formatCalorieAmount(kcal, 'riceBall')).toBe(amount);
});

test('the 14 foods keep their values', () => {
  expect(Object.values(FOOD_KCAL)).toEqual([
    180, 253, 202, 51, 175, 223, 299, 161, 156, 450, 706, 256, 276, 1400,
  ]);
});
