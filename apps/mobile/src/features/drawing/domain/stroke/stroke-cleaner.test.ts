import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gap } from '@/core/map/viewport';
import { lengthOf } from './plane';
import { createStrokeCleaner } from './stroke-cleaner';
import { traceByHand } from './testing/hand';
import { createRandom } from './testing/random';
import { walk } from './testing/shapes';
import { offPath, strayPt } from './testing/stray';
import { clean, heldOutStrokes, tuningStrokes } from './testing/strokes';

const HAND = {
  hz: 60,
  speedPtS: 150,
  shakePt: 1,
  roundToPt: 1,
  slowsForTurns: false,
  restMs: 0,
  timing: 'steady',
};
const trace = (path, hand, seed = 1) =>
  traceByHand(path, { ...HAND, ...hand }, createRandom(seed));
const errorOf = (samples, path) =>
  lengthOf(clean(samples)) / lengthOf(path) - 1;
const median = (values) =>
  [...values].sort((a, b) => a - b)[values.length >> 1];
const seeds = Array.from({ length: 21 }, (_, i) => i);
const CORNER = walk([{ go: 100 }, { turn: 90, go: 100 }]);

test('shapes not used for tuning measure true and keep their form', () => {
  const strokes = heldOutStrokes(160);
  const errors = strokes.map(({ samples, path }) =>
    Math.abs(errorOf(samples, path)),
  );
  expect(median(errors)).toBeLessThan(0.006);
  expect(Math.max(...errors)).toBeLessThan(0.05);
  expect(
    median(strokes.map(({ samples, path }) => strayPt(clean(samples), path))),
  ).toBeLessThan(2.5);
});

test('the first sample shows at once', () => {
  expect(clean([{ x: 3, y: 4, timeMs: 0 }])).toEqual([{ x: 3, y: 4 }]);
});

test('a corner is one vertex, also when it falls between samples', () => {
  const line = clean(trace(CORNER, { shakePt: 0, speedPtS: 410 }));
  expect(line).toHaveLength(3);
  expect(gap(line[1], CORNER[1])).toBeLessThan(1);
});

test.each([165, 180])('fast hairpins of %i° do not read short', (turn) => {
  const path = walk(
    [1, -1, 1, -1, 1].map((side) => ({ turn: side * turn, go: 83 })),
  );
  const errors = seeds.map((seed) =>
    errorOf(trace(path, { speedPtS: 400 }, seed), path),
  );
  expect(Math.abs(median(errors))).toBeLessThan(0.01);
});

test('heavy shake is not taken for corners', () => {
  const path = walk([{ turn: 20, go: 300 }]);
  const lines = seeds.map((seed) =>
    clean(trace(path, { shakePt: 1.5, speedPtS: 60, hz: 120 }, seed)),
  );
  expect(median(lines.map((line) => line.length))).toBe(2);
  expect(Math.max(...lines.map(lengthOf))).toBeLessThan(309);
});

test.each([0, 0.5, 1])(
  'rests of a minute add no length at a shake of %f pt',
  (shakePt) => {
    const samples = trace(CORNER, { shakePt, restMs: 60_000 });
    expect(Math.abs(errorOf(samples, CORNER))).toBeLessThan(0.02);
  },
);

test('a stroke measures true when every timestamp is the same', () => {
  const errors = seeds.map((seed) =>
    errorOf(
      trace(CORNER, {}, seed).map((sample) => ({ ...sample, timeMs: 7 })),
      CORNER,
    ),
  );
  expect(median(errors.map(Math.abs))).toBeLessThan(0.01);
});

test('the ink stays at the finger and does not jump', () => {
  const jumps = tuningStrokes(35).map(({ samples }) => {
    const cleaner = createStrokeCleaner();
    const kept = [];
    let lastTail = [];
    return Math.max(
      ...samples.map((sample) => {
        const { settled, tail } = cleaner.push(sample);
        expect(gap(tail.at(-1), sample)).toBeLessThan(8);
        kept.push(...settled);
        const moves = lastTail
          .slice(0, -1)
          .map((vertex) => offPath(vertex, [...kept.slice(-3), ...tail]));
        lastTail = tail;
        return Math.max(0, ...moves);
      }),
    );
  });
  expect(median(jumps)).toBeLessThan(3);
  expect(Math.max(...jumps)).toBeLessThan(8);
});

test('any samples give finite vertices and a short tail', () => {
  const step = fc.tuple(
    fc.integer({ min: -40, max: 40 }),
    fc.integer({ min: -40, max: 40 }),
    fc.integer({ min: -5, max: 300 }),
  );
  fc.assert(
    fc.property(
      fc.array(step, { size: 'large' }),
      fc.constantFrom(0, 0.1, 1, 20),
      (steps, scale) => {
        const cleaner = createStrokeCleaner();
        let at = { x: 0, y: 0, timeMs: 0 };
        for (const [dx, dy, waitMs] of steps) {
          at = {
            x: at.x + dx * scale,
            y: at.y + dy * scale,
            timeMs: at.timeMs + waitMs,
          };
          const { settled, tail } = cleaner.push(at);
          expect(tail.length).toBeLessThan(9);
          expect(
            [...settled, ...tail].every(({ x, y }) => Number.isFinite(x + y)),
          ).toBe(true);
        }
      },
    ),
  );
});

test('where on the screen a stroke lies does not change its length', () => {
  const [{ samples }] = heldOutStrokes(1);
  fc.assert(
    fc.property(fc.nat(2000), fc.nat(2000), (dx, dy) => {
      const moved = samples.map(({ x, y, timeMs }) => ({
        x: x + dx,
        y: y + dy,
        timeMs,
      }));
      expect(lengthOf(clean(moved))).toBeCloseTo(lengthOf(clean(samples)), 1);
    }),
    { numRuns: 20 },
  );
});
