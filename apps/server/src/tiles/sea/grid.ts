import type { Bounds } from '@route-distance/contract';
import type { Place } from '../../region/extract/node-places';

/** A cell's height, about 1.7 km. */
export const CELL_DEGREES = 0.015;

/** Keeps round coordinates off the grid's lines. Under a millimetre. */
const INSET_DEGREES = Math.PI * 1e-9;

export type Grid = ReturnType<typeof gridOver>;

/** Divides a box into numbered cells that are roughly square on the ground. */
export function gridOver(box: Bounds) {
  const west = box[0] + INSET_DEGREES;
  const south = box[1] + INSET_DEGREES;
  const width = box[2] - Math.E * INSET_DEGREES - west;
  const height = box[3] - Math.SQRT2 * INSET_DEGREES - south;
  const narrowing = Math.cos(((south + height / 2) * Math.PI) / 180);
  const columns = Math.ceil((width * narrowing) / CELL_DEGREES);
  const rows = Math.ceil(height / CELL_DEGREES);

  /** Gives nothing outside the box. */
  const cellAt = ([x, y]: Place) =>
    x >= 0 && x < columns && y >= 0 && y < rows
      ? Math.floor(y) * columns + Math.floor(x)
      : undefined;
  const cornerOf = (cell: number): Place => [
    cell % columns,
    Math.floor(cell / columns),
  ];

  return {
    cellAt,
    /** From degrees to cells east and north of the box's corner. */
    toGrid: ([lng, lat]: Place): Place => [
      ((lng - west) / width) * columns,
      ((lat - south) / height) * rows,
    ],
    /** From a place in a cell, where each side is 1 long, to degrees. */
    toDegrees(cell: number, [x, y]: Place): Place {
      const [column, row] = cornerOf(cell);
      return [
        west + ((column + x) / columns) * width,
        south + ((row + y) / rows) * height,
      ];
    },
    /** To the north, east, south and west. */
    neighboursOf(cell: number) {
      const [x, y] = cornerOf(cell);
      return [
        cellAt([x, y + 1]),
        cellAt([x + 1, y]),
        cellAt([x, y - 1]),
        cellAt([x - 1, y]),
      ];
    },
  };
}
