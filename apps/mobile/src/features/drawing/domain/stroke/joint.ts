import { gap, type ScreenPoint } from '@/core/map/viewport';
import type { Bead } from './beads';
import { headingOf, isDot, type Piece } from './piece';
import { toward, within } from './plane';

/** The cosine of the turn, about 100°, from which a corner has a tip. */
const TIP_COSINE = -0.15;
/** How firmly a vertex is held to the samples, against 1 for each line. */
const HOLD = { onBends: 3.2, atCorners: 0.05 };

/**
 * The vertex between two pieces: the point that best fits both lines and the
 * samples at the turn. At a corner the lines decide, which restores what the
 * sampling cut off. On a bend they cross outside the way, and in a hairpin
 * they hardly cross at all, so there the samples decide.
 */
export function jointOf(
  before: Piece,
  after: Piece,
  shakePt: number,
): ScreenPoint {
  if (isDot(before) || isDot(after)) {
    return { x: before.last.x, y: before.last.y };
  }
  const a = headingOf(before);
  const b = headingOf(after);
  const cosine = a.x * b.x + a.y * b.y;
  const seen =
    cosine < TIP_COSINE
      ? tipOf(before.last, after.first, a, b, shakePt)
      : toward(before.last, after.first, 0.5);

  // The normal equations, for the shift from `seen`.
  const hold = HOLD.atCorners + HOLD.onBends * Math.max(0, cosine);
  const offA = (before.y - seen.y) * a.x - (before.x - seen.x) * a.y;
  const offB = (after.y - seen.y) * b.x - (after.x - seen.x) * b.y;
  const xx = a.y * a.y + b.y * b.y + hold;
  const yy = a.x * a.x + b.x * b.x + hold;
  const xy = -a.x * a.y - b.x * b.y;
  const pullX = -a.y * offA - b.y * offB;
  const pullY = a.x * offA + b.x * offB;
  const determinant = xx * yy - xy * xy;
  const fitted = {
    x: seen.x + (pullX * yy - pullY * xy) / determinant,
    y: seen.y + (pullY * xx - pullX * xy) / determinant,
  };
  // Any further than shake and sampling explain, and the turn was a round one.
  return within(fitted, seen, 0.5 + shakePt + before.last.stepPt / 2);
}

/** Where the finger turned back, having come heading `a` and left heading `b`. */
function tipOf(
  last: Bead,
  next: Bead,
  a: ScreenPoint,
  b: ScreenPoint,
  shakePt: number,
): ScreenPoint {
  const middle = toward(last, next, 0.5);
  const outX = (a.x - b.x) / gap(a, b);
  const outY = (a.y - b.y) / gap(a, b);
  const reaches = [...last.samples, ...next.samples].map(
    ({ x, y }) => (x - middle.x) * outX + (y - middle.y) * outY,
  );
  // The furthest sample is too far by its shake, and short by part of a step.
  const out =
    Math.max(...reaches) -
    (shakePt * Math.log(reaches.length / 2)) / 3 +
    Math.max(sampleStep(last), sampleStep(next)) / 3;
  return { x: middle.x + outX * out, y: middle.y + outY * out };
}

const sampleStep = ({ stepPt, samples }: Bead) => stepPt / samples.length;
