import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawGround } from './draw-ground';
import { encloses } from './plane';

// Places are in hundredths of a degree, about a kilometre. The box is 12 wide.
const place = ([x, y]) => [x / 100, y / 100];
const range = (count, at) => Array.from({ length: count }, (_, i) => at(i));

function draw(coast, streets = []) {
  const ways = streets.map(place);
  const { rings, ...faults } = drawGround(
    { coast: coast.map((line) => line.map(place)), streets: ways, ways },
    [-0.06, -0.06, 0.06, 0.06],
  );
  function at(...spot) {
    const top = ['island', 'sea', 'land'].find((layer) =>
      rings[layer].some((ring) => encloses(ring, place(spot))),
    );
    return top === 'island' ? 'land' : top;
  }
  return { at, ...faults };
}

/** Runs east or west. The sea is on its right. */
const shore = (from, to, y) => [
  [from, y],
  [to, y],
];

const loop = (count, spotAt) =>
  range(count + 1, (i) =>
    spotAt((2 * Math.PI * (i % count)) / count, i % count),
  );
const islet = (x, y, radius) =>
  loop(12, (a) => [x + radius * Math.cos(a), y + radius * Math.sin(a)]);

test('any island, in any pieces and cut by the box or not, has sea all round', () => {
  const radius = fc.integer({ min: 2, max: 90 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(
      fc.array(radius, { minLength: 4, maxLength: 40, size: 'max' }),
      (radii) => {
        const ring = loop(radii.length, (a, i) => [
          radii[i] * Math.cos(a),
          radii[i] * Math.sin(a),
        ]);
        const legs = radii.map((_, i) => ring.slice(i, i + 2)).reverse();
        const { at, unclosed } = draw(legs);
        expect(unclosed).toEqual([]);
        for (const [x, y] of ring) {
          if (Math.hypot(x, y) > 5.4) continue;
          expect(at(0.9 * x + 1e-5, 0.9 * y + 1e-5)).toBe('land');
          expect(at(1.1 * x + 1e-5, 1.1 * y + 1e-5)).toBe('sea');
        }
        const flooded = range(144, (i) => [
          (i % 12) - 5.47,
          i / 12 - 5.97,
        ]).filter((spot) => encloses(ring, spot) && at(...spot) === 'sea');
        expect(flooded).toEqual([]);
      },
    ),
    { numRuns: 200 },
  );
});

test('a strait has two shores, and keeps its islets', () => {
  const { at, looseEnds } = draw([
    shore(-7, 7, 2.2),
    shore(7, -7, -2.2),
    islet(0.7, 0.7, 0.1),
    islet(3, 1.5, 0.3),
  ]);
  expect([at(1, 3), at(1, -3), at(0.7, 0.7), at(3.1, 1.4)]).toEqual(
    Array(4).fill('land'),
  );
  expect([at(1, 1), at(-5, -1), at(3.5, 1.6)]).toEqual(Array(3).fill('sea'));
  expect(looseEnds).toEqual([]);
});

test('ends just short of the box run on to it', () => {
  const { at, unclosed } = draw([shore(-5.2, 5.9, 0.2)], [[1, 1]]);
  expect([at(-5.9, 0.1), at(-5.9, 0.3)]).toEqual(['sea', 'land']);
  expect(unclosed).toEqual([]);
});

test('ends that the box has cut go straight to it, whatever their heading', () => {
  const cove = [
    [0.5, -5.95],
    [0.1, -5.9],
    [0.7, -5],
    [1.4, -5.9],
    [0.9, -5.95],
  ];
  const { at, looseEnds } = draw([cove]);
  expect([at(0.7, -5.99), at(0.4, -5.99), at(1, -5.99)]).toEqual([
    'sea',
    'land',
    'land',
  ]);
  expect(looseEnds).toEqual([]);
});

test('past ends far inside the box, nothing is painted', () => {
  const { at, looseEnds } = draw([shore(-2, 2, 0.2)]);
  expect([at(1, -2), at(4, -1), at(-4, -2)]).toEqual([
    'sea',
    undefined,
    undefined,
  ]);
  expect(looseEnds).toEqual(shore(-2, 2, 0.2).map(place));
});

test('an end turns aside rather than flood a street', () => {
  const { at } = draw([shore(-7, 2, 1)], [[2.8, 0.9]]);
  expect([at(1.8, 0.8), at(2.8, 0.9)]).toEqual(['sea', 'land']);
});

test('a narrow gap is bridged, and a wide one is told', () => {
  const withGap = (gap) => draw([shore(-7, 0.2, 1), shore(0.2 + gap, 7, 1)]);
  expect(withGap(0.02).looseEnds).toEqual([]);
  expect(withGap(0.02).at(0.21, 0.5)).toBe('sea');
  expect(withGap(1).looseEnds).toHaveLength(2);
  expect(withGap(1).at(0.7, 1.2)).toBe('land');
});

test('a coast drawn backwards floods no street, and is told', () => {
  const streets = range(44, (i) => [i / 4 - 5.4, 1 + (i % 3)]);
  const { at, unclosed } = draw([shore(7, -7, 0.2)], streets);
  expect(new Set(streets.map((spot) => at(...spot)))).toEqual(
    new Set(['land']),
  );
  expect(unclosed).toHaveLength(8);
});
