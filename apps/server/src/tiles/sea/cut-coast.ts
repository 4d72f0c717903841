import type { Place } from '../../region/extract/node-places';
import type { Grid } from './grid';
import { isRing } from './plane';

/**
 * Cuts the coast at the grid's lines. Each cell's pieces are in its own
 * coordinates, so that a cut end has an exact 0 or 1.
 */
export function cutCoast(lines: Place[][], grid: Grid) {
  const cells = new Map<number, Place[][]>();
  for (const line of lines) {
    const pieces = cutLine(line.map(grid.toGrid));
    if (isRing(line) && pieces.length > 1) {
      const first = pieces[0]!;
      first.places = [...pieces.pop()!.places, ...first.places.slice(1)];
    }
    for (const { corner, places } of pieces) {
      const cell = grid.cellAt(corner);
      if (cell === undefined) continue;
      if (!cells.has(cell)) cells.set(cell, []);
      cells.get(cell)!.push(places);
    }
  }
  return cells;
}

function cutLine(line: Place[]) {
  let from = line[0]!;
  let corner: Place = [Math.floor(from[0]), Math.floor(from[1])];
  const inCell = ([x, y]: Place): Place => [x - corner[0], y - corner[1]];
  const pieces = [{ corner, places: [inCell(from)] }];

  for (const to of line.slice(1)) {
    /** Where the leg leaves the cell along one axis, as a share of the leg. */
    const exitAlong = (axis: 0 | 1) => {
      const step = Math.sign(Math.floor(to[axis]) - corner[axis]);
      const edge = corner[axis] + Math.max(step, 0);
      const share = step
        ? (edge - from[axis]) / (to[axis] - from[axis])
        : Infinity;
      return { axis, step, edge, share };
    };
    for (;;) {
      const [across, up] = [exitAlong(0), exitAlong(1)];
      const { axis, step, edge, share } = across.share < up.share ? across : up;
      if (!step) break;
      const cut: Place = [
        from[0] + share * (to[0] - from[0]),
        from[1] + share * (to[1] - from[1]),
      ];
      cut[axis] = edge;
      pieces.at(-1)!.places.push(inCell(cut));
      corner = [...corner];
      corner[axis] += step;
      pieces.push({ corner, places: [inCell(cut)] });
    }
    pieces.at(-1)!.places.push(inCell(to));
    from = to;
  }
  return pieces;
}
