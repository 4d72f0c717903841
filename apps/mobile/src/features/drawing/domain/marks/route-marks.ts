import { shallow } from 'zustand/vanilla/shallow';
import {
  gap,
  mercatorY,
  toScreen,
  worldSize,
  type ScreenPoint,
  type Viewport,
} from '@/core/map/viewport';
import type { LineIndex } from '../line/line-index';
import {
  overlaps,
  worldsToward,
  type Box,
  type LineRun,
} from '../line/line-run';
import { GRAB_PT, HANDLE_SPACING_PT, type Handle } from './handle';
import { markKilometres, type KilometreMark } from './kilometres';
import { handlesOfRun, sharpestFirst, type RunHandle } from './run-handles';
import { createSpacingGrid } from './spacing-grid';

/** Marks reach one to two times this past the screen, so a pan finds them. */
const MARGIN_PT = 384;

/** What shows on a route in and around one view. */
export interface RouteMarks {
  readonly line: LineIndex;
  /** The start and the end come first, and always show. */
  readonly handles: readonly Handle[];
  readonly kilometres: readonly KilometreMark[];
}

/** It moves in steps, so that most pans leave the marks as they are. */
function markedBox({ lat, lng, zoom, width, height }: Viewport): Box {
  const step = MARGIN_PT / worldSize(zoom);
  const edge = (middle: number, outPt: number) =>
    Math.round(middle / step + outPt / MARGIN_PT + 1.5 * Math.sign(outPt)) *
    step;
  return {
    left: edge(lng / 360, -width / 2),
    right: edge(lng / 360, width / 2),
    top: edge(mercatorY(lat), -height / 2),
    bottom: edge(mercatorY(lat), height / 2),
  };
}

/** Gives a function that marks a line, redoing only what has changed. */
export function createRouteMarker() {
  const known = new WeakMap<
    LineRun,
    { zoom: number; first: boolean; handles: RunHandle[] }
  >();
  let last: { marks: RouteMarks; box: Box } | undefined;

  function ofRun(run: LineRun, previous: LineRun | undefined, zoom: number) {
    const found = known.get(run);
    if (found?.zoom === zoom && found.first === !previous) return found.handles;
    const handles = handlesOfRun(run, previous, zoom);
    known.set(run, { zoom, first: !previous, handles });
    return handles;
  }

  function chooseHandles({ route, runs }: LineIndex, box: Box, zoom: number) {
    const world = worldSize(zoom);
    const grid = createSpacingGrid(HANDLE_SPACING_PT);
    const { points } = route;
    const ends = [0, points.length - 1]
      .slice(0, points.length)
      .map((index): Handle => ({
        kind: 'vertex',
        index,
        point: points[index]!,
      }));
    for (const { point } of ends) {
      const x = point.lng / 360 - worldsToward(box, point.lng / 360);
      grid.add({ x: x * world, y: mercatorY(point.lat) * world });
    }

    const offered: RunHandle[] = [];
    runs.forEach(({ run, firstLeg }, i) => {
      if (!overlaps(run.box, box)) return;
      const shift = worldsToward(run.box, (box.left + box.right) / 2) * world;
      for (const handle of ofRun(run, runs[i - 1]?.run, zoom)) {
        const { kind, point, y, sharpness } = handle;
        const x = handle.x + shift;
        const index = firstLeg + handle.index;
        const inside =
          x >= box.left * world &&
          x <= box.right * world &&
          y >= box.top * world &&
          y <= box.bottom * world;
        if (inside) offered.push({ kind, index, point, x, y, sharpness });
      }
    });
    return [...ends, ...offered.sort(sharpestFirst).filter(grid.admit)];
  }

  return (line: LineIndex, view: Viewport): RouteMarks => {
    const box = markedBox(view);
    if (last?.marks.line === line && shallow(last.box, box)) return last.marks;
    const runs = line.runs.filter(({ run }) => overlaps(run.box, box));
    const marks = {
      line,
      handles: chooseHandles(line, box, view.zoom),
      kilometres: markKilometres(line, runs, view),
    };
    last = { marks, box };
    return marks;
  };
}

/** The nearest of these handles that a finger can take, if any. */
export function handleAt(
  handles: readonly Handle[],
  view: Viewport,
  at: ScreenPoint,
): Handle | undefined {
  let nearest: Handle | undefined;
  let nearestPt = GRAB_PT;
  for (const handle of handles) {
    const gapPt = gap(toScreen(view, handle.point), at);
    if (gapPt <= nearestPt) [nearest, nearestPt] = [handle, gapPt];
  }
  return nearest;
}
