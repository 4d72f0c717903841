import type { Place } from '../../region/extract/node-places';
import { crosses } from './plane';

/** A coast's heading is taken over this share of a cell, to pass over coves. */
const HEADING_REACH = 0.3;
const SNAP_REACH = 0.15;

export const isOnEdge = (place: Place) =>
  place.some((value) => value === 0 || value === 1);

/**
 * Runs each end that stops inside the cell on to its edge: straight to one of
 * `snapSides` if that is near, and else ahead, turned towards the sea by `turn`
 * radians. Gives nothing if that would cross the coast.
 */
export function extendCoast(
  pieces: Place[][],
  { turn, snapSides }: { turn: number; snapSides: number[] },
): Place[][] | undefined {
  const extended = pieces.map((piece) => [...piece]);
  for (const piece of extended) {
    // Seen from the other end, the sea is on the other hand.
    for (const hand of [1, -1]) {
      const end = piece.at(-1)!;
      if (!isOnEdge(end)) {
        const gapTo = ([x, y]: Place) => Math.hypot(x - end[0], y - end[1]);
        const edge = snapSides
          .map((side) => edgeAhead(end, ((1 - side) * Math.PI) / 2))
          .filter((near) => gapTo(near) < SNAP_REACH)
          .sort((a, b) => gapTo(a) - gapTo(b))
          .concat([edgeAhead(end, headingOf(piece) - hand * turn)])
          .find((to) => !extended.some((line) => crosses(end, to, line)));
        if (!edge) return undefined;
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
