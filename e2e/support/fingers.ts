import { setTimeout as sleep } from 'node:timers/promises';
import { eventsOf } from './touch-tracks';

const TYPES = { down: 'touchStart', move: 'touchMove', up: 'touchEnd' };

/** Real touches, through the browser's input pipeline. Positions are {x, y}. */
export async function createFingers(page) {
  const cdp = await page.context().newCDPSession(page);
  const send = (type, points) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  const fingers = {
    /** Give every finger that is down, the new one last. */
    down: (...points) => send('touchStart', points),
    move: (...points) => send('touchMove', points),
    up: () => send('touchEnd', []),
    cancel: () => send('touchCancel', []),
    // Sent together, so that a slow machine cannot make a long press of it.
    tap: (at) => Promise.all([fingers.down(at), fingers.up()]),
    async taps(...points) {
      for (const at of points) await fingers.tap(at);
    },
    /** Puts a finger down and moves it along, without lifting it. */
    async slide([first, second, ...rest]) {
      await Promise.all([fingers.down(first), fingers.move(second)]);
      for (const at of rest) await fingers.move(at);
    },
    async drag(path) {
      await fingers.slide(path);
      await fingers.up();
    },
    /** Plays each finger's `[x, y, ms]` samples at their own times. */
    async play(...tracks) {
      const startMs = Date.now();
      const sent = [];
      for (const { phase, id, x, y, ms } of eventsOf(tracks)) {
        await sleep(startMs + ms - Date.now());
        sent.push(
          cdp.send('Input.dispatchTouchEvent', {
            type: TYPES[phase],
            touchPoints: [{ x, y, id }],
            timestamp: (startMs + ms) / 1000,
          }),
        );
      }
      await Promise.all(sent);
    },
    doubleTap: ({ x, y }) =>
      fingers.play(
        [
          [x, y, 0],
          [x, y, 50],
        ],
        [
          [x + 3, y + 4, 170],
          [x + 3, y + 4, 220],
        ],
      ),
    async longPress(at) {
      await fingers.down(at);
      await page.waitForTimeout(900);
    },
    /** Spreads two fingers about a point, from one gap to another. */
    async pinch({ x, y }, fromPt, toPt, shift = { x: 0, y: 0 }) {
      const pair = (t) =>
        [-1, 1].map((side) => ({
          x: x + shift.x * t + (side * (fromPt + (toPt - fromPt) * t)) / 2,
          y: y + shift.y * t,
        }));
      await Promise.all([fingers.down(pair(0)[0]), fingers.down(...pair(0))]);
      for (let step = 1; step <= 8; step++)
        await fingers.move(...pair(step / 8));
      await fingers.up();
    },
  };
  return fingers;
}

/** Positions along straight lines through the corners, about `stepPt` apart. */
export function along(corners, stepPt = 10) {
  return corners.flatMap((to, i) => {
    if (i === 0) return [to];
    const from = corners[i - 1];
    const steps = Math.max(
      1,
      Math.floor(Math.hypot(to.x - from.x, to.y - from.y) / stepPt),
    );
    return Array.from({ length: steps }, (_, step) => ({
      x: from.x + ((to.x - from.x) * (step + 1)) / steps,
      y: from.y + ((to.y - from.y) * (step + 1)) / steps,
    }));
  });
}

/** Samples for `play`: a finger that passes these positions over a span of time. */
export function timed(path, fromMs, toMs) {
  const stepMs = (toMs - fromMs) / (path.length - 1);
  const samples = path.map(({ x, y }, i) => [x, y, fromMs + i * stepMs]);
  return [...samples, samples.at(-1)];
}
