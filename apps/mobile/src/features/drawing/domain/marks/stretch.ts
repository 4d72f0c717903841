import {
  pointBetween,
  pointsAlong,
  type Point,
  type Segment,
} from '@route-distance/contract';
import { createHandleGrid, type Handle, type HandleGrid } from './handle-grid';

/** Handles closer than this could not be told apart by a finger. */
export const HANDLE_SPACING_PT = 28;
const MIDPOINT_LEG_PT = 88;

export interface KilometreMark {
  readonly km: number;
  readonly point: Point;
}

/** A run of segments with the marks that show on it at one zoom. */
export interface Stretch {
  readonly segments: readonly Segment[];
  readonly grid: HandleGrid;
  readonly kilometres: readonly KilometreMark[];
  /** The distance from the route's start to this stretch's end. */
  readonly endM: number;
}

export interface MarkScale {
  readonly zoom: number;
  /** The distance between kilometre marks. */
  readonly stepM: number;
}

/** `ends` always show; other handles give way to them and to `before`'s. */
export function markStretch(
  segments: readonly Segment[],
  scale: MarkScale,
  { ends, before }: { ends: readonly Handle[]; before?: Stretch },
): Stretch {
  const grid = createHandleGrid(scale.zoom);
  ends.forEach(grid.add);
  const offer = (kind: Handle['kind'], index: number, point: Point) => {
    if (
      grid.nearest(point, HANDLE_SPACING_PT) ||
      before?.grid.nearest(point, HANDLE_SPACING_PT)
    )
      return;
    grid.add({ kind, index, point });
  };

  const kilometres: KilometreMark[] = [];
  let endM = before?.endM ?? 0;
  for (const { fromIdx, geometry, lengthM } of segments) {
    offer('vertex', fromIdx, geometry[0]!);
    const dueM: number[] = [];
    const firstM = (Math.floor(endM / scale.stepM) + 1) * scale.stepM;
    for (let m = firstM; m <= endM + lengthM; m += scale.stepM) dueM.push(m);
    if (dueM.length > 0) {
      const places = pointsAlong(
        geometry,
        dueM.map((m) => m - endM),
      );
      places.forEach((point, i) =>
        kilometres.push({ km: dueM[i]! / 1000, point }),
      );
    }
    endM += lengthM;
  }
  for (const { fromIdx, kind, geometry } of segments) {
    if (
      kind === 'straight' &&
      grid.gapPt(geometry[0]!, geometry[1]!) > MIDPOINT_LEG_PT
    ) {
      offer('midpoint', fromIdx, pointBetween(geometry[0]!, geometry[1]!, 0.5));
    }
  }
  return { segments, grid, kilometres, endM };
}
