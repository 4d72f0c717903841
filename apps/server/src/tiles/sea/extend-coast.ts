import type { Place } from '../../region/extract/node-places';
import { crosses } from './plane';

/** A coast's heading is taken over this share of a cell, to pass over coves. */
const HEADING_REACH = 0.3;

export const isOnEdge = (place: Place) =>
  place.some((value) => value === 0 || value === 1);

/**
 * Runs each end that stops inside the cell on to its edge, turned towards the
 * sea by `turn` radians. Gives nothing if that would cross the coast.
 */
export function extendCoast(
  pieces: Place[][],
  turn: number,
): Place[][] | undefined {
  const extended = pieces.map((piece) => [...piece]);
  for (const piece of extended) {
    // Seen from the other end, the sea is on the other hand.
    for (const hand of [1, -1]) {
      const end = piece.at(-1)!;
      if (!isOnEdge(end)) {
        const edge = edgeAhead(end, headingOf(piece) - hand * turn);
        if (extended.some((line) => crosses(end, edge, line))) return undefined;
        piece.push(edge);
      }
      piece.reverse();
    }
  }
  return extended;
}

function headingOf(piece: Place[]): number {
  const [x, y] = piece.at(-1)!;
  const [backX, backY] =
    piece.findLast(
      (place) => Math.hypot(x - place[0], y - place[1]) > HEADING_REACH,
    ) ?? piece[0]!;
  return Math.atan2(y - backY, x - backX);
}

function edgeAhead([x, y]: Place, heading: number): Place {
  const [east, north] = [Math.cos(heading), Math.sin(heading)];
  const [edgeX, edgeY] = [Number(east > 0), Number(north > 0)];
  const across = Math.abs((edgeX - x) / east);
  const up = Math.abs((edgeY - y) / north);
  return across < up ? [edgeX, y + across * north] : [x + up * east, edgeY];
}
