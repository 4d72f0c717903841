import { createStore } from 'zustand/vanilla';
import type { Camera } from '@/core/map/camera';
import type { ScreenPoint } from '@/core/map/viewport';
import type { Handle } from './marks/handle-grid';

export type Line = readonly ScreenPoint[];

/** What is drawn over the map during a gesture, in screen positions. */
export interface Ink {
  /** Finished parts of a stroke. The list keeps its identity until it grows. */
  readonly settled?: readonly Line[];
  readonly lines?: readonly Line[];
  readonly dot?: ScreenPoint;
  readonly ring?: {
    readonly at: ScreenPoint;
    readonly kind: 'snap' | 'marked';
  };
}

export interface LiveState {
  readonly ink?: Ink;
  /** The route's length as it would be if the gesture ended now. */
  readonly distanceM?: number;
  /** The handle being moved, whose legs the map leaves out meanwhile. */
  readonly lifted?: Handle;
}

/** Ink outlasts its gesture by this long, while the map draws the result. */
const LINGER_MS = 200;

export type Live = ReturnType<typeof createLive>;

/** The only state that changes while a finger moves. */
export function createLive(camera: Camera) {
  const state = createStore<LiveState>(() => ({}));
  let lingering: ReturnType<typeof setTimeout> | undefined;

  function show(next: LiveState) {
    clearTimeout(lingering);
    lingering = undefined;
    state.setState(next, true);
  }
  const clear = () => show({});
  camera.state.subscribe(({ viewport }, before) => {
    if (lingering && viewport !== before.viewport) clear();
  });

  return {
    state,
    show,
    clear,
    release() {
      show({ ink: state.getState().ink });
      lingering = setTimeout(clear, LINGER_MS);
    },
  };
}
