import type { ScreenPoint } from '@/core/map/viewport';
import { createBeadStringer } from './beads';
import { jointOf } from './joint';
import { ontoPiece, type Piece } from './piece';
import { gap } from './plane';
import { cheapest, readOn, type Reading } from './readings';
import { createShakeMeter } from './shake';
import { steadyEnd } from './stroke-end';
import { T } from './tune';

export interface StrokeSample extends ScreenPoint {
  readonly timeMs: number;
}

export interface StrokeProgress {
  /** Vertices that became final with this sample. They are never revised. */
  settled: ScreenPoint[];
  /** The provisional rest: a few vertices, ending at about the finger. */
  tail: ScreenPoint[];
}

export function createStrokeCleaner(): {
  push(sample: StrokeSample): StrokeProgress;
} {
  const head: StrokeSample[] = [];
  const recent: StrokeSample[] = [];
  const measureShake = createShakeMeter();
  let beads: ReturnType<typeof createBeadStringer> | undefined;
  let readings: Reading[] = [];
  let settledPiece: Piece | undefined;
  let intervalMs = 16;
  let count = 0;

  function push(sample: StrokeSample): StrokeProgress {
    const previous = recent[recent.length - 1];
    if (head.length < T.endN) head.push(sample);
    if (recent.push(sample) > T.endN) recent.shift();
    if (!beads || !previous) {
      beads = createBeadStringer(sample);
      return { settled: [], tail: [{ x: sample.x, y: sample.y }] };
    }
    count = Math.min(count + 1, 30);
    intervalMs +=
      (Math.min(50, Math.max(0, sample.timeMs - previous.timeMs)) -
        intervalMs) /
      count;
    const dt = Math.max(4, intervalMs);
    const shake = measureShake(recent);
    const turnCost = T.pen0 + T.pen1 * shake;
    const vertexBefore = (piece: Piece, before: Piece | undefined) =>
      before
        ? jointOf(before, piece)
        : ontoPiece(piece, steadyEnd(head, shake));

    const settled: ScreenPoint[] = [];
    const bead = beads.push(sample, dt);
    if (bead) {
      readings = readOn(readings, bead, turnCost);
      const { closed } = cheapest(readings);
      const oldest = closed[0];
      if (oldest && (closed.length > 3 || gap(oldest.last, bead) > T.lag)) {
        settled.push(vertexBefore(oldest, settledPiece));
        settledPiece = oldest;
        readings = readings
          .filter((r) => r.closed[0] === oldest)
          .map((r) => ({
            closed: r.closed.slice(1),
            open: r.open,
            closedCost: r.closedCost,
          }));
      }
    }
    const open = beads.open(dt);
    const best = cheapest(open ? readOn(readings, open, turnCost) : readings);
    const pieces = [...best.closed, best.open];
    const tail = pieces.map((piece, i) =>
      vertexBefore(piece, pieces[i - 1] ?? settledPiece),
    );
    tail.push(ontoPiece(best.open, steadyEnd([...recent].reverse(), shake)));
    return { settled, tail };
  }

  return { push };
}
