import type { Camera } from '../camera';
import { startPan } from './pan';
import { startPinch } from './pinch';
import { cancelGesture, IDLE, type MapGesture, type Touch } from './touch';

/** Two fingers never lift together. The later one must not fling the map. */
const PINCH_TAIL_MS = 150;

/** What a map's owner decides. The reader decides the rest. */
export interface TouchRules {
  /** What a finger that lands alone on a still map does. */
  begin(touch: Touch): MapGesture;
  pinchesAboutFocus?(): boolean;
  /** Whether one finger never pans, not even the one that stays after a pinch. */
  needsTwoFingers?(): boolean;
}

export type TouchReader = ReturnType<typeof createTouchReader>;

/** Owns every touch on a map, and hands them to one gesture at a time. */
export function createTouchReader(camera: Camera, rules: TouchRules) {
  /** At most two. Any other finger is not followed. */
  const fingers = new Map<number, Touch>();
  let gesture = IDLE;

  /** Hands the gesture over, so that the edit it ends with cannot reach it. */
  function take() {
    const taken = gesture;
    gesture = IDLE;
    return taken;
  }

  function beginAlone(touch: Touch): MapGesture {
    const playing = camera.playing();
    camera.hold();
    if (playing === 'follow') return IDLE;
    // A finger that catches a gliding map is aimed at nothing on it.
    return playing === 'glide' ? startPan(camera, touch) : rules.begin(touch);
  }

  function cancel() {
    fingers.clear();
    camera.release();
    cancelGesture(take());
  }

  // A gesture builds on the screen that it began on.
  camera.state.subscribe(({ viewport }, { viewport: before }) => {
    if (viewport.width !== before.width || viewport.height !== before.height)
      cancel();
  });

  return {
    /** A `muted` finger, such as one on a button, can only be half a pinch. */
    down(touch: Touch, { muted = false } = {}) {
      if (fingers.has(touch.id)) cancel();
      const [first, second] = fingers.values();
      if (second || (first && gesture.ignores?.(touch))) return;
      fingers.set(touch.id, touch);
      if (!first) {
        gesture = muted ? IDLE : beginAlone(touch);
        return;
      }
      take().discard();
      camera.hold();
      gesture = startPinch(camera, [first, touch], {
        aboutFocus: rules.pinchesAboutFocus?.() ?? false,
      });
    },
    move(touches: readonly Touch[]) {
      const followed = touches.filter(({ id }) => fingers.has(id));
      for (const touch of followed) fingers.set(touch.id, touch);
      if (followed.length > 0) gesture.move(followed);
    },
    up(touch: Touch) {
      if (!fingers.delete(touch.id)) return;
      const [staying] = fingers.values();
      if (!staying) camera.release();
      take().lift(touch);
      if (staying && !rules.needsTwoFingers?.()) {
        const from = { ...staying, timeMs: touch.timeMs };
        gesture = startPan(camera, from, { glidesAfterMs: PINCH_TAIL_MS });
      }
    },
    isActive: () => gesture !== IDLE,
    /** The system took every finger away. */
    cancel,
    /** Ends the gesture with no edit. Its fingers do no more until they lift. */
    discard: () => take().discard(),
    wheel(levels: number, at: Pick<Touch, 'x' | 'y'>, { eased = false } = {}) {
      const about = rules.pinchesAboutFocus?.() ? camera.focus() : at;
      camera.markTouched();
      camera.zoomBy(levels, { about, eased });
    },
  };
}
