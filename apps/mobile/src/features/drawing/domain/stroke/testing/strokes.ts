import type { ScreenPoint } from '@/core/map/viewport';
import { lengthOf } from '../plane';
import { createStrokeCleaner } from '../stroke-cleaner';
import type { StrokeSample } from '../stroke-sample';
import { randomHand, traceByHand, type Hand } from './hand';
import { createRandom, type Random } from './random';
import { SHAPES, type Shape } from './shapes';

interface ModelledStroke {
  shape: string;
  hand: Hand;
  path: ScreenPoint[];
  trueLengthPt: number;
  samples: StrokeSample[];
}

/** Every shape lies in a square of this side, whose corner is at 0, 0. */
const BOX_PT = 330;
const SMALLEST_PT = 150;

/** The stroke as it stands at lift-off. */
export function clean(samples: readonly StrokeSample[]): ScreenPoint[] {
  const cleaner = createStrokeCleaner();
  const settled = samples.flatMap((sample) => cleaner.push(sample));
  return [...settled, samples.at(-1)!].map(({ x, y }) => ({ x, y }));
}

/** The shapes in turn, each by another modelled hand. */
export function modelledStrokes(count: number): ModelledStroke[] {
  const names = Object.keys(SHAPES);
  return Array.from({ length: count }, (_, i) => {
    const random = createRandom(i);
    const shape = names[i % names.length]!;
    const path = placeInBox(SHAPES[shape]!, random);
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
