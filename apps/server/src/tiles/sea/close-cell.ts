import type { Place } from '../../region/extract/node-places';
import { extendCoast, isOnEdge } from './extend-coast';
import { encloses, isAnticlockwise, isRing } from './plane';

export type Ground = 'sea' | 'land' | 'unknown';

export interface ClosedCell {
  readonly seas: Place[][];
  /** Drawn over the seas. */
  readonly islands: Place[][];
  /** What lies all along the north, east, south and west sides. */
  readonly sides: Ground[];
}

/** Clockwise from the north-west. Corner `n` starts side `n`. */
export const CELL_OUTLINE: Place[] = [
  [0, 1],
  [1, 1],
  [1, 0],
  [0, 0],
  [0, 1],
];

/** How a loose end may run on, likeliest first. Positive is seawards. */
const TURNS = [0, 1, 2, -1, 3, -2].map((eighths) => (eighths * Math.PI) / 4);

/**
 * Closes one cell's coast along the cell's edge. Gives nothing if the pieces
 * contradict each other, or would put the cell's streets under water.
 * `boxSides` are its sides on the extract's box, where a cut coast was heading.
 */
export function closeCell(
  pieces: Place[][],
  streets: Place[],
  boxSides: number[],
): ClosedCell | undefined {
  const islands = pieces.filter(isRing);
  const shores = pieces.filter((piece) => !isRing(piece));
  if (shores.length === 0 && !islands.some(isAnticlockwise)) return undefined;
  const isWhole = shores.every(
    (shore) => isOnEdge(shore[0]!) && isOnEdge(shore.at(-1)!),
  );
  // A mapped coast outweighs a stray street; a guessed one does not.
  const mayFlood = isWhole ? streets.length / 2 : 0;

  const guesses = [boxSides, []].flatMap((snapSides) =>
    TURNS.map((turn) => ({ turn, snapSides })),
  );
  for (const guess of isWhole ? guesses.slice(0, 1) : guesses) {
    const extended = extendCoast(shores, guess);
    const closed = extended && closeAlongEdge(extended);
    if (!closed) continue;
    const flooded = streets.filter(
      (street) =>
        closed.seas.some((sea) => encloses(sea, street)) &&
        !islands.some((island) => encloses(island, street)),
    );
    if (flooded.length <= mayFlood) return { ...closed, islands };
  }
}

/** How far clockwise round the edge a place lies, from 0 to 4. */
function roundEdge([x, y]: Place): number {
  if (y === 1) return x;
  if (x === 1) return 2 - y;
  return y === 0 ? 3 - x : 3 + y;
}

/** With the sea on the right, each exit leads clockwise to an entry. */
function closeAlongEdge(shores: Place[][]) {
  if (shores.length === 0) {
    return { seas: [CELL_OUTLINE], sides: Array<Ground>(4).fill('sea') };
  }
  const ends = shores
    .flatMap((shore) => [
      { shore, at: roundEdge(shore[0]!), isExit: false },
      { shore, at: roundEdge(shore.at(-1)!), isExit: true },
    ])
    .sort((a, b) => a.at - b.at);

  const sides = Array<Ground>(4).fill('land');
  const links = new Map<Place[], { corners: Place[]; next: Place[] }>();
  for (const [i, { shore, at, isExit }] of ends.entries()) {
    if (!isExit) continue;
    const entry = ends[i + 1] ?? { ...ends[0]!, at: ends[0]!.at + 4 };
    if (entry.isExit) return undefined;
    const corners = [];
    for (let corner = Math.ceil(at); corner < entry.at; corner++) {
      corners.push(CELL_OUTLINE[corner % 4]!);
      sides[corner % 4] = 'sea';
    }
    links.set(shore, { corners, next: entry.shore });
  }
  for (const { at } of ends) sides[Math.floor(at) % 4] = 'unknown';

  const seas: Place[][] = [];
  for (let shore of shores) {
    const parts: Place[][] = [];
    for (let link; (link = links.get(shore)); shore = link.next) {
      links.delete(shore);
      parts.push(shore, link.corners);
    }
    if (parts.length > 0) seas.push([...parts.flat(), shore[0]!]);
  }
  return { seas, sides };
}
