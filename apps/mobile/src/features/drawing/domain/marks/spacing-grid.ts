import type { ScreenPoint } from '@/core/map/viewport';

const ROW = 4096;

/** Keeps marks apart, in a time that does not grow with their number. */
export function createSpacingGrid(spacingPt: number) {
  const cells = new Map<number, ScreenPoint[]>();
  const keyOf = (x: number, y: number) =>
    Math.floor(y / spacingPt / 2) * ROW + Math.floor(x / spacingPt / 2);

  function crowds(key: number, { x, y }: ScreenPoint) {
    const cell = cells.get(key);
    for (let i = 0; cell && i < cell.length; i++) {
      const dx = cell[i]!.x - x;
      const dy = cell[i]!.y - y;
      if (dx * dx + dy * dy < spacingPt * spacingPt) return true;
    }
    return false;
  }

  function add(at: ScreenPoint) {
    const key = keyOf(at.x, at.y);
    if (!cells.get(key)?.push(at)) cells.set(key, [at]);
  }

  return {
    add,
    /** Adds a mark if it has room, and says whether it had. */
    admit(at: ScreenPoint): boolean {
      const key = keyOf(at.x - spacingPt, at.y - spacingPt);
      const crowded =
        crowds(key, at) ||
        crowds(key + 1, at) ||
        crowds(key + ROW, at) ||
        crowds(key + ROW + 1, at);
      if (!crowded) add(at);
      return !crowded;
    },
  };
}
