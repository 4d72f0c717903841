import { afterEach, beforeEach, vi } from 'vitest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

let realWork = Promise.resolve();

/** Runs work on real sockets, one piece at a time, while the clock stands. */
export function inRealTime(work) {
  const done = realWork.then(work);
  realWork = done.catch(() => {});
  return done;
}

/** Lets everything run that is due within `ms`. */
export async function pass(ms = 0) {
  await vi.advanceTimersByTimeAsync(ms);
  for (let awaited; awaited !== realWork;) {
    await (awaited = realWork);
    await vi.advanceTimersByTimeAsync(0);
  }
}
