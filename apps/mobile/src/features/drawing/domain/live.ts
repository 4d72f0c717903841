import { createStore } from 'zustand/vanilla';
import type { Camera } from '@/core/map/camera';
import type { ScreenPoint } from '@/core/map/viewport';
import type { Handle } from './marks/handle';

export type InkLine = readonly ScreenPoint[];

/** What is drawn over the map during a gesture, in screen positions. */
export interface Ink {
  /** The parts of the route that a stroke would replace. */
  readonly dimmed?: readonly InkLine[];
  /** Finished parts of a stroke. The list keeps its identity until it grows. */
  readonly settled?: readonly InkLine[];
  /** The parts that change with each move. */
  readonly wet?: readonly InkLine[];
  readonly ring?: {
    readonly at: ScreenPoint;
    readonly kind: 'snap' | 'delete' | 'move';
  };
}

/** A handle being moved, and its legs, which the map leaves out meanwhile. */
export interface Lifted {
  readonly handle: Handle;
  readonly legs: readonly number[];
}

export interface LiveState {
  readonly ink?: Ink;
  readonly lifted?: Lifted;
  /** The figures as they would be if the gesture ended now. */
  readonly distanceM?: number;
  readonly lastLegM?: number;
  readonly pointCount?: number;
}

/** Ink outlasts its gesture by this long, while the map draws the result. */
const LINGER_MS = 200;

export type Live = ReturnType<typeof createLive>;

/** The only state that changes while a finger edits. */
export function createLive(camera: Camera, tick: () => void) {
  const state = createStore<LiveState>(() => ({}));
  let lingering: ReturnType<typeof setTimeout> | undefined;

  function show(next: LiveState) {
    clearTimeout(lingering);
    lingering = undefined;
    const ring = next.ink?.ring?.kind ?? 'move';
    if (ring !== 'move' && ring !== state.getState().ink?.ring?.kind) tick();
    state.setState(next, true);
  }
  function clear() {
    if (state.getState().ink) show({});
  }
  camera.state.subscribe(({ viewport }, before) => {
    if (lingering && viewport !== before.viewport) clear();
  });

  return {
    state,
    show,
    clear,
    /** Whether an edit is being shown that has not been made yet. */
    isEditing: () => state.getState().ink !== undefined && !lingering,
    release() {
      const { settled, wet } = state.getState().ink ?? {};
      show({ ink: { settled, wet } });
      lingering = setTimeout(clear, LINGER_MS);
    },
  };
}
