import * as codec from '@googlemaps/polyline-codec';
import type { Point } from './geo';

// Node sees this package's CommonJS build only as a default export.
const { decode, encode } =
  (codec as { default?: typeof codec }).default ?? codec;

const PRECISION = 6;
const RUN_POINTS = 64;

/** By a run's first point. Each autosave encodes only the runs that changed. */
const encodedRuns = new WeakMap<Point, { run: Point[]; text: string }>();

/** What follows a run's first point in its polyline. */
function encodeRun(run: Point[]): string {
  const known = encodedRuns.get(run[0]!);
  if (
    known?.run.length === run.length &&
    known.run.every((point, i) => point === run[i])
  )
    return known.text;
  const text = encode(run, PRECISION).slice(
    encode(run.slice(0, 1), PRECISION).length,
  );
  encodedRuns.set(run[0]!, { run, text });
  return text;
}

export function encodeLine(points: readonly Point[]): string {
  let line = encode(points.slice(0, 1), PRECISION);
  for (let from = 0; from < points.length - 1; from += RUN_POINTS) {
    line += encodeRun(points.slice(from, from + RUN_POINTS + 1));
  }
  return line;
}

export function decodeLine(line: string): Point[] {
  return decode(line, PRECISION).map(([lat, lng]) => ({ lat, lng }));
}
