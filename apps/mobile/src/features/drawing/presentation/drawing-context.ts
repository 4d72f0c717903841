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

/** The active route's distance, following the finger during a gesture. */
export function useLiveDistanceM(): number | undefined {
  const liveM = useLive((live) => live.distanceM);
  const storedM = useDrafts((state) =>
    distanceToShow(activeTabOf(state).draft),
  );
  return liveM ?? storedM;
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
