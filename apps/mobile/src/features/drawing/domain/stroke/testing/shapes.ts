import type { ScreenPoint } from '@/core/map/viewport';
import type { Random } from './random';

export type Shape = (random: Random) => ScreenPoint[];

/** Turn by `turn` degrees, then go `go` pt while bending by `bend` degrees. */
interface Move {
  turn?: number;
  go: number;
  bend?: number;
}

const RADIANS = Math.PI / 180;
const TAU = 2 * Math.PI;

export function walk(moves: Move[]): ScreenPoint[] {
  const path = [{ x: 0, y: 0 }];
  let heading = 0;
  for (const { turn = 0, go, bend = 0 } of moves) {
    heading += turn * RADIANS;
    const steps = bend ? Math.ceil(go) : 1;
    for (let i = 0; i < steps; i++) {
      const { x, y } = path[path.length - 1]!;
      const way = heading + (bend * RADIANS * (i + 0.5)) / steps;
      path.push({
        x: x + (Math.cos(way) * go) / steps,
        y: y + (Math.sin(way) * go) / steps,
      });
    }
    heading += bend * RADIANS;
  }
  return path;
}

const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: Math.round(count) }, (_, i) => make(i));
const curve = (at: (share: number) => ScreenPoint) =>
  times(601, (i) => at(i / 600));
const polar = (radius: number, angle: number) => ({
  x: radius * Math.cos(angle),
  y: radius * Math.sin(angle),
});
const arc = (radius: number, bend: number) => ({
  go: radius * Math.abs(bend) * RADIANS,
  bend,
});
const side = (index: number) => (index % 2 ? 1 : -1);

export const SHAPES: Record<string, Shape> = {
  straight: (r) => walk([{ go: r.between(150, 400) }]),
  zigzag: (r) =>
    walk(
      times(r.between(4, 9), (i) => ({
        turn: side(i) * r.between(30, 140),
        go: r.between(40, 100),
      })),
    ),
  blocks: (r) =>
    walk(
      times(r.between(5, 12), () => ({
        turn: r.pick([-90, 90]),
        go: r.between(40, 90),
      })),
    ),
  hairpins: (r) =>
    walk(
      times(r.between(4, 8), (i) => ({
        turn: side(i) * r.between(150, 178),
        go: r.between(60, 180),
      })),
    ),
  'rounded box': (r) => {
    const radius = r.between(8, 50);
    return walk(
      times(4, () => [{ go: r.between(60, 160) }, arc(radius, 90)]).flat(),
    );
  },
  ellipse: (r) => {
    const [wide, high] = [r.between(75, 160), r.between(40, 160)];
    return curve((t) => ({
      x: wide * Math.cos(TAU * t),
      y: high * Math.sin(TAU * t),
    }));
  },
  wave: (r) => {
    const [period, swing] = [r.between(80, 200), r.between(6, 45)];
    return curve((t) => ({
      x: 300 * t,
      y: swing * Math.sin((TAU * 300 * t) / period),
    }));
  },
  'old town': (r) =>
    walk(
      times(r.between(5, 10), () => ({
        turn: r.pick([-1, 1]) * r.between(20, 130),
        go: r.between(40, 120),
        bend: r.chance(0.5) ? r.between(-60, 60) : 0,
      })),
    ),
  star: (r) => {
    const [tips, outer] = [r.pick([4, 5, 6]), r.between(90, 160)];
    const inner = outer * r.between(0.3, 0.6);
    return times(2 * tips + 1, (i) =>
      polar(i % 2 ? inner : outer, (Math.PI * i) / tips),
    );
  },
  'dead ends': (r) =>
    walk(
      times(r.between(2, 4), () => {
        const [turn, go] = [r.pick([-90, 90]), r.between(40, 100)];
        return [
          { go: r.between(50, 90) },
          { turn, go },
          { turn: 180, go },
          { turn, go: 0 },
        ];
      })
        .flat()
        .concat({ go: 50 }),
    ),
  'mountain road': (r) =>
    walk(
      times(r.between(3, 6), (i) => [
        { go: r.between(60, 170) },
        arc(r.between(5, 22), side(i) * r.between(150, 180)),
      ]).flat(),
    ),
  meander: (r) =>
    walk(
      times(r.between(5, 10), (i) => ({
        go: r.between(45, 100),
        bend: side(i) * r.between(30, 170),
      })),
    ),
  spiral: (r) => {
    const [turns, outer] = [r.between(1.5, 2.5), r.between(100, 160)];
    return curve((t) => polar(25 + (outer - 25) * t, TAU * turns * t));
  },
  'figure of eight': (r) => {
    const [wide, high] = [r.between(80, 160), r.between(35, 90)];
    return curve((t) => ({
      x: wide * Math.sin(TAU * t),
      y: high * Math.sin(2 * TAU * t),
    }));
  },
  lake: (r) => {
    const radius = r.between(75, 125);
    const lobes = [2, 3, 5].map((count) => ({
      count,
      depth: r.between(0, 0.45) / count,
      phase: r.between(0, TAU),
    }));
    return curve((t) =>
      polar(
        radius *
          lobes.reduce(
            (sum, { count, depth, phase }) =>
              sum + depth * Math.sin(count * TAU * t + phase),
            1,
          ),
        TAU * t,
      ),
    );
  },
};
