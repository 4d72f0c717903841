import type { Place } from '../../region/extract/node-places';

/** Positive if `c` lies left of the line from `a` to `b`. */
const leftOf = (a: Place, b: Place, c: Place) =>
  (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);

export const isRing = (line: Place[]) => `${line[0]}` === `${line.at(-1)}`;

export function isAnticlockwise(ring: Place[]): boolean {
  let area = 0;
  for (let i = 2; i < ring.length; i++) {
    area += leftOf(ring[0]!, ring[i - 1]!, ring[i]!);
  }
  return area > 0;
}

export function encloses(ring: Place[], place: Place): boolean {
  let inside = false;
  for (let i = 1; i < ring.length; i++) {
    const a = ring[i - 1]!;
    const b = ring[i]!;
    const rises = b[1] > place[1];
    if (a[1] > place[1] === rises) continue;
    if (leftOf(a, b, place) > 0 === rises) inside = !inside;
  }
  return inside;
}

/** Whether the leg from `a` to `b` passes through the line. Touching is not. */
export const crosses = (a: Place, b: Place, line: Place[]) =>
  line.some((d, i) => {
    const c = line[i - 1] ?? d;
    return (
      leftOf(a, b, c) * leftOf(a, b, d) < 0 &&
      leftOf(c, d, a) * leftOf(c, d, b) < 0
    );
  });
