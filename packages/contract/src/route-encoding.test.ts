import fc from 'fast-check';
import { expect, test } from 'vitest';
import { roundPoint } from './geo';
import { measureOutline } from './route';
import { decodedRouteSchema, encodeRoute } from './route-encoding';

const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
const point = fc
  .record({ lat: degrees(90), lng: degrees(180) })
  .map(roundPoint);
const encoded = (points, rest = {}) =>
  encodeRoute({ points, roads: [], memos: [], mode: 'walk', ...rest });
const row = (count) =>
  Array.from({ length: count }, (_, i) => ({ lat: 0, lng: i / 100 }));
const memo = (pointIdx) => ({
  id: '7d444840-9dc0-41d1-b245-5ffdce74fad2',
  pointIdx,
  text: '水 🚰',
  createdAt: '2027-01-01T00:00:00.000Z',
});

test('encoding and decoding change nothing', () => {
  fc.assert(
    fc.property(
      fc.array(point, { minLength: 2 }),
      fc.array(point),
      (points, via) => {
        const outline = {
          points,
          roads: [
            {
              fromIdx: 0,
              via,
              ...(via[0] && { spans: [[1, via.length + 1]] }),
            },
          ],
          memos: [memo(1)],
        };
        const route = { ...measureOutline(outline), mode: 'jog' };
        const sent = JSON.parse(JSON.stringify(encodeRoute(route)));
        expect(decodedRouteSchema.parse(sent)).toEqual(route);
      },
    ),
  );
});

test('a road leg from 0.1.0 has the distance that it was saved with', () => {
  const saved = {
    line: 'wjalrA_e{cMuEe@qEgAgEkB',
    roads: [{ fromIdx: 0, via: 'wjalrA_e{cMuEe@qEgA' }],
    memos: [],
    mode: 'walk',
  };
  const route = decodedRouteSchema.parse(saved);
  expect(route.distanceM).toBeCloseTo(60.016862, 6);
  expect(encodeRoute(route)).toStrictEqual(saved);
});

test.each([
  ['line', 'too many points', encoded(row(2001))],
  ['line', 'a cut polyline', { ...encoded([]), line: '_p~iF~ps|' }],
  ['line', 'a lone latitude', { ...encoded([]), line: '_p~iF' }],
  ['line', 'a point off the earth', encoded([{ lat: 91, lng: 0 }])],
  [
    'roads',
    'a road past the end',
    encoded(row(2), { roads: [{ fromIdx: 1, via: [] }] }),
  ],
  ...[
    [[0, 3]],
    [[1, 1]],
    [
      [0, 2],
      [1, 2],
    ],
  ].map((spans) => [
    'roads',
    `the spans ${JSON.stringify(spans)} on two pieces`,
    encoded(row(2), { roads: [{ fromIdx: 0, via: row(1), spans }] }),
  ]),
  ['memos', 'a memo past the end', encoded(row(2), { memos: [memo(2)] })],
  ['memos', 'a repeated memo', encoded(row(2), { memos: [memo(0), memo(1)] })],
])('names %s for %s', (field, _fault, route) => {
  expect(decodedRouteSchema.safeParse(route).error.issues[0].path).toEqual([
    field,
  ]);
});
