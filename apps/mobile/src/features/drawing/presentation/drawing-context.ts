import { useStore } from 'zustand';
import { createServiceContext } from '@/core/wiring/service-context';
import { distanceToShow, type Draft } from '../domain/draft';
import { activeTabOf, type DraftsState } from '../domain/drafts';
import type { Drawing } from '../domain/drawing';
import type { Session } from '../domain/workbench';

export const [DrawingProvider, useDrawing] =
  createServiceContext<Drawing>('Drawing');

export function useDrafts<Picked>(
  pick: (state: DraftsState) => Picked,
): Picked {
  return useStore(useDrawing().drafts.state, pick);
}

export function useSession<Picked>(pick: (session: Session) => Picked): Picked {
  return useStore(useDrawing().session, pick);
}

export function useActiveDraft(): Draft {
  return useDrafts((state) => activeTabOf(state).draft);
}

/** The active route's distance, following the finger during a gesture. */
export function useLiveDistanceM(): number | undefined {
  const liveM = useStore(useDrawing().live.state, (live) => live.distanceM);
  const storedM = useDrafts((state) =>
    distanceToShow(activeTabOf(state).draft),
  );
  return liveM ?? storedM;
}

export function useDraftActions() {
  const { openSaved, drafts } = useDrawing();
  return { openSaved, link: drafts.link };
}
