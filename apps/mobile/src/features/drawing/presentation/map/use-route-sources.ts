import type { Point } from '@route-distance/contract';
import type { Feature, FeatureCollection } from 'geojson';
import { useMemo, useRef } from 'react';
import { shallow } from 'zustand/shallow';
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

/** Like `useMemo`, for a list of inputs whose length varies. */
export function useCollection(
  inputs: readonly unknown[],
  build: () => Feature[],
) {
  const last = useRef<{ inputs: readonly unknown[]; data: FeatureCollection }>(
    undefined,
  );
  if (!last.current || !shallow(last.current.inputs, inputs)) {
    const features = build();
    const data = features.length > 0 ? collect(features) : NOTHING;
    last.current = { inputs, data };
  }
  return last.current.data;
}

/**
 * The map sources of one route. Its last run and its dots are a source of their
 * own, so that adding a point sends the map only those.
 */
export function useRouteSources(marks: RouteMarks, look: MarkLook) {
  const { color, editable, lifted } = look;
  const featuresOf = useMemo(() => {
    const known = new WeakMap<readonly Point[], Feature[]>();
    return (path: readonly Point[]) => {
      if (!known.has(path)) known.set(path, lineFeatures(path, { color }));
      return known.get(path)!;
    };
  }, [color]);
  const linesOf = (runs: readonly PlacedRun[]) =>
    runs.flatMap((run) => pathsLeftOf(run, lifted)).flatMap(featuresOf);

  const body = marks.line.runs.slice(0, -1);
  const bodyLifted = body.some((run) => liftsFrom(run, lifted).length > 0);
  const kilometres = lifted ? [] : marks.kilometres;
  return {
    'route-body': useCollection(
      [color, bodyLifted && lifted, ...body.map(({ run }) => run)],
      () => linesOf(body),
    ),
    'route-tail': useCollection([marks, color, editable, lifted], () => [
      ...linesOf(marks.line.runs.slice(-1)),
      ...markFeatures(marks, look),
    ]),
    'route-kilometres': useCollection(
      kilometres.flatMap(({ km, point }) => [km, point.lat, point.lng]),
      () =>
        kilometres.map(({ km, point }) => pointFeature(point, { km: `${km}` })),
    ),
  };
}
