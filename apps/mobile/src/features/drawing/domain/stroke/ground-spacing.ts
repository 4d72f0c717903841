import { distanceM, type Point } from '@route-distance/contract';

const MIN_SPACING_M = 5;

/**
 * Keeps a stroke's points at least 5 m apart. Says how many points to take off
 * the end of `kept`, and which candidates to append after that.
 *
 * With `final`, the last candidate is the lift-off point. It stays, and the
 * points before it go where they are too close. The first point never goes, so
 * a stroke that stays within 5 m of it is that point alone.
 */
export function spaceOut(
  kept: readonly Point[],
  candidates: readonly Point[],
  options: { final: boolean },
): { drop: number; add: Point[] } {
  const liftOff = options.final ? candidates[candidates.length - 1] : undefined;
  const add: Point[] = [];
  const at = (index: number) => kept[index] ?? add[index - kept.length];

  for (const candidate of liftOff ? candidates.slice(0, -1) : candidates) {
    const last = at(kept.length + add.length - 1);
    if (!last || isApart(last, candidate)) add.push(candidate);
  }
  if (!liftOff) return { drop: 0, add };

  let count = kept.length + add.length;
  while (count > 1 && !isApart(at(count - 1)!, liftOff)) count -= 1;
  const staying = add.slice(0, Math.max(0, count - kept.length));
  const last = at(count - 1);
  return {
    drop: Math.max(0, kept.length - count),
    add: !last || isApart(last, liftOff) ? [...staying, liftOff] : staying,
  };
}

function isApart(a: Point, b: Point): boolean {
  return distanceM(a, b) >= MIN_SPACING_M;
}
