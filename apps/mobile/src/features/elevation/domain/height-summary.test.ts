import fc from 'fast-check';
import { expect, test } from 'vitest';
import { summariseHeights } from './height-summary';

const summarise = (heights, stepM, postSpacingM = 93) =>
  summariseHeights(heights, { stepM, postSpacingM });

test('gives ascent, descent, the extremes and the gradients', () => {
  expect(summarise([100, 140, 200, 120, 150], 200)).toEqual({
    ascentM: 130,
    descentM: 80,
    lowestM: 100,
    highestM: 200,
    gradients: [20, 30, -40, 15],
    maxGradient: 40,
  });
});

test.each([
  ['a dip under 10 m on a climb', [0, 50, 40.1, 100], 100, 0],
  ['a dip of exactly 10 m', [0, 20.01, 10.01, 100], 110, 10],
  ['a dip at the start', [50, 45, 100], 50, 0],
  ['a dip at the end', [50, 100, 95], 45, 0],
  ['ripples on the flat', [5, 10, 3, 12, 5, 9, 5], 0, 0],
  ['a climb in small steps', [0, 1, 2, 3, 4], 4, 0],
  ['waves around the start', [10, 4, 16, 4, 16], 18, 12],
  ['a climb across a gap', [10, null, null, 30], 20, 0],
])('%s', (_, heights, ascentM, descentM) => {
  const summary = summarise(heights, 10);
  expect(summary.ascentM).toBeCloseTo(ascentM, 9);
  expect(summary.descentM).toBeCloseTo(descentM, 9);
});

test('finer data tells smaller reversals and shorter slopes', () => {
  const bump = [0, 8, 0].flatMap((height) => Array(30).fill(height));
  expect(summarise(bump, 10, 93)).toMatchObject({
    ascentM: 0,
    maxGradient: 4,
    highestM: 8,
  });
  expect(summarise(bump, 10, 31)).toMatchObject({ ascentM: 8, maxGradient: 8 });
});

test('a route under 200 m has one gradient', () => {
  expect(summarise([0, 9, 0, 2, 4], 10).gradients).toEqual([10, 10, 10, 10]);
});

test('an unknown height is never 0 m, and has no gradient', () => {
  expect(summarise([null, 50, 51, null, 90], 10)).toMatchObject({
    lowestM: 50,
    gradients: [null, 10, null, null],
    maxGradient: 10,
  });
  expect(summarise([null, 50], 10).maxGradient).toBeNull();
  expect(summarise([null, null], 10)).toBeUndefined();
});

test('0 m and below are heights like any other', () => {
  expect(summarise([0, -4], 10)).toMatchObject({
    highestM: 0,
    descentM: 4,
  });
});

test('a route of no length has no gradient', () => {
  expect(summarise([7, 7], 0).maxGradient).toBeNull();
});

test('ascent less descent is end less start, and reversing swaps them', () => {
  const height = fc.integer({ min: -1500, max: 3000 }).map((cm) => cm / 100);
  const profile = fc.array(fc.option(height), { minLength: 2, maxLength: 40 });
  fc.assert(
    fc.property(profile, (heights) => {
      const known = heights.filter((each) => each !== null);
      fc.pre(known.length > 0);
      const there = summarise(heights, 50);
      const back = summarise([...heights].reverse(), 50);
      const net = known.at(-1) - known[0];
      expect(there.ascentM - there.descentM).toBeCloseTo(net, 9);
      expect(back.descentM).toBeCloseTo(there.ascentM, 9);
      expect(back.maxGradient).toBe(there.maxGradient);
    }),
    { numRuns: 1000 },
  );
});
