import type { Camera } from './camera';
import type { Viewport } from './viewport';

/**
 * Gives a function that sends the camera's view to a phone's map. Jumps queue
 * up there and nothing merges them, so one is in flight and the latest wins.
 */
export function createViewSender(
  camera: Camera,
  jump: (view: Viewport) => Promise<void> | undefined,
) {
  let sending = false;
  let due = false;
  return async function send() {
    due = true;
    if (sending) return;
    sending = true;
    while (due) {
      due = false;
      try {
        await jump(camera.viewport());
      } catch {
        // The native view is not there yet. It asks again once it has loaded.
      }
    }
    sending = false;
  };
}
