import {
  LIMITS,
  pathLengthM,
  roundPoint,
  type Point,
} from '@route-distance/contract';
import type { Touch } from '@/core/map/touch';
import { gap, toGround, toScreen, type ScreenPoint } from '@/core/map/viewport';
import { notify } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { isClosed } from '../draft';
import { appendPoints } from '../edits/add-points';
import { AWAY_PT, hasLeftStart, SNAP_PT } from '../landing';
import type { Line } from '../live';
import { pathOnScreen } from '../marks/drawn-path';
import { spaceOut } from '../stroke/ground-spacing';
import { isTooSmallToTrust } from '../stroke/small-stroke';
import { createStrokeCleaner } from '../stroke/stroke-cleaner';
import type { Workbench } from '../workbench';
import type { Motion } from './motion';

/** A second finger within this time means that the user is moving the map. */
export const TWO_FINGER_MS = 150;
/** Ink is set aside in runs of this many points, and not drawn again. */
const RUN_POINTS = 16;

/** Draws a stroke on from the route's end. The route changes only at the end. */
export function startTrace(
  { drafts, camera, live, tick }: Workbench,
  from: Touch,
): Motion {
  const view = camera.viewport();
  const draft = drafts.draft();
  const tab = drafts.activeTab();
  const cleaner = createStrokeCleaner();
  const onGround = (at: ScreenPoint) => roundPoint(toGround(view, at));

  /** The stroke's final points, after the route's end if there is one. */
  const kept = draft.points.slice(-1);
  const inherited = kept.length;
  const room = LIMITS.routePoints - draft.points.length;
  let keptM = 0;
  let runs: readonly Line[] = [];
  let ending = { drop: 0, add: [] as Point[] };
  let away = hasLeftStart(draft, view);
  let snapped = false;
  let over = false;

  const addedCount = () =>
    kept.length - inherited - ending.drop + ending.add.length;

  /** A finger that just misses the route's end must not add the way there and back. */
  function pastEnd(points: readonly ScreenPoint[]): readonly ScreenPoint[] {
    if (inherited === 0 || kept.length > inherited) return points;
    const end = toScreen(view, kept[0]!);
    const first = points.findIndex((at) => gap(at, end) > SNAP_PT);
    return first < 0 ? [] : points.slice(first);
  }

  function settle(points: readonly ScreenPoint[]) {
    const { add } = spaceOut(kept, pastEnd(points).map(onGround), {
      final: false,
    });
    keptM += pathLengthM([...kept.slice(-1), ...add]);
    kept.push(...add);
    const next = runs.length * RUN_POINTS;
    if (kept.length > next + 2 * RUN_POINTS) {
      runs = [
        ...runs,
        pathOnScreen(view, kept.slice(next, next + RUN_POINTS + 1)),
      ];
    }
  }

  /** The start, if lifting the finger here would close the loop. */
  function snapTarget(finger: Touch, tailCount: number): Point | undefined {
    const start = draft.points[0] ?? kept[0];
    if (!start || isClosed(draft)) return undefined;
    const gapPt = gap(toScreen(view, start), finger);
    away ||= gapPt > AWAY_PT;
    const count = draft.points.length + kept.length - inherited + tailCount - 1;
    return away && gapPt <= SNAP_PT && count > 2 ? start : undefined;
  }

  function move(touch: Touch) {
    if (over) return;
    const { settled, tail } = cleaner.push(touch);
    settle(settled);
    const start = snapTarget(touch, tail.length);
    if (start && !snapped) tick();
    snapped = start !== undefined;
    const rest = pastEnd(tail.slice(0, -1)).map(onGround);
    ending = spaceOut(kept, [...rest, start ?? onGround(tail.at(-1)!)], {
      final: true,
    });

    const keptEnd = Math.max(0, kept.length - ending.drop - 1);
    const end = [...kept.slice(keptEnd, keptEnd + 1), ...ending.add];
    live.show({
      distanceM:
        draft.distanceM +
        keptM -
        pathLengthM(kept.slice(keptEnd)) +
        pathLengthM(end),
      ink: {
        settled: runs,
        lines: [
          pathOnScreen(view, [
            ...kept.slice(runs.length * RUN_POINTS, keptEnd),
            ...end,
          ]),
        ],
        ring: start && { at: toScreen(view, start), kind: 'snap' },
      },
    });
    if (addedCount() > room) keep();
  }

  function keep() {
    if (over) return;
    over = true;
    const added = [
      ...kept.slice(inherited, kept.length - ending.drop),
      ...ending.add,
    ];
    live.release();
    if (drafts.apply(appendPoints(added.slice(0, room)), tab)) tick();
    if (added.length > room) {
      notify({ tone: 'error', ...strings.drawing.refusals['too-many-points'] });
    } else if (isTooSmallToTrust(added.map((point) => toScreen(view, point)))) {
      notify({ tone: 'info', ...strings.drawing.zoomHint });
    }
  }

  return {
    move,
    finish(touch) {
      move(touch);
      keep();
    },
    interrupt(by) {
      if (!over && by && by.timeMs - from.timeMs <= TWO_FINGER_MS) live.clear();
      else keep();
    },
  };
}
