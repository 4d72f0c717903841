import * as codec from '@googlemaps/polyline-codec';
import type { Point } from './geo';

// Node sees this package's CommonJS build only as a default export.
const { decode, encode } =
  (codec as { default?: typeof codec }).default ?? codec;

const PRECISION = 6;
const RUN_POINTS = { least: 16, most: 64 };

/**
 * Runs of points that have been encoded, by their first point. Every edit is
 * stored at once, and encoding a full route afresh would double its cost under
 * Hermes. See docs/benchmarks.md.
 */
const encodedRuns = new WeakMap<Point, { run: Point[]; text: string }>();

/** The run that starts at `from`, and what follows its first point as text. */
function encodeRunAt(points: readonly Point[], from: number) {
  const known = encodedRuns.get(points[from]!);
  if (known?.run.every((point, i) => point === points[from + i])) return known;

  let last = from + 1;
  while (
    last < Math.min(points.length - 1, from + RUN_POINTS.most) &&
    !encodedRuns.has(points[last]!)
  )
    last += 1;
  const run = points.slice(from, last + 1);
  const start = encode(run.slice(0, 1), PRECISION);
  const encoded = { run, text: encode(run, PRECISION).slice(start.length) };
  if (run.length >= RUN_POINTS.least) encodedRuns.set(run[0]!, encoded);
  return encoded;
}

export function encodeLine(points: readonly Point[]): string {
  let line = encode(points.slice(0, 1), PRECISION);
  for (let from = 0; from < points.length - 1;) {
    const { run, text } = encodeRunAt(points, from);
    line += text;
    from += run.length - 1;
  }
  return line;
}

export function decodeLine(line: string): Point[] {
  return decode(line, PRECISION).map(([lat, lng]) => ({ lat, lng }));
}
