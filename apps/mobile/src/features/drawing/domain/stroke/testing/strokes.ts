import type { ScreenPoint } from '@/core/map/viewport';
import { lengthOf } from '../plane';
import { createStrokeCleaner, type StrokeSample } from '../stroke-cleaner';
import { randomHand, traceByHand, type Hand } from './hand';
import { createRandom, type Random } from './random';
import { HELD_OUT_SHAPES, TUNING_SHAPES, type Shape } from './shapes';

export interface Stroke {
  shape: string;
  hand: Hand;
  path: ScreenPoint[];
  trueLengthPt: number;
  samples: StrokeSample[];
}

/** Every shape lies in a square of this side, whose corner is at 0, 0. */
export const BOX_PT = 330;
const SMALLEST_PT = 150;

export const tuningStrokes = (count: number) =>
  generate(TUNING_SHAPES, 1, count);
export const heldOutStrokes = (count: number) =>
  generate(HELD_OUT_SHAPES, 1_000_000, count);

/** The stroke as it stands at lift-off. */
export function clean(samples: readonly StrokeSample[]): ScreenPoint[] {
  const cleaner = createStrokeCleaner();
  const steps = samples.map((sample) => cleaner.push(sample));
  return [
    ...steps.flatMap(({ settled }) => settled),
    ...steps[steps.length - 1]!.tail,
  ];
}

function generate(
  shapes: Record<string, Shape>,
  firstSeed: number,
  count: number,
): Stroke[] {
  const names = Object.keys(shapes);
  return Array.from({ length: count }, (_, i) => {
    const random = createRandom(firstSeed + i);
    const shape = names[i % names.length]!;
    const path = placeInBox(shapes[shape]!, random);
    const hand = randomHand(random);
    const samples = traceByHand(path, hand, random);
    return { shape, hand, path, trueLengthPt: lengthOf(path), samples };
  });
}

/** Draws and turns shapes until one has a fitting size. None is scaled. */
function placeInBox(shape: Shape, random: Random): ScreenPoint[] {
  for (;;) {
    const angle = random.between(0, 2 * Math.PI);
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const path = shape(random);
    const xs = path.map(({ x, y }) => x * cos - y * sin);
    const ys = path.map(({ x, y }) => x * sin + y * cos);
    const [left, top] = [Math.min(...xs), Math.min(...ys)];
    const size = Math.max(Math.max(...xs) - left, Math.max(...ys) - top);
    if (size >= SMALLEST_PT && size <= BOX_PT) {
      return xs.map((x, i) => ({ x: x - left, y: ys[i]! - top }));
    }
  }
}
