import { gap, type ScreenPoint } from '@/core/map/viewport';
import { createBeadStringer } from './beads';
import { jointOf } from './joint';
import { ontoPiece, type Piece } from './piece';
import { cheapest, readingsAfter, readOn, type Reading } from './readings';
import { steadyEnd } from './stroke-end';
import { createTouchMeter } from './touch-meter';

export interface StrokeSample extends ScreenPoint {
  readonly timeMs: number;
}

export interface StrokeProgress {
  /** Vertices that became final with this sample. They are never revised. */
  settled: ScreenPoint[];
  /** The provisional rest: a few vertices, ending at about the finger. */
  tail: ScreenPoint[];
}

/** A piece settles once it is this far, or this many pieces, behind. */
const SETTLE = { pt: 60, pieces: 3 };
const END_SAMPLES = 16;

/**
 * Turns finger samples into the few straight pieces that explain them, in
 * bounded work for each sample. At any moment the stroke is everything
 * settled so far and the last tail, so lift-off changes nothing.
 */
export function createStrokeCleaner(): {
  push(sample: StrokeSample): StrokeProgress;
} {
  const earliest: StrokeSample[] = [];
  const latest: StrokeSample[] = [];
  const measure = createTouchMeter();
  let beads: ReturnType<typeof createBeadStringer> | undefined;
  let readings: Reading[] = [];
  let settledPiece: Piece | undefined;

  function startOf(piece: Piece, before: Piece | undefined, shakePt: number) {
    return before
      ? jointOf(before, piece, shakePt)
      : ontoPiece(piece, steadyEnd(earliest, shakePt));
  }

  function settle(shakePt: number): ScreenPoint[] {
    const { closed, open } = cheapest(readings);
    const oldest = closed[0];
    if (
      !oldest ||
      (closed.length <= SETTLE.pieces &&
        gap(oldest.last, open.last) <= SETTLE.pt)
    ) {
      return [];
    }
    const vertex = startOf(oldest, settledPiece, shakePt);
    settledPiece = oldest;
    readings = readingsAfter(readings, oldest);
    return [vertex];
  }

  function push(sample: StrokeSample): StrokeProgress {
    if (earliest.length < END_SAMPLES) earliest.push(sample);
    if (latest.unshift(sample) > END_SAMPLES) latest.pop();
    if (!beads) {
      beads = createBeadStringer(sample);
      return { settled: [], tail: [{ x: sample.x, y: sample.y }] };
    }
    const touch = measure(latest, sample.timeMs - latest[1]!.timeMs);
    const { shakePt } = touch;
    const closedBead = beads.push(sample, touch);
    if (closedBead) readings = readOn(readings, closedBead, shakePt);
    const settled = closedBead ? settle(shakePt) : [];

    const openBead = beads.open(touch);
    const { closed, open } = cheapest(
      openBead ? readOn(readings, openBead, shakePt) : readings,
    );
    const tail = [...closed, open].map((piece, i) =>
      startOf(piece, closed[i - 1] ?? settledPiece, shakePt),
    );
    tail.push(ontoPiece(open, steadyEnd(latest, shakePt)));
    return { settled, tail };
  }

  return { push };
}
