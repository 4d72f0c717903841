import type { Point } from '@route-distance/contract';
import type { Feature, FeatureCollection } from 'geojson';
import { shallow } from 'zustand/vanilla/shallow';
import type { PlacedRun } from '../../domain/line/line-index';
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
 * The map sources of one route. Its last run and its dots are a source of their
 * own, so that adding a point sends the map only those.
 */
export function createRouteSources() {
  const [body, tail, numbers] = [
    createSource(),
    createSource(),
    createSource(),
  ];
  const known = new WeakMap<readonly Point[], Feature[]>();

  return (marks: RouteMarks, look: MarkLook) => {
    const { color, editable, lifted } = look;
    function featuresOf(path: readonly Point[]) {
      if (known.get(path)?.[0]?.properties?.color !== color)
        known.set(path, lineFeatures(path, { color }));
      return known.get(path)!;
    }
    const linesOf = (runs: readonly PlacedRun[]) =>
      runs.flatMap((run) => pathsLeftOf(run, lifted)).flatMap(featuresOf);

    const earlier = marks.line.runs.slice(0, -1);
    const hasGap = earlier.some((run) => liftsFrom(run, lifted).length > 0);
    const kilometres = lifted ? [] : marks.kilometres;
    return {
      'route-body': body(
        [color, hasGap && lifted, ...earlier.map(({ run }) => run)],
        () => linesOf(earlier),
      ),
      'route-tail': tail([marks, color, editable, lifted], () => [
        ...linesOf(marks.line.runs.slice(-1)),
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
