import { gap, type ScreenPoint } from '@/core/map/viewport';
import type { Bead } from './beads';

/**
 * A run of beads taken as straight: the least-squares line through their
 * weighted mean, `x` and `y`. It holds only sums, so it grows in constant time.
 */
export interface Piece extends ScreenPoint {
  readonly first: Bead;
  readonly last: Bead;
  readonly weightMs: number;
  /** Second moments about the mean. */
  readonly xx: number;
  readonly xy: number;
  readonly yy: number;
  /** The furthest that a bead has been from the first. */
  readonly reachPt: number;
  /** Misfit from going back along the line, which the moments cannot see. */
  readonly retreat: number;
  /** The weighted sum of squared errors, in pt²·ms. */
  readonly misfit: number;
}

export function startPiece(bead: Bead): Piece {
  return {
    x: bead.x,
    y: bead.y,
    first: bead,
    last: bead,
    weightMs: bead.weightMs,
    xx: 0,
    xy: 0,
    yy: 0,
    reachPt: 0,
    retreat: 0,
    misfit: 0,
  };
}

export function extendPiece(piece: Piece, bead: Bead): Piece {
  const weightMs = piece.weightMs + bead.weightMs;
  const share = bead.weightMs / weightMs;
  const dx = bead.x - piece.x;
  const dy = bead.y - piece.y;
  const pull = piece.weightMs * share;
  const xx = piece.xx + pull * dx * dx;
  const xy = piece.xy + pull * dx * dy;
  const yy = piece.yy + pull * dy * dy;
  const across = (xx + yy - Math.hypot(xx - yy, 2 * xy)) / 2;
  const outPt = gap(piece.first, bead);
  const reachPt = Math.max(outPt, piece.reachPt);
  // Going back by some way loses twice that from the length.
  const retreat = piece.retreat + bead.weightMs * (2 * (reachPt - outPt)) ** 2;
  return {
    x: piece.x + dx * share,
    y: piece.y + dy * share,
    first: piece.first,
    last: bead,
    weightMs,
    xx,
    xy,
    yy,
    reachPt,
    retreat,
    misfit: across + retreat,
  };
}

/** A piece of one bead has no direction yet. */
export function isDot(piece: Piece): boolean {
  return piece.first === piece.last;
}

/** The line's unit direction, the way that the finger went. */
export function headingOf({ xx, xy, yy, first, last }: Piece): ScreenPoint {
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  const x = Math.cos(angle);
  const y = Math.sin(angle);
  const isBackward = x * (last.x - first.x) + y * (last.y - first.y) < 0;
  return isBackward ? { x: -x, y: -y } : { x, y };
}

/** The nearest point of the piece's line. */
export function ontoPiece(piece: Piece, point: ScreenPoint): ScreenPoint {
  if (isDot(piece)) return point;
  const { x, y } = headingOf(piece);
  const along = (point.x - piece.x) * x + (point.y - piece.y) * y;
  return { x: piece.x + x * along, y: piece.y + y * along };
}
