import {
  distanceM,
  isSamePoint,
  LIMITS,
  type Point,
} from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import { dismiss, notify, type Notice } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { appendPoints, appendRoad } from '../edits/add-points';
import type { Edit } from '../edits/edit';
import { movePoint } from '../edits/move-point';
import { findLeg, type NoLeg } from './find-leg';
import type { FoundLeg } from './join-road';
import {
  meetsOtherRoute,
  untilPointsAreFree,
  type RoadParts,
} from './road-parts';

export type RoadQueue = ReturnType<typeof createRoadQueue>;

const words = strings.drawing.road;

/** Turns one tab's taps into road legs, one at a time and in order. */
export function createRoadQueue(parts: RoadParts) {
  const { drafts, tab, loosePoints } = parts;
  const state = createStore<{ waiting: readonly Point[] }>(() => ({
    waiting: [],
  }));
  const routeEnd = () => drafts.draft(tab).points.at(-1);
  let offer: Notice | undefined;
  /** Replaced when the taps are dropped, so that a late reply is ignored. */
  let turn = {};
  let keepsTaps = false;

  function drop() {
    turn = {};
    if (offer) dismiss(offer);
    if (state.getState().waiting.length > 0) state.setState({ waiting: [] });
  }
  drafts.state.subscribe(({ tabs }, before) => {
    const [now, was] = [tabs[tab]!, before.tabs[tab]!];
    const undone = now.future.length > was.future.length;
    const endChanged = now.draft.points.at(-1) !== was.draft.points.at(-1);
    if (!keepsTaps && (undone || endChanged)) drop();
  });

  /** Makes a change to the route's end after which the taps still count. */
  function keepingTaps(change: () => void) {
    keepsTaps = true;
    change();
    keepsTaps = false;
  }
  const apply = (edit: Edit) =>
    keepingTaps(() => drafts.apply(edit, tab) && parts.tick());

  /** Accepting goes straight to the tap that failed, then on with the rest. */
  function offerStraight(reason: NoLeg) {
    const [to, ...rest] = state.getState().waiting;
    drop();
    if (reason === words.needsPremium) return parts.offerPremium();
    const run = () => {
      apply(appendPoints([to!]));
      void work(rest);
    };
    offer = {
      tone: 'error',
      ...reason,
      action: { label: words.straight, run },
    };
    notify(offer);
  }

  function ask(from: Point, to: Point) {
    const { points, mode } = drafts.draft(tab);
    const endAt = (point: Point, { loose }: { loose: boolean }) => ({
      point,
      mayMove: loose && !meetsOtherRoute(parts, point),
    });
    return findLeg(parts, {
      from: endAt(from, {
        loose: points.length === 1 && loosePoints.has(from),
      }),
      to: endAt(to, { loose: !isSamePoint(to, points[0]!) }),
      mode,
    });
  }

  function addLeg(end: Point, { from, road, to }: FoundLeg) {
    const moveStart: Edit =
      from === end ? (outline) => outline : movePoint(0, from);
    apply((outline) => appendRoad(road, to)(moveStart(outline)));
    // A waiting tap that closes the loop follows the start onto its road.
    state.setState(({ waiting }) => ({
      waiting: waiting.map((tap) => (isSamePoint(tap, end) ? from : tap)),
    }));
  }

  async function work(waiting: readonly Point[]): Promise<void> {
    state.setState({ waiting });
    const [to, end] = [waiting[0], routeEnd()];
    if (!to) return;
    if (!end) {
      apply(appendPoints([to]));
      loosePoints.add(routeEnd()!);
    } else if (distanceM(end, to) > LIMITS.roadLegM) {
      notify({ tone: 'error', ...words.tooLong });
    } else {
      const myTurn = turn;
      const answer = await ask(end, to);
      if (answer.isOk() && answer.value.from !== end)
        await untilPointsAreFree(parts);
      if (turn !== myTurn) return;
      if (answer.isErr()) return offerStraight(answer.error);
      addLeg(end, answer.value);
    }
    return work(state.getState().waiting.slice(1));
  }

  return {
    state,
    drop,
    keepingTaps,
    push(to: Point) {
      const { waiting } = state.getState();
      if (waiting.length > 0)
        return state.setState({ waiting: [...waiting, to] });
      drop();
      void work([to]);
    },
  };
}
