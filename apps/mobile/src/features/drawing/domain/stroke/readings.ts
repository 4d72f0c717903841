import type { Bead } from './beads';
import { extendPiece, startPiece, type Piece } from './piece';
import { T } from './tune';

/** One way to split the unsettled beads into straight pieces. */
export interface Reading {
  readonly closed: readonly Piece[];
  readonly open: Piece;
  readonly closedCost: number;
}

const costOf = (reading: Reading) => reading.closedCost + reading.open.misfit;

export function cheapest(readings: readonly Reading[]): Reading {
  return readings.reduce((a, b) => (costOf(b) < costOf(a) ? b : a));
}

export function readOn(
  readings: readonly Reading[],
  bead: Bead,
  turnCost: number,
): Reading[] {
  if (readings.length === 0)
    return [{ closed: [], open: startPiece(bead), closedCost: 0 }];
  const best = cheapest(readings);
  const next = readings.map(({ closed, open, closedCost }) => ({
    closed,
    open: extendPiece(open, bead),
    closedCost,
  }));
  if (next.length >= T.beam) {
    next.splice(
      next.indexOf(next.reduce((a, b) => (costOf(b) > costOf(a) ? b : a))),
      1,
    );
  }
  next.push({
    closed: [...best.closed, best.open],
    open: startPiece(bead),
    closedCost: costOf(best) + turnCost,
  });
  return next;
}
