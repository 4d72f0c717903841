import type { ScreenPoint } from '@/core/map/viewport';
import type { Bead } from './beads';
import { gap } from './plane';
import { T } from './tune';

/** A run of beads taken as straight; x and y are their weighted mean. */
export interface Piece extends ScreenPoint {
  readonly first: Bead;
  readonly last: Bead;
  readonly weightMs: number;
  readonly xx: number;
  readonly xy: number;
  readonly yy: number;
  readonly reach: number;
  readonly retreat: number;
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
    reach: 0,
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
  const across = (xx + yy - Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy)) / 2;
  const out = gap(piece.first, bead);
  const reach = out > piece.reach ? out : piece.reach;
  const retreat =
    piece.retreat + T.back * bead.weightMs * (reach - out) * (reach - out);
  return {
    x: piece.x + dx * share,
    y: piece.y + dy * share,
    first: piece.first,
    last: bead,
    weightMs,
    xx,
    xy,
    yy,
    reach,
    retreat,
    misfit: across + retreat,
  };
}

/** The unit direction of the fitted line, the way that the finger went. */
export function headingOf({ xx, xy, yy, first, last }: Piece): ScreenPoint {
  if (first === last) return { x: 0, y: 0 };
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  const x = Math.cos(angle);
  const y = Math.sin(angle);
  return x * (last.x - first.x) + y * (last.y - first.y) < 0
    ? { x: -x, y: -y }
    : { x, y };
}

export function ontoPiece(piece: Piece, point: ScreenPoint): ScreenPoint {
  if (piece.first === piece.last) return point;
  const { x, y } = headingOf(piece);
  const along = (point.x - piece.x) * x + (point.y - piece.y) * y;
  return { x: piece.x + x * along, y: piece.y + y * along };
}
