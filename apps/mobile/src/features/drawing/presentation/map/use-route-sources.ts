import type { FeatureCollection } from 'geojson';
import { useMemo, useRef } from 'react';
import { shallow } from 'zustand/shallow';
import { isClosed } from '../../domain/draft';
import { legsOf } from '../../domain/handle-edits';
import type { Handle } from '../../domain/marks/handle-grid';
import type { RouteMarks } from '../../domain/marks/route-marks';
import { collect, spot, stretchFeatures } from './features';

const MEMO_LABEL_LENGTH = 18;
export const NOTHING = collect([]);

/** Like `useMemo`, for a list of inputs whose length varies. */
export function useCollection(
  inputs: readonly unknown[],
  build: () => FeatureCollection,
) {
  const last = useRef<{ inputs: readonly unknown[]; data: FeatureCollection }>(
    undefined,
  );
  if (!last.current || !shallow(last.current.inputs, inputs))
    last.current = { inputs, data: build() };
  return last.current.data;
}

function labelOf(text: string): string {
  const letters = Array.from(text.replace(/\s+/g, ' '));
  return letters.length > MEMO_LABEL_LENGTH
    ? `${letters.slice(0, MEMO_LABEL_LENGTH).join('')}…`
    : letters.join('');
}

/** The map sources of one route. Each is rebuilt only when it changes. */
export function useRouteSources(
  marks: RouteMarks,
  look: { color: string; editable: boolean; lifted?: Handle },
) {
  const { route, body, tail } = marks;
  const { color, editable, lifted } = look;
  const gap = useMemo(
    () => lifted && { legs: legsOf(route, lifted).legs, point: lifted.point },
    [route, lifted],
  );
  const endIndex = route.points.length - 1;
  const pins = route.memos.map(({ pointIdx }) => route.points[pointIdx]!);
  const kilometres = gap ? [] : [...body.kilometres, ...tail.kilometres];
  const texts = route.memos.map(({ text }) => text);

  return {
    'route-body': useCollection(
      [body.segments.length && body, color, gap],
      () => collect(stretchFeatures(body, { color, editable, gap })),
    ),
    'route-tail': useCollection([tail, color, gap], () =>
      collect(
        stretchFeatures(tail, {
          color,
          editable,
          gap,
          endIndex,
          closed: isClosed(route),
        }),
      ),
    ),
    'route-pins': useCollection(pins, () =>
      collect(pins.map((point) => spot(point, {}))),
    ),
    'route-words': useCollection(
      [
        ...pins,
        ...texts,
        ...kilometres.flatMap(({ km, point }) => [km, point.lat, point.lng]),
      ],
      () =>
        collect([
          ...kilometres.map(({ km, point }) => spot(point, { km: String(km) })),
          ...pins.map((point, i) => spot(point, { memo: labelOf(texts[i]!) })),
        ]),
    ),
  };
}
