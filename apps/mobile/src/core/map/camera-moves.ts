import { longitudeNear, type MapSpot } from '@route-distance/contract';
import { placeView } from './place-view';
import {
  latitudeAt,
  mercatorY,
  toGround,
  type ScreenPoint,
  type Viewport,
} from './viewport';

/** A move of the camera over time. */
export interface CameraMove {
  /** A touch stops a glide or an ease, but not a follow. */
  readonly kind: 'glide' | 'ease' | 'follow';
  readonly durationMs: number;
  viewAt(elapsedMs: number): Viewport;
}

const EASE_MS = { ease: 250, follow: 350 };
/** A glide loses two thirds of its speed in this time. */
const GLIDE_DECAY_MS = 280;
const GLIDE_END_PT_PER_MS = 0.03;

/** Brings `spot` to the screen position `at`, slowing as it arrives. */
export function easeMove(
  view: Viewport,
  spot: MapSpot,
  at: ScreenPoint,
  kind: keyof typeof EASE_MS,
): CameraMove {
  const from = toGround(view, at);
  const durationMs = EASE_MS[kind];
  return {
    kind,
    durationMs,
    viewAt(elapsedMs) {
      const left = (1 - elapsedMs / durationMs) ** 3;
      const mix = (start: number, end: number) => end + (start - end) * left;
      const passing = {
        lat: latitudeAt(mix(mercatorY(from.lat), mercatorY(spot.lat))),
        lng: mix(longitudeNear(from.lng, spot.lng), spot.lng),
        zoom: mix(view.zoom, spot.zoom),
      };
      return placeView(view, passing, at);
    },
  };
}

/** Lets the ground slide on from a fling of so many points a millisecond. */
export function glideMove(view: Viewport, velocity: ScreenPoint): CameraMove {
  const speed = Math.hypot(velocity.x, velocity.y);
  return {
    kind: 'glide',
    durationMs: GLIDE_DECAY_MS * Math.log(speed / GLIDE_END_PT_PER_MS),
    viewAt(elapsedMs) {
      const ms = GLIDE_DECAY_MS * (1 - Math.exp(-elapsedMs / GLIDE_DECAY_MS));
      return placeView(view, view, {
        x: view.width / 2 + velocity.x * ms,
        y: view.height / 2 + velocity.y * ms,
      });
    },
  };
}

/** Plays one move at a time, a view to each animation frame. */
export function createMovePlayer(show: (view: Viewport) => void) {
  let playing: CameraMove | undefined;
  let frame = 0;

  function stop() {
    if (playing) cancelAnimationFrame(frame);
    playing = undefined;
  }

  function play(move: CameraMove) {
    stop();
    playing = move;
    const startMs = performance.now();
    const step = () => {
      const elapsedMs = Math.min(performance.now() - startMs, move.durationMs);
      // Asked for first, the next step runs ahead of the map's own frame.
      if (elapsedMs < move.durationMs) frame = requestAnimationFrame(step);
      else playing = undefined;
      show(move.viewAt(elapsedMs));
    };
    frame = requestAnimationFrame(step);
  }

  return {
    play,
    stop,
    kind: () => playing?.kind,
    /** Where an eased move will end. A glide is heading nowhere. */
    goal: () =>
      playing?.kind === 'glide'
        ? undefined
        : playing?.viewAt(playing.durationMs),
  };
}
