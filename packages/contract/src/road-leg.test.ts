import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cutRoad, hasFittingSpans, makeRoad, reverseRoad } from './road-leg';

/** A road written as one character a piece: `=` in a span, `_` on the ground. */
const pieces = fc.stringMatching(/^[=_]{1,12}$/);

const roadOf = (text) =>
  makeRoad(
    [...text.slice(1)].map((_, i) => ({ lat: 0, lng: i })),
    [...text.matchAll(/=+/g)].map(({ 0: run, index }) => [
      index,
      index + run.length,
    ]),
  );

function piecesOf(road) {
  expect(hasFittingSpans(road)).toBe(true);
  const marks = Array(road.via.length + 1).fill('_');
  for (const span of road.spans ?? []) marks.fill('=', ...span);
  return marks.join('');
}

test('reversing keeps each piece on its bridge or on the ground', () => {
  fc.assert(
    fc.property(pieces, (text) => {
      const road = roadOf(text);
      expect(piecesOf(reverseRoad(road))).toBe([...text].reverse().join(''));
      expect(reverseRoad(road).via).toEqual([...road.via].reverse());
      expect(reverseRoad(reverseRoad(road))).toStrictEqual(road);
    }),
  );
});

test('cutting gives both halves the piece that was cut', () => {
  fc.assert(
    fc.property(pieces, fc.nat(), (text, pick) => {
      const piece = pick % text.length;
      const [before, after] = cutRoad(roadOf(text), piece);
      expect(piecesOf(before)).toBe(text.slice(0, piece + 1));
      expect(piecesOf(after)).toBe(text.slice(piece));
      expect([...before.via, ...after.via]).toEqual(roadOf(text).via);
    }),
  );
});
