import type { Point } from '@route-distance/contract';
import { metresPerPoint, roundStepBelow } from '@/core/map/scale';
import { toScreen, type Viewport } from '@/core/map/viewport';
import type { LineIndex, PlacedRun } from '../line/line-index';
import { spotAlong } from '../line/line-spot';
import { createSpacingGrid } from './spacing-grid';

/** Along the line, marks are at least 0.4 of this apart on screen. */
const STEP_PT = 140;
const MOST_MARKS = 500;
/** Any closer to another mark, or to an end, and one could not be read. */
const CLEAR_PT = 20;

export interface KilometreMark {
  readonly km: number;
  readonly point: Point;
}

/** The marks on some of a line's runs. There are fewer when zoomed out. */
export function markKilometres(
  line: LineIndex,
  runs: readonly PlacedRun[],
  view: Viewport,
): KilometreMark[] {
  const { points, distanceM } = line.route;
  if (runs.length === 0) return [];
  const perPoint = metresPerPoint({ lat: points[0]!.lat, zoom: view.zoom });
  const stepM = roundStepBelow(
    Math.max(1000, STEP_PT * perPoint, distanceM / MOST_MARKS),
  );
  const grid = createSpacingGrid(CLEAR_PT);
  for (const end of [points[0]!, points.at(-1)!]) grid.add(toScreen(view, end));

  const marks: KilometreMark[] = [];
  for (const { run, startM } of runs) {
    const firstM = (Math.floor(startM / stepM) + 1) * stepM;
    for (let m = firstM; m <= startM + run.alongM.at(-1)!; m += stepM) {
      const { point } = spotAlong(line, m);
      if (grid.admit(toScreen(view, point)))
        marks.push({ km: m / 1000, point });
    }
  }
  return marks;
}
