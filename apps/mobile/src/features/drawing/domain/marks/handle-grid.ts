import type { Point } from '@route-distance/contract';
import { mercatorY, worldSize } from '@/core/map/viewport';

/** A vertex, or the middle of the leg that starts at `index`. */
export interface Handle {
  readonly kind: 'vertex' | 'midpoint';
  readonly index: number;
  readonly point: Point;
}

export interface Found {
  readonly handle: Handle;
  readonly gapPt: number;
}

const CELL_PT = 64;

export type HandleGrid = ReturnType<typeof createHandleGrid>;

/** Finds handles by place, in a time that does not grow with their number. */
export function createHandleGrid(zoom: number) {
  const world = worldSize(zoom);
  const columns = Math.floor(world / CELL_PT);
  const cellPt = world / columns;
  const cells = new Map<number, { handle: Handle; x: number; y: number }[]>();
  const handles: Handle[] = [];

  const xOf = ({ lng }: Point) => (lng / 360) * world;
  const yOf = ({ lat }: Point) => mercatorY(lat) * world;
  const cellOf = (position: number) => Math.floor(position / cellPt);
  const keyOf = (column: number, row: number) =>
    row * columns + (((column % columns) + columns) % columns);
  const length = (east: number, south: number) =>
    Math.hypot(east - world * Math.round(east / world), south);

  return {
    handles: handles as readonly Handle[],
    /** How far apart two points are on screen. */
    gapPt: (a: Point, b: Point) => length(xOf(a) - xOf(b), yOf(a) - yOf(b)),
    add(handle: Handle) {
      const x = xOf(handle.point);
      const y = yOf(handle.point);
      const key = keyOf(cellOf(x), cellOf(y));
      cells.set(key, [...(cells.get(key) ?? []), { handle, x, y }]);
      handles.push(handle);
    },
    nearest(point: Point, reachPt: number): Found | undefined {
      const x = xOf(point);
      const y = yOf(point);
      let best: Found | undefined;
      for (let row = cellOf(y - reachPt); row <= cellOf(y + reachPt); row++) {
        for (
          let column = cellOf(x - reachPt);
          column <= cellOf(x + reachPt);
          column++
        ) {
          cells.get(keyOf(column, row))?.forEach((entry) => {
            const gapPt = length(entry.x - x, entry.y - y);
            if (gapPt <= (best?.gapPt ?? reachPt))
              best = { handle: entry.handle, gapPt };
          });
        }
      }
      return best;
    },
  };
}
