import { gap, type ScreenPoint } from '@/core/map/viewport';
import { toward } from '../plane';
import type { StrokeSample } from '../stroke-sample';
import type { Random } from './random';

/** A model of a hand and a screen. It is not fitted to recorded fingers. */
export interface Hand {
  hz: number;
  speedPtS: number;
  /** Root mean square on each axis: white noise and a tremor of 8 to 12 Hz. */
  shakePt: number;
  roundToPt: number;
  slowsForTurns: boolean;
  /** A rest at the start, at each third and at the end. */
  restMs: number;
  timing: 'steady' | 'jittered' | 'bunched' | 'dropping';
}

const STEP_PT = 0.5;
const ACCELERATION_PT_S2 = 2500;
const CRAWL_PT_S = 20;

export function randomHand(random: Random): Hand {
  const isMouse = random.chance(0.1);
  return {
    hz: random.pick([30, 60, 60, 60, 90, 120, 120, 240]),
    speedPtS: 50 * 9 ** random.between(0, 1),
    shakePt: isMouse ? 0 : random.between(0.3, 1.6),
    roundToPt: isMouse ? 1 : random.pick([1, 1 / 2.625, 1 / 3]),
    slowsForTurns: random.chance(0.5),
    restMs: random.chance(0.25) ? random.between(200, 1000) : 0,
    timing: random.pick(['steady', 'jittered', 'bunched', 'dropping']),
  };
}

/** The samples that a screen reports while `hand` follows `path`. */
export function traceByHand(
  path: readonly ScreenPoint[],
  hand: Hand,
  random: Random,
): StrokeSample[] {
  const way = timeWay(path, hand);
  const endMs = way[way.length - 1]!.timeMs;
  const tremorShare = random.between(0.3, 0.8);
  const [shakeX, shakeY] = [0, 1].map(() => createShake(tremorShare, random));
  const round = (value: number) =>
    Math.round(value / hand.roundToPt) * hand.roundToPt;
  const arrive = createArrival(hand, random);

  const samples: StrokeSample[] = [];
  const count = Math.ceil((endMs * hand.hz) / 1000);
  for (let i = 0, next = 1; i <= count; i++) {
    const timeMs = Math.min(endMs, (i * 1000) / hand.hz);
    while (way[next]!.timeMs < timeMs) next += 1;
    const [from, to] = [way[next - 1]!, way[next]!];
    const at = toward(
      from,
      to,
      (timeMs - from.timeMs) / (to.timeMs - from.timeMs),
    );
    const x = round(at.x + hand.shakePt * shakeX!(timeMs));
    const y = round(at.y + hand.shakePt * shakeY!(timeMs));
    const last = samples[samples.length - 1];
    const isLost = hand.timing === 'dropping' && random.chance(0.15);
    // Screens report no move while the position stays the same.
    if (last && i < count && (isLost || (last.x === x && last.y === y)))
      continue;
    samples.push({ x, y, timeMs: arrive(timeMs) });
  }
  return samples;
}

function timeWay(path: readonly ScreenPoint[], hand: Hand): StrokeSample[] {
  const points = [path[0]!];
  path.slice(1).forEach((to, i) => {
    const steps = Math.ceil(gap(path[i]!, to) / STEP_PT - 1e-6);
    for (let k = 1; k <= steps; k++)
      points.push(toward(path[i]!, to, k / steps));
  });
  const speeds = hand.slowsForTurns
    ? slowedSpeeds(points, hand.speedPtS)
    : points.map(() => hand.speedPtS);
  const rests = [0, 1, 2, 3].map((third) =>
    Math.round(((points.length - 1) * third) / 3),
  );
  let timeMs = 0;
  return points.flatMap((point, i) => {
    if (i > 0) timeMs += (1000 * gap(points[i - 1]!, point)) / speeds[i]!;
    const reached = { ...point, timeMs };
    if (!hand.restMs || !rests.includes(i)) return [reached];
    timeMs += hand.restMs;
    return [reached, { ...point, timeMs }];
  });
}

/** The fastest speeds that a limited acceleration allows along the points. */
function slowedSpeeds(points: ScreenPoint[], topSpeed: number): number[] {
  const speeds = points.map((point, i) => {
    const [before, after] = [points[i - 4], points[i + 4]];
    if (!before || !after) return CRAWL_PT_S;
    const bend =
      (2 * gap(point, toward(before, after, 0.5))) / (4 * STEP_PT) ** 2;
    return Math.min(topSpeed, Math.sqrt(ACCELERATION_PT_S2 / bend));
  });
  for (let pass = 0; pass < 2; pass++) {
    for (let i = 1; i < speeds.length; i++) {
      speeds[i] = Math.min(
        speeds[i]!,
        Math.sqrt(speeds[i - 1]! ** 2 + 2 * ACCELERATION_PT_S2 * STEP_PT),
      );
    }
    speeds.reverse();
  }
  return speeds;
}

/** Shake on one axis, with a root mean square of 1. */
function createShake(tremorShare: number, random: Random) {
  const [hz, phase] = [random.between(8, 12), random.between(0, 2 * Math.PI)];
  return (timeMs: number) =>
    Math.sqrt(2 * tremorShare) *
      Math.sin((2 * Math.PI * hz * timeMs) / 1000 + phase) +
    Math.sqrt(1 - tremorShare) * random.normal();
}

/** When the app hears of a sample. A busy thread hears of several at once. */
function createArrival({ timing }: Hand, random: Random) {
  let heardMs = 0;
  return (timeMs: number) => {
    if (timing === 'bunched') {
      if (timeMs > heardMs) heardMs = timeMs + random.between(0, 80);
    } else {
      heardMs = Math.max(
        heardMs,
        timeMs + (timing === 'jittered' ? random.between(0, 16) : 0),
      );
    }
    return Math.round(heardMs);
  };
}
