import type { Camera } from './camera';
import type { Viewport } from './viewport';

/**
 * Keeps a phone's map at the camera's view. Jumps queue up there and nothing
 * merges them, so one is in flight and the latest wins.
 */
export function createViewSender(
  camera: Camera,
  jump: (view: Viewport) => Promise<void> | undefined,
) {
  let styled = false;
  let resized = false;
  let sending = false;
  let due = false;

  async function send() {
    due = true;
    if (sending || !styled) return;
    sending = true;
    while (due) {
      due = false;
      try {
        await jump(camera.viewport());
      } catch {
        // The map was removed meanwhile.
      }
    }
    sending = false;
  }

  return {
    send,
    /** For the map's props of the same names. */
    events: {
      // Until then Android drops a jump, or may never answer it.
      onDidFinishLoadingStyle() {
        styled = true;
        void send();
      },
      // Only a frame proves that the native view has its size. Before that, a
      // jump is clamped to the old one, or undone by iOS's first layout.
      onLayout() {
        resized = true;
      },
      onWillStartRenderingFrame() {
        if (resized) void send();
        resized = false;
      },
    },
  };
}
