import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gap } from '@/core/map/viewport';
import { lengthOf } from './plane';
import { createStrokeCleaner } from './stroke-cleaner';
import { traceByHand } from './testing/hand';
import { createRandom } from './testing/random';
import { walk } from './testing/shapes';
import { strayPt } from './testing/stray';
import { clean, modelledStrokes } from './testing/strokes';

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
const at60Hz = (points) =>
  points.map(({ x, y }, i) => ({ x, y, timeMs: (i * 1000) / 60 }));
const CORNER = walk([{ go: 100 }, { turn: 90, go: 100 }]);

test('modelled strokes measure true and keep their form', () => {
  const strokes = modelledStrokes(160);
  const errors = strokes.map(({ samples, path }) =>
    Math.abs(errorOf(samples, path)),
  );
  expect(median(errors)).toBeLessThan(0.006);
  expect(Math.max(...errors)).toBeLessThan(0.05);
  const strays = strokes.map(({ samples, path }) =>
    strayPt(clean(samples), path),
  );
  expect(median(strays)).toBeLessThan(5);
  expect(Math.max(...strays)).toBeLessThan(12);
});

test('a corner is one vertex', () => {
  const hand = { shakePt: 0, speedPtS: 410, slowsForTurns: true };
  const line = clean(trace(CORNER, hand));
  expect(line).toHaveLength(3);
  expect(gap(line[1], CORNER[1])).toBeLessThanOrEqual(1);
});

test('every sample of a sparse zigzag is a vertex', () => {
  const path = walk(
    [1, -1, 1, -1].map((side) => ({ turn: side * 90, go: 20 })),
  );
  expect(clean(at60Hz(path))).toEqual(path);
});

test.each([165, 180])('fast hairpins of %i° do not read short', (turn) => {
  const path = walk(
    [1, -1, 1, -1, 1].map((side) => ({ turn: side * turn, go: 83 })),
  );
  const hand = { speedPtS: 400, shakePt: 0.3, slowsForTurns: true };
  const errors = seeds.map((seed) => errorOf(trace(path, hand, seed), path));
  expect(Math.abs(median(errors))).toBeLessThan(0.01);
});

test('a slow wander of 2 pt either side adds no vertex', () => {
  const samples = Array.from({ length: 301 }, (_, x) => ({
    x,
    y: 2 * Math.sin((2 * Math.PI * x) / 60),
  }));
  expect(lengthOf(samples)).toBeGreaterThan(303);
  expect(clean(at60Hz(samples))).toHaveLength(2);
});

test.each([0, 3000])(
  'bends of 6 pt either side all count, with a pause of %i ms',
  (pauseMs) => {
    const path = walk(
      seeds.map((i) => ({ turn: i % 2 ? 100 : -100, go: i ? 16 : 8 })),
    );
    const hand = { shakePt: 0.1, roundToPt: 1 / 3, slowsForTurns: true };
    const samples = trace(path, hand).map((sample, i) => ({
      ...sample,
      timeMs: sample.timeMs + (i > 40 ? pauseMs : 0),
    }));
    expect(clean(samples)).toHaveLength(path.length);
  },
);

test('a slight bend between long legs stays', () => {
  const path = walk([{ go: 350 }, { turn: 4, go: 350 }]);
  const line = clean(trace(path, { shakePt: 0, roundToPt: 1 / 3 }));
  expect(strayPt(line, path)).toBeLessThan(1);
});

test('heavy shake adds little length', () => {
  const path = walk([{ turn: 20, go: 300 }]);
  const lines = seeds.map((seed) =>
    clean(trace(path, { shakePt: 1.5, speedPtS: 60, hz: 120 }, seed)),
  );
  expect(median(lines.map((line) => line.length))).toBeLessThanOrEqual(3);
  expect(Math.max(...lines.map(lengthOf))).toBeLessThan(309);
});

test.each([1, 2, 3])('a tremor of %i pt at rest adds no length', (swingPt) => {
  const steady = trace(CORNER, { shakePt: 0, speedPtS: 60 });
  const rest = Array.from({ length: 3600 }, (_, i) => ({
    x: 70,
    y: swingPt * Math.sin(i),
  }));
  const line = clean(
    at60Hz([...steady.slice(0, 70), ...rest, ...steady.slice(70)]),
  );
  expect(line).toContainEqual({ x: 100, y: 0 });
  expect(lengthOf(line) - 200).toBeLessThanOrEqual(1);
});

test.each([20, 60, 150].flatMap((speed) => [2, 3].map((pt) => [pt, speed])))(
  'a tremor of %i pt at %i pt a second leaves the length within a fiftieth',
  (swingPt, speedPtS) => {
    const path = walk([
      { go: 200 },
      { turn: 60, go: 150 },
      { turn: -90, go: 150 },
    ]);
    for (const hz of [5, 6.5, 9, 11.5]) {
      const samples = trace(path, {
        shakePt: 0,
        roundToPt: 1 / 3,
        speedPtS,
      }).map(({ x, y, timeMs }) => {
        const swing = swingPt * Math.sin((2 * Math.PI * hz * timeMs) / 1000);
        return { x: x + 0.6 * swing, y: y + 0.8 * swing, timeMs };
      });
      expect(Math.abs(errorOf(samples, path))).toBeLessThan(0.02);
    }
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

test.each([0, 0.5, 1])(
  'rests of a minute add no length at a shake of %f pt',
  (shakePt) => {
    const samples = trace(CORNER, { shakePt, restMs: 60_000 });
    expect(Math.abs(errorOf(samples, CORNER))).toBeLessThan(0.02);
  },
);

test('the vertices of any stroke are some of its samples, in order and apart', () => {
  const step = fc.integer({ min: -40, max: 40 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(step, step), { minLength: 2, size: 'large' }),
      fc.constantFrom(0, 0.1, 1, 20),
      (steps, scale) => {
        let at = { x: 0, y: 0 };
        const samples = at60Hz(
          steps.map(
            ([dx, dy]) => (at = { x: at.x + dx * scale, y: at.y + dy * scale }),
          ),
        );
        const cleaner = createStrokeCleaner();
        const vertices = samples.flatMap((sample) => cleaner.push(sample));
        expect(vertices[0]).toBe(samples[0]);
        vertices.slice(1).forEach((vertex, i) => {
          expect(gap(vertices[i], vertex)).toBeGreaterThanOrEqual(3);
          expect(samples.indexOf(vertex)).toBeGreaterThan(
            samples.indexOf(vertices[i]),
          );
        });
      },
    ),
  );
});

test('where on the screen a stroke lies does not change its length', () => {
  const [{ samples }] = modelledStrokes(1);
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
