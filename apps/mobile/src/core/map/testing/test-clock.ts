import FakeTimers from '@sinonjs/fake-timers';

export const FRAME_MS = 16;

let installed;

/** Puts timers, animation frames and the time of day on a new, stopped clock. */
export function startTestClock() {
  stopTestClock();
  installed = FakeTimers.install({
    toFake: ['setTimeout', 'clearTimeout', 'Date'],
  });
  const { now } = Date;
  performance.now = () => now();
  globalThis.requestAnimationFrame = (step) => setTimeout(step, FRAME_MS);
  globalThis.cancelAnimationFrame = (frame) => clearTimeout(frame);
  return installed;
}

export function stopTestClock() {
  installed?.uninstall();
  installed = undefined;
  delete performance.now;
}
