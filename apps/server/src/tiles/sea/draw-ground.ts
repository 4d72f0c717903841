import type { Bounds } from '@route-distance/contract';
import type { Place } from '../../region/extract/node-places';
import type { Survey } from '../../region/extract/survey-extract';
import { CELL_OUTLINE, closeCell, type Ground } from './close-cell';
import { cutCoast } from './cut-coast';
import { gridOver, type Grid } from './grid';
import { joinCoast } from './join-coast';
import { isRing } from './plane';
import { spreadGround } from './spread-ground';

/** A coast that stops this near the box, about 100 m, was simply cut there. */
const EDGE_DEGREES = 0.001;

/**
 * Works out land and sea from an extract's coastline, as rings to be painted
 * in the order land, sea, island. It goes cell by cell, so a fault in the
 * coastline spoils one cell and an extract of any shape will do. Where the
 * extract says nothing, nothing is painted and the world backdrop shows.
 */
export function drawGround({ coast, streets, ways }: Survey, box: Bounds) {
  const grid = gridOver(box);
  const cellOf = (place: Place) => grid.cellAt(grid.toGrid(place));
  const lines = joinCoast(coast);
  const coastCells = cutCoast(lines, grid);
  const { streetCells, streetsByCell } = sortStreets(streets, grid, coastCells);

  const sea: Place[][] = [];
  const island: Place[][] = [];
  const unclosed: Place[] = [];
  const coastSides = new Map<number, Ground[]>();
  const placed = (cell: number, rings: Place[][] = []) =>
    rings.map((ring) => ring.map((place) => grid.toDegrees(cell, place)));
  for (const [cell, pieces] of coastCells) {
    const neighbours = grid.neighboursOf(cell);
    const boxSides = [0, 1, 2, 3].filter(
      (side) => neighbours[side] === undefined,
    );
    const closed = closeCell(pieces, streetsByCell.get(cell)!, boxSides);
    sea.push(...placed(cell, closed?.seas));
    island.push(...placed(cell, closed?.islands));
    coastSides.set(cell, closed?.sides ?? Array<Ground>(4).fill('unknown'));
    if (!closed) unclosed.push(grid.toDegrees(cell, pieces[0]![0]!));
  }

  const landCells = new Set(coastCells.keys());
  for (const place of ways) {
    const cell = cellOf(place);
    if (cell !== undefined) landCells.add(cell);
  }
  for (const [cell, ground] of spreadGround(coastSides, grid, streetCells)) {
    if (ground === 'land') landCells.add(cell);
    if (ground === 'sea') sea.push(...placed(cell, [CELL_OUTLINE]));
  }

  return {
    rings: { land: mergeRows(landCells, grid), sea, island },
    /** A place in each cell that is left as land for want of a sound coast. */
    unclosed,
    /** Where the coastline stops well inside the box. */
    looseEnds: lines
      .filter((line) => !isRing(line))
      .flatMap((line) => [line[0]!, line.at(-1)!])
      .filter(([lng, lat]) =>
        [EDGE_DEGREES, -EDGE_DEGREES].every(
          (by) => cellOf([lng + by, lat + by]) !== undefined,
        ),
      ),
  };
}

/** Finds the cells with streets, and keeps the streets of the coast's cells. */
function sortStreets(
  streets: Iterable<Place>,
  grid: Grid,
  coastCells: Map<number, unknown>,
) {
  const streetCells = new Set<number>();
  const streetsByCell = new Map<number, Place[]>();
  for (const cell of coastCells.keys()) streetsByCell.set(cell, []);
  for (const street of streets) {
    const [x, y] = grid.toGrid(street);
    const cell = grid.cellAt([x, y]);
    if (cell === undefined) continue;
    streetCells.add(cell);
    streetsByCell.get(cell)?.push([x % 1, y % 1]);
  }
  return { streetCells, streetsByCell };
}

/** One rectangle for each run of cells from west to east. */
function mergeRows(cells: Set<number>, grid: Grid): Place[][] {
  const beside = (cell: number, side: number) =>
    cells.has(grid.neighboursOf(cell)[side] ?? -1);
  return [...cells]
    .filter((cell) => !beside(cell, 3))
    .map((first) => {
      let length = 1;
      while (beside(first + length - 1, 1)) length++;
      return CELL_OUTLINE.map(([x, y]) =>
        grid.toDegrees(first, [x * length, y]),
      );
    });
}
