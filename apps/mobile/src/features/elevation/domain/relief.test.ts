import fc from 'fast-check';
import { expect, test } from 'vitest';
import { measureRelief } from './relief';

test('gives ascent, descent, the extremes and the gradients', () => {
  expect(measureRelief([10, 14, 20, 12, 15], 20)).toEqual({
    ascentM: 13,
    descentM: 8,
    lowestM: 10,
    highestM: 20,
    gradients: [20, 30, -40, 15],
    maxGradient: 40,
  });
});

test.each([
  ['a dip under 2 m on a climb', [0, 10, 8.1, 20], 20, 0],
  ['a dip of exactly 2 m', [0, 4.01, 2.01, 20], 22, 2],
  ['a dip at the start', [10, 9, 20], 10, 0],
  ['a dip at the end', [10, 20, 19], 9, 0],
  ['ripples on the flat', [5, 6, 5, 6.5, 5, 6, 5], 0, 0],
  ['a climb in small steps', [0, 1, 2, 3, 4], 4, 0],
  ['waves around the start', [10, 8.5, 11.5, 8.5, 11.5], 4.5, 3],
  ['a climb across a gap', [10, null, null, 30], 20, 0],
])('%s', (_, heights, ascentM, descentM) => {
  const relief = measureRelief(heights, 10);
  expect(relief.ascentM).toBeCloseTo(ascentM, 9);
  expect(relief.descentM).toBeCloseTo(descentM, 9);
});

test('an unknown height is never 0 m, and has no gradient', () => {
  expect(measureRelief([null, 50, 51, null, 90], 10)).toMatchObject({
    lowestM: 50,
    gradients: [null, 10, null, null],
    maxGradient: 10,
  });
  expect(measureRelief([null, 50], 10).maxGradient).toBeNull();
  expect(measureRelief([null, null], 10)).toBeUndefined();
});

test('0 m and below are heights like any other', () => {
  expect(measureRelief([0, -4], 10)).toMatchObject({
    highestM: 0,
    descentM: 4,
  });
});

test('a route of no length has no gradient', () => {
  expect(measureRelief([7, 7], 0).maxGradient).toBeNull();
});

test('ascent less descent is end less start, and reversing swaps them', () => {
  const height = fc.integer({ min: -300, max: 600 }).map((cm) => cm / 100);
  const profile = fc.array(fc.option(height), { minLength: 2, maxLength: 40 });
  fc.assert(
    fc.property(profile, (heights) => {
      const known = heights.filter((each) => each !== null);
      fc.pre(known.length > 0);
      const there = measureRelief(heights, 10);
      const back = measureRelief([...heights].reverse(), 10);
      const net = known.at(-1) - known[0];
      expect(there.ascentM - there.descentM).toBeCloseTo(net, 9);
      expect(back.descentM).toBeCloseTo(there.ascentM, 9);
      expect(back.maxGradient).toBe(there.maxGradient);
    }),
    { numRuns: 1000 },
  );
});
