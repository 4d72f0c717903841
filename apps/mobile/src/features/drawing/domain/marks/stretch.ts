import {
  pointBetween,
  pointsAlong,
  type Point,
  type Segment,
} from '@route-distance/contract';
import { metresPerPoint } from '@/core/map/scale';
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
  /** Adds a handle if there is room. Gives its gap to the one in its place. */
  function offer(kind: Handle['kind'], index: number, point: Point): number {
    const taken =
      grid.nearest(point, HANDLE_SPACING_PT) ??
      before?.grid.nearest(point, HANDLE_SPACING_PT);
    if (!taken) grid.add({ kind, index, point });
    return taken?.gapPt ?? 0;
  }

  const kilometres: KilometreMark[] = [];
  const longLegs: Segment[] = [];
  let endM = before?.endM ?? 0;
  /** Up to this distance the route cannot have left the last handle's room. */
  let crowdedM = -1;
  for (const segment of segments) {
    const { fromIdx, kind, geometry, lengthM } = segment;
    const from = geometry[0]!;
    if (endM > crowdedM) {
      const roomPt = HANDLE_SPACING_PT - offer('vertex', fromIdx, from);
      crowdedM =
        endM + roomPt * metresPerPoint({ lat: from.lat, zoom: scale.zoom });
    }
    const firstM = (Math.floor(endM / scale.stepM) + 1) * scale.stepM;
    if (firstM <= endM + lengthM)
      kilometres.push(...kilometresOn(segment, endM, firstM, scale.stepM));
    endM += lengthM;
    if (
      kind === 'straight' &&
      endM > crowdedM &&
      grid.gapPt(from, geometry[1]!) > MIDPOINT_LEG_PT
    )
      longLegs.push(segment);
  }
  for (const { fromIdx, geometry } of longLegs) {
    offer('midpoint', fromIdx, pointBetween(geometry[0]!, geometry[1]!, 0.5));
  }
  return { segments, grid, kilometres, endM };
}

/** The marks on a segment that starts at `startM`, from `firstM` on. */
function kilometresOn(
  { geometry, lengthM }: Segment,
  startM: number,
  firstM: number,
  stepM: number,
): KilometreMark[] {
  const dueM: number[] = [];
  for (let m = firstM; m <= startM + lengthM; m += stepM) dueM.push(m);
  return pointsAlong(
    geometry,
    dueM.map((m) => m - startM),
  ).map((point, i) => ({ km: dueM[i]! / 1000, point }));
}
