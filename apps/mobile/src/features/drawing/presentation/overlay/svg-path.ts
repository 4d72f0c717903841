import { gap } from '@/core/map/viewport';
import type { Line } from '../../domain/live';

export function toSvgPath(line: Line): string {
  return line
    .map(({ x, y }, i) => `${i ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** The first `lengthPt` of a line. Dashing what is far off screen is slow. */
export function cutLine(line: Line, lengthPt: number): Line {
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
