import type { Point } from '@route-distance/contract';
import type { Feature, FeatureCollection } from 'geojson';
import { shallow } from 'zustand/vanilla/shallow';
import type { PlacedRun } from '../../domain/line/line-index';
import type { LineRun } from '../../domain/line/line-run';
import type { RouteMarks } from '../../domain/marks/route-marks';
import {
  collect,
  liftsFrom,
  lineFeatures,
  markFeatures,
  pathsLeftOf,
  pointFeature,
  type MarkLook,
} from './features';

export const NOTHING = collect([]);
const MOST_TAIL_RUNS = 3;

/** A source's data. It is built, and so sent, only when its inputs change. */
export function createSource() {
  let last: { inputs: readonly unknown[]; data: FeatureCollection } | undefined;
  return (inputs: readonly unknown[], build: () => Feature[]) => {
    if (!last || !shallow(last.inputs, inputs)) {
      const features = build();
      last = {
        inputs,
        data: features.length > 0 ? collect(features) : NOTHING,
      };
    }
    return last.data;
  };
}

/**
 * The map sources of one route. Its dots and the runs that changed last are a
 * small source of their own, so that most edits send the map only those.
 */
export function createRouteSources() {
  const [body, tail, numbers] = [
    createSource(),
    createSource(),
    createSource(),
  ];
  const known = new WeakMap<readonly Point[], Feature[]>();
  let inBody = new Set<LineRun>();

  return (marks: RouteMarks, look: MarkLook) => {
    const { color, editable, lifted } = look;
    function featuresOf(path: readonly Point[]) {
      if (known.get(path)?.[0]?.properties?.color !== color)
        known.set(path, lineFeatures(path, { color }));
      return known.get(path)!;
    }
    const linesOf = (runs: readonly PlacedRun[]) =>
      runs.flatMap((run) => pathsLeftOf(run, lifted)).flatMap(featuresOf);

    const { runs } = marks.line;
    const isWhole = (run: PlacedRun) => liftsFrom(run, lifted).length === 0;
    let resting = runs.filter((each) => inBody.has(each.run) && isWhole(each));
    if (
      resting.length < inBody.size ||
      runs.length - resting.length > MOST_TAIL_RUNS
    ) {
      resting = runs.slice(0, -1).filter(isWhole);
      inBody = new Set(resting.map(({ run }) => run));
    }
    const kilometres = lifted ? [] : marks.kilometres;
    return {
      'route-body': body([color, ...inBody], () => linesOf(resting)),
      'route-tail': tail([marks, color, editable, lifted], () => [
        ...linesOf(runs.filter(({ run }) => !inBody.has(run))),
        ...markFeatures(marks, look),
      ]),
      'route-kilometres': numbers(
        kilometres.flatMap(({ km, point }) => [km, point.lat, point.lng]),
        () =>
          kilometres.map(({ km, point }) =>
            pointFeature(point, { km: `${km}` }),
          ),
      ),
    };
  };
}
