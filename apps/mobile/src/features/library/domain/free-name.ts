import { countCodePoints, LIMITS } from '@route-distance/contract';
import { strings } from '@/core/strings';

/** Tells a second version apart: `name` if it is free, else its next copy's. */
export function freeName(name: string, others: readonly { name: string }[]) {
  const { copySuffix, anyCopySuffix } = strings.library;
  const stem = Array.from(name.replace(anyCopySuffix, ''));
  let free = name;
  for (let copy = 1; others.some((other) => other.name === free); copy++) {
    const room = LIMITS.routeName - countCodePoints(copySuffix(copy));
    free = stem.slice(0, room).join('').trimEnd() + copySuffix(copy);
  }
  return free;
}
