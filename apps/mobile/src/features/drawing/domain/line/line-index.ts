import type { MeasuredOutline, Segment } from '@route-distance/contract';
import { projectRun, type LineRun } from './line-run';

const RUN_POINTS = { least: 16, most: 64 };
/** A longer run could reach round the world and meet itself. */
const LONGEST_RUN_M = 2e6;

export interface PlacedRun {
  readonly run: LineRun;
  /** The index of its first leg, and that leg's distance from the start. */
  readonly firstLeg: number;
  readonly startM: number;
}

/** A route's line in short runs, so that an edit or a search touches few. */
export interface LineIndex {
  readonly route: MeasuredOutline;
  readonly runs: readonly PlacedRun[];
}

/** Takes over from `before` every run that has not changed. */
export function indexLine(
  route: MeasuredOutline,
  before?: LineIndex,
): LineIndex {
  if (before?.route === route) return before;
  const { segments } = route;
  const known = new Map(
    before?.runs.map(({ run }) => [run.legs[0]!.geometry, run]),
  );
  const growing = before?.runs.at(-1)?.run;

  function knownRunAt(first: number): LineRun | undefined {
    const run = known.get(segments[first]!.geometry);
    const isWhole = run?.legs.every(
      ({ geometry }, i) => geometry === segments[first + i]?.geometry,
    );
    const mayGrow =
      run === growing &&
      isWhole &&
      run!.path.length <= RUN_POINTS.most &&
      first + run!.legs.length < segments.length;
    return isWhole && !mayGrow ? run : undefined;
  }

  /** A new run ends where a known one begins, but takes in a short one. */
  function legsFrom(first: number): Segment[] {
    let [end, points, lengthM] = [first, 0, 0];
    do {
      points += segments[end]!.geometry.length - 1;
      lengthM += segments[end]!.lengthM;
      end += 1;
    } while (
      end < segments.length &&
      points < RUN_POINTS.most &&
      lengthM < LONGEST_RUN_M &&
      (known.get(segments[end]!.geometry)?.path.length ?? 0) < RUN_POINTS.least
    );
    return segments.slice(first, end);
  }

  const runs: PlacedRun[] = [];
  for (let firstLeg = 0, startM = 0; firstLeg < segments.length;) {
    const run = knownRunAt(firstLeg) ?? projectRun(legsFrom(firstLeg));
    runs.push({ run, firstLeg, startM });
    firstLeg += run.legs.length;
    startM += run.alongM.at(-1)!;
  }
  return { route, runs };
}
