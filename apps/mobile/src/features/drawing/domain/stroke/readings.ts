import type { Bead } from './beads';
import { extendPiece, startPiece, type Piece } from './piece';

/** One way to split the unsettled beads into straight pieces. */
export interface Reading {
  readonly closed: readonly Piece[];
  readonly open: Piece;
  /** The misfit of the closed pieces, and the price of each turn. */
  readonly closedCost: number;
}

const MAX_READINGS = 12;

/** A turn must save more misfit, in pt²·ms, than shake alone could. */
const turnCost = (shakePt: number) => 63 + 300 * shakePt ** 2;
const costOf = (reading: Reading) => reading.closedCost + reading.open.misfit;

export function cheapest(readings: readonly Reading[]): Reading {
  return readings.reduce((a, b) => (costOf(b) < costOf(a) ? b : a));
}

/**
 * One step of a beam search: every reading goes straight on through `bead`,
 * the best also tries a turn before it, and the worst is given up.
 */
export function readOn(
  readings: readonly Reading[],
  bead: Bead,
  shakePt: number,
): Reading[] {
  if (readings.length === 0) {
    return [{ closed: [], open: startPiece(bead), closedCost: 0 }];
  }
  const next = readings.map(({ closed, open, closedCost }) => ({
    closed,
    open: extendPiece(open, bead),
    closedCost,
  }));
  if (next.length >= MAX_READINGS) {
    const worst = next.reduce((a, b) => (costOf(b) > costOf(a) ? b : a));
    next.splice(next.indexOf(worst), 1);
  }
  const best = cheapest(readings);
  next.push({
    closed: [...best.closed, best.open],
    open: startPiece(bead),
    closedCost: costOf(best) + turnCost(shakePt),
  });
  return next;
}

/** The readings that begin with `piece`, each without it. */
export function readingsAfter(
  readings: readonly Reading[],
  piece: Piece,
): Reading[] {
  return readings
    .filter(({ closed }) => closed[0] === piece)
    .map(({ closed, open, closedCost }) => ({
      closed: closed.slice(1),
      open,
      closedCost,
    }));
}
