import { pointBetween, type Point } from '@route-distance/contract';
import { metresPerPoint } from '@/core/map/scale';
import { mercatorY, worldSize, type ScreenPoint } from '@/core/map/viewport';
import { worldsToward, type LineRun } from '../line/line-run';
import { GRAB_PT, HANDLE_SPACING_PT, type Handle } from './handle';
import { createSpacingGrid } from './spacing-grid';

/**
 * A handle that a run would show by itself. Its index counts from the run's
 * start, and its position is on the world at this zoom.
 */
export interface RunHandle extends Handle, ScreenPoint {
  /** From 0 on a straight to 2 in a hairpin. Legs come after every vertex. */
  readonly sharpness: number;
}

/** How sharply the line turns at `path[i]`, over a handle's width each way. */
function sharpnessAt(
  run: LineRun,
  previous: LineRun | undefined,
  i: number,
  spanM: number,
): number {
  const { xs, ys, alongM } = run;
  const behind = i === 0 && previous ? previous : run;
  const end = behind === run ? i : behind.xs.length - 1;
  let back = end - 1;
  let ahead = i + 1;
  while (back > 0 && behind.alongM[end]! - behind.alongM[back]! < spanM)
    back -= 1;
  while (ahead < xs.length - 1 && alongM[ahead]! - alongM[i]! < spanM)
    ahead += 1;
  const inX = behind.xs[end]! - behind.xs[back]!;
  const inY = behind.ys[end]! - behind.ys[back]!;
  const outX = xs[ahead]! - xs[i]!;
  const outY = ys[ahead]! - ys[i]!;
  const lengths = Math.sqrt(
    (inX * inX + inY * inY) * (outX * outX + outY * outY),
  );
  return lengths > 0 ? 1 - (inX * outX + inY * outY) / lengths : 0;
}

export const sharpestFirst = (a: RunHandle, b: RunHandle) =>
  b.sharpness - a.sharpness || a.index - b.index;

/** `previous` is the run before; without one, the first vertex is the start. */
export function handlesOfRun(
  run: LineRun,
  previous: LineRun | undefined,
  zoom: number,
): RunHandle[] {
  const world = worldSize(zoom);
  const { path, xs, ys, alongM, vertices } = run;
  const spanM = GRAB_PT * metresPerPoint({ lat: path[0]!.lat, zoom });
  const xOf = ({ lng }: Point) => lng / 360 - worldsToward(run.box, lng / 360);
  const all: RunHandle[] = [];
  /** Of the vertices within one span of each other, only the sharpest is tried. */
  let span = { endM: -1, slot: 0 };
  run.legs.forEach(({ kind }, index) => {
    const from = vertices[index]!;
    const to = vertices[index + 1]!;
    if (index > 0 || previous) {
      const sharpness = sharpnessAt(run, previous, from, spanM);
      if (alongM[from]! > span.endM)
        span = { endM: alongM[from]! + spanM, slot: all.length };
      if (sharpness > (all[span.slot]?.sharpness ?? -1))
        all[span.slot] = {
          kind: 'vertex',
          index,
          point: path[from]!,
          x: xs[from]! * world,
          y: ys[from]! * world,
          sharpness,
        };
    }
    if (kind === 'road' || alongM[to]! - alongM[from]! < spanM) return;
    const lengthPt =
      Math.hypot(xs[to]! - xs[from]!, ys[to]! - ys[from]!) * world;
    if (lengthPt <= 2 * HANDLE_SPACING_PT) return;
    const point = pointBetween(path[from]!, path[to]!, 0.5);
    const x = xOf(point) * world;
    const y = mercatorY(point.lat) * world;
    all.push({ kind: 'leg', index, point, x, y, sharpness: -1 });
  });
  return all
    .sort(sharpestFirst)
    .filter(createSpacingGrid(HANDLE_SPACING_PT).admit);
}
