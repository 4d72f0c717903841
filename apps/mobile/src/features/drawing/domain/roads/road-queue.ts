import {
  distanceM,
  LIMITS,
  pathLengthM,
  roundPoint,
  type Point,
  type RoadRequest,
} from '@route-distance/contract';
import { err, ok, type Result } from 'neverthrow';
import { createStore } from 'zustand/vanilla';
import { describeFailure, failureOf, isRefusal } from '@/core/errors/failure';
import { dismiss, notify, type Notice } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import type { TabIndex } from '../draft';
import { appendPoints, appendRoad } from '../edits/add-points';
import type { Edit } from '../edits/edit';
import type { Drafts } from '../drafts';

/** The line along roads, empty if there is none. Rejects with a failure. */
export type FindRoad = (request: RoadRequest) => Promise<readonly Point[]>;

export type RoadQueue = ReturnType<typeof createRoadQueue>;

const words = strings.drawing.road;

/** Turns one tab's taps into road legs, one at a time and in order. */
export function createRoadQueue(
  { drafts, tick }: { drafts: Drafts; tick(): void },
  tab: TabIndex,
  findRoad: FindRoad,
) {
  const state = createStore<{ waiting: readonly Point[] }>(() => ({
    waiting: [],
  }));
  /** The route's end that the waiting taps, or the offer, go on from. */
  let end: Point | undefined;
  let offer: Notice | undefined;
  /** Replaced when the taps are dropped, so that a late reply is ignored. */
  let turn = {};
  let ownEdit = false;

  function drop() {
    turn = {};
    if (offer) dismiss(offer);
    if (state.getState().waiting.length > 0) state.setState({ waiting: [] });
  }
  drafts.state.subscribe(({ tabs }, before) => {
    const [now, was] = [tabs[tab]!, before.tabs[tab]!];
    const undone = now.future.length > was.future.length;
    if (!ownEdit && (undone || now.draft.points.at(-1) !== end)) drop();
  });

  function apply(edit: Edit) {
    ownEdit = true;
    if (drafts.apply(edit, tab)) tick();
    ownEdit = false;
  }

  async function ask(
    from: Point,
    to: Point,
  ): Promise<Result<readonly Point[], Pick<Notice, 'title' | 'body'>>> {
    try {
      const via = await findRoad({ from, to, mode: drafts.draft(tab).mode });
      if (via.length === 0) return err(words.none);
      return pathLengthM([from, ...via, to]) > LIMITS.roadLegM
        ? err(words.tooLong)
        : ok(via);
    } catch (error) {
      const failure = failureOf(error);
      return err(
        isRefusal(failure, 'road-too-long')
          ? words.tooLong
          : describeFailure(failure),
      );
    }
  }

  /** Accepting goes straight to the tap that failed, then on with the rest. */
  function offerStraight(reason: Pick<Notice, 'title' | 'body'>) {
    const [to, ...rest] = state.getState().waiting;
    drop();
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

  async function work(waiting: readonly Point[]): Promise<void> {
    state.setState({ waiting });
    const to = waiting[0];
    end = drafts.draft(tab).points.at(-1);
    if (!to) return;
    if (!end) {
      apply(appendPoints([to]));
    } else if (distanceM(end, to) > LIMITS.roadLegM) {
      notify({ tone: 'error', ...words.tooLong });
    } else {
      const myTurn = turn;
      const answer = await ask(end, to);
      if (turn !== myTurn) return;
      if (answer.isErr()) return offerStraight(answer.error);
      apply(appendRoad({ via: answer.value.map(roundPoint) }, to));
    }
    return work(state.getState().waiting.slice(1));
  }

  return {
    state,
    drop,
    push(to: Point) {
      const { waiting } = state.getState();
      if (waiting.length > 0)
        return state.setState({ waiting: [...waiting, to] });
      drop();
      void work([to]);
    },
  };
}
