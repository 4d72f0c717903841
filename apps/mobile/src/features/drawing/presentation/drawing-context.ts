import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { colors } from '@/core/theme';
import { createServiceContext } from '@/core/wiring/service-context';
import { distanceToShow, type Draft } from '../domain/draft';
import { activeTabOf, type DraftsState } from '../domain/drafts';
import type { Drawing } from '../domain/drawing';
import type { LiveState } from '../domain/live';
import type { ToolState } from '../domain/tool-store';

export const [DrawingProvider, useDrawing] =
  createServiceContext<Drawing>('Drawing');

export function useDrafts<Picked>(
  pick: (state: DraftsState) => Picked,
): Picked {
  return useStore(useDrawing().drafts.state, pick);
}

export function useTools<Picked>(pick: (state: ToolState) => Picked): Picked {
  return useStore(useDrawing().tools.state, pick);
}

export function useLive<Picked>(pick: (state: LiveState) => Picked): Picked {
  return useStore(useDrawing().live.state, pick);
}

export function useActiveDraft(): Draft {
  return useDrafts((state) => activeTabOf(state).draft);
}

export function useRouteColor(): string {
  return colors.routes[useDrafts((state) => state.activeTab)];
}

export function useIsSheetOpen(): boolean {
  return useStore(
    useDrawing().camera.state,
    ({ sheet }) => sheet !== undefined,
  );
}

/**
 * A figure of the open route that also follows the finger. A part that shows
 * one is bare text within a `Label`, so that a move renders no view.
 */
export function useLiveFigure<Figure>(
  read: (live: LiveState, drafts: DraftsState) => Figure,
): Figure {
  const { live, drafts } = useDrawing();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [live, drafts].map(({ state }) =>
        state.subscribe(onChange),
      );
      return () => stops.forEach((stop) => stop());
    },
    [live, drafts],
  );
  return useSyncExternalStore(subscribe, () =>
    read(live.state.getState(), drafts.state.getState()),
  );
}

/** A tab's distance, by default the open one's. Undefined under two points. */
export function liveDistanceM(
  live: LiveState,
  { tabs, activeTab }: DraftsState,
  tab = activeTab,
) {
  const gestureM = tab === activeTab ? live.distanceM : undefined;
  return gestureM ?? distanceToShow(tabs[tab]!.draft);
}

/** The open tab's taps that wait for their road. */
export function useWaitingTaps() {
  const queue =
    useDrawing().roads.queues[useDrafts((state) => state.activeTab)];
  return useStore(queue!.state, ({ waiting }) => waiting);
}

/** Whether the open tab waits for a road, for a tap or after an edit. */
export function useIsFindingRoad(): boolean {
  const renewal =
    useDrawing().roads.renewals[useDrafts((state) => state.activeTab)];
  const renewing = useStore(renewal!.state, ({ finding }) => finding);
  return useWaitingTaps().length > 0 || renewing;
}
