import fc from 'fast-check';
import { expect, test } from 'vitest';
import { summariseHeights } from '../domain/height-summary';
import { chartPaths, chartScale, heightTicks } from './chart-geometry';
import { formatHeight, formatSlope } from './format-heights';

const SPACING = { stepM: 200, postSpacingM: 93 };

function draw(heights) {
  const summary = summariseHeights(heights, SPACING);
  const box = { width: 10 * (heights.length - 1), height: 100 };
  return chartPaths(heights, summary, chartScale(summary, box, 0));
}

test('the axis holds every height, and spans at least 50 m', () => {
  const height = fc
    .integer({ min: -43_000, max: 884_800 })
    .map((cm) => cm / 100);
  fc.assert(
    fc.property(fc.array(height, { minLength: 2 }), (heights) => {
      const [top, middle, bottom] = heightTicks(
        summariseHeights(heights, SPACING),
      );
      expect(top).toBeGreaterThanOrEqual(Math.max(...heights, bottom + 50));
      expect(bottom).toBeLessThanOrEqual(Math.min(...heights));
      expect(middle).toBe((top + bottom) / 2);
    }),
  );
});

test('the line and the fill break at a gap', () => {
  const { line, fills } = draw([10, 10, null, 60]);
  expect(line).toBe('M0.0 100.0h0L10.0 100.0M30.0 0.0h0');
  expect(fills.join('').match(/Z/g)).toHaveLength(1);
});

test.each([
  [2.9, 0],
  [-4, 1],
  [17, 5],
  [80, 6],
])('a slope of %d%% takes colour %d', (rise, colour) => {
  expect(draw([100, 100 + 2 * rise]).fills.findIndex(Boolean)).toBe(colour);
});

test('no figure reads minus zero', () => {
  expect(formatHeight(-0.3)).toBe('0 m');
  expect([-0.4, -6.24, 3].map(formatSlope)).toEqual(['0%', '↓6%', '↑3%']);
});
