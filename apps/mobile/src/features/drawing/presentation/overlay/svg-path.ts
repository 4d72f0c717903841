import { gap, type Rect, type Size } from '@/core/map/viewport';
import type { InkLine } from '../../domain/live';

export function toSvgPath(line: InkLine): string {
  return line
    .map(({ x, y }, i) => `${i ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** The first `lengthPt` of a line. Dashing what is far off screen is slow. */
export function cutLine(line: InkLine, lengthPt: number): InkLine {
  let left = lengthPt;
  for (let i = 1; i < line.length; i++) {
    const [from, to] = [line[i - 1]!, line[i]!];
    const share = left / gap(from, to);
    if (share < 1) {
      return [
        ...line.slice(0, i),
        {
          x: from.x + (to.x - from.x) * share,
          y: from.y + (to.y - from.y) * share,
        },
      ];
    }
    left -= gap(from, to);
  }
  return line;
}

/** A box changes in steps of this, so that most moves leave it as it is. */
const BOX_STEP_PT = 64;

/** The part of the screen that a line of this width touches, if any. */
export function boxAround(
  line: InkLine,
  widthPt: number,
  screen: Size,
): Rect | undefined {
  const span = (values: number[], most: number) => {
    const from = Math.floor((Math.min(...values) - widthPt) / BOX_STEP_PT);
    const to = Math.ceil((Math.max(...values) + widthPt) / BOX_STEP_PT);
    const start = Math.max(0, from * BOX_STEP_PT);
    return [
      start,
      Math.min(Math.ceil(most), to * BOX_STEP_PT) - start,
    ] as const;
  };
  const [x, width] = span(
    line.map((at) => at.x),
    screen.width,
  );
  const [y, height] = span(
    line.map((at) => at.y),
    screen.height,
  );
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}
