import type { Outline, Route } from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import { notify } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { findLegsAgain, type FoundAgain } from './find-legs-again';
import { untilPointsAreFree, type RoadParts } from './road-parts';
import type { RoadQueue } from './road-queue';

const words = strings.drawing.road;

/**
 * Finds one tab's stale legs again, within its last undo step. Any change to
 * the route starts the search over, which cached replies make cheap.
 */
export function createLegRenewal(parts: RoadParts, queue: RoadQueue) {
  const { drafts, tab, staleLegs } = parts;
  const state = createStore(() => ({ finding: false }));
  /** By its roads, what a route was before, so that a mode can be changed back. */
  const origins = new WeakMap<Outline['roads'], Route>();
  let turn = {};

  function finish(route: Route, { outline, failed, reason }: FoundAgain) {
    const { points, roads } = outline;
    staleLegs.giveUp(route, failed);
    if (outline !== route) {
      origins.set(roads, route);
      queue.keepingTaps(() => {
        if (!drafts.amend(({ memos }) => ({ points, roads, memos }), tab))
          staleLegs.giveUp(route, staleLegs.list(route));
      });
    }
    state.setState({ finding: false });
    if (!reason) return;
    const kept = failed.some((leg) => route.segments[leg]!.kind === 'road');
    notify({
      tone: 'error',
      ...(kept ? words.kept : words.straightened)(reason.body),
    });
  }

  async function start() {
    const myTurn = (turn = {});
    const isWanted = () => turn === myTurn;
    const route = drafts.draft(tab);
    staleLegs.noteNewRoads(route);
    const legs = staleLegs.list(route);
    state.setState({ finding: legs.length > 0 });
    if (legs.length === 0) return;

    const origin = origins.get(route.roads);
    const suits =
      origin && staleLegs.list({ ...origin, mode: route.mode }).length === 0;
    const found = suits
      ? { outline: origin, failed: [] }
      : await findLegsAgain(parts, route, { legs, isWanted });
    await untilPointsAreFree(parts);
    if (isWanted()) finish(route, found);
  }

  staleLegs.noteNewRoads(drafts.draft(tab));
  drafts.state.subscribe(({ tabs }, before) => {
    if (tabs[tab]!.draft !== before.tabs[tab]!.draft) void start();
  });
  return { state, start };
}
