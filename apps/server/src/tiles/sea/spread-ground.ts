import type { Ground } from './close-cell';
import type { Grid } from './grid';

/**
 * Cells this far from the coast are filled too: far enough to hide the world
 * backdrop's coarse shore, and no farther, as an unmapped shore may lie there.
 */
const REACH_CELLS = 2;

/** Where two claim a cell, the earlier wins. */
const CAUTION: Ground[] = ['unknown', 'land', 'sea'];

/** Carries what lies along each side of the coast's cells to the cells beyond. */
export function spreadGround(
  coastSides: Map<number, Ground[]>,
  grid: Grid,
  streetCells: Set<number>,
): Map<number, Ground> {
  const grounds = new Map<number, Ground>();
  let front = coastSides;
  for (let step = 0; step < REACH_CELLS; step++) {
    const reached = new Map<number, Ground[]>();
    for (const claim of CAUTION) {
      for (const [from, sides] of front) {
        grid.neighboursOf(from).forEach((cell, side) => {
          if (cell === undefined || sides[side] !== claim) return;
          if (coastSides.has(cell) || grounds.has(cell)) return;
          const ground =
            claim === 'sea' && streetCells.has(cell) ? 'unknown' : claim;
          grounds.set(cell, ground);
          reached.set(cell, Array<Ground>(4).fill(ground));
        });
      }
    }
    front = reached;
  }
  return grounds;
}
