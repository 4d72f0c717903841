import type { Point, Span } from '@route-distance/contract';
import Flatbush from 'flatbush';

/** About 30 cm, in degrees. The engine rounds its lines to a third of that. */
const REACH = 3e-6;

/** Finds where a line runs along a bridge or a tunnel. */
export type FindSpans = (line: readonly Point[]) => Span[];

export function createSpanFinder(pieces: Float64Array): FindSpans {
  if (pieces.length === 0) return () => [];
  const endOf = (end: number) => ({
    lng: pieces[2 * end]!,
    lat: pieces[2 * end + 1]!,
  });
  const endsOf = (piece: number) =>
    [endOf(2 * piece), endOf(2 * piece + 1)] as const;

  const index = new Flatbush(pieces.length / 4);
  for (let piece = 0; piece < index.numItems; piece++)
    index.add(...boxAround(...endsOf(piece)));
  index.finish();

  // Asking for both ends tells a street from one that crosses over it.
  const isOffGround = (from: Point, to: Point) =>
    index
      .search(from.lng, from.lat, from.lng, from.lat)
      .some((piece) =>
        [from, to].every((end) => liesOn(end, ...endsOf(piece))),
      );

  return (line) => {
    const spans: Span[] = [];
    for (let end = 1; end < line.length; end++) {
      if (!isOffGround(line[end - 1]!, line[end]!)) continue;
      const goesOn = spans.at(-1)?.[1] === end - 1;
      spans.push([goesOn ? spans.pop()![0] : end - 1, end]);
    }
    return spans;
  };
}

const boxAround = (a: Point, b: Point) =>
  [
    Math.min(a.lng, b.lng) - REACH,
    Math.min(a.lat, b.lat) - REACH,
    Math.max(a.lng, b.lng) + REACH,
    Math.max(a.lat, b.lat) + REACH,
  ] as const;

function liesOn(point: Point, a: Point, b: Point): boolean {
  const [x, y] = [point.lng - a.lng, point.lat - a.lat];
  const [dx, dy] = [b.lng - a.lng, b.lat - a.lat];
  const along = (x * dx + y * dy) / (dx * dx + dy * dy);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(x - share * dx, y - share * dy) <= REACH;
}
