import { postSpacingOf, type HeightTile } from './height-tile';

const VOID = -32768;

/** Known posts further apart than this say too little of the ground between. */
const WIDEST_VOID_M = 600;

/**
 * A post's height. A void one lies on the straight lines between the nearest
 * known posts of its row and of its column, the shorter line counting more.
 * Null where the void is wide both ways.
 */
export function postHeight(
  tile: HeightTile,
  row: number,
  column: number,
): number | null {
  const height = storedHeight(tile, row, column);
  if (height !== VOID) return height;

  const reach = Math.floor(WIDEST_VOID_M / postSpacingOf(tile));
  const lines = [
    lineAcross((step) => storedHeight(tile, row + step, column), reach),
    lineAcross((step) => storedHeight(tile, row, column + step), reach),
  ];
  let sum = 0;
  let weights = 0;
  for (const line of lines) {
    if (!line) continue;
    sum += line.height / line.length;
    weights += 1 / line.length;
  }
  return weights > 0 ? sum / weights : null;
}

function storedHeight(
  { posts, side }: HeightTile,
  row: number,
  column: number,
) {
  const inside = row >= 0 && row < side && column >= 0 && column < side;
  return inside ? posts.getInt16(2 * (row * side + column)) : VOID;
}

/** Joins the known posts on both sides of step 0, if within `reach` steps. */
function lineAcross(heightAt: (step: number) => number, reach: number) {
  let back = 1;
  let on = 1;
  while (back + on <= reach && heightAt(-back) === VOID) back++;
  while (back + on <= reach && heightAt(on) === VOID) on++;
  const length = back + on;
  if (length > reach) return undefined;
  return {
    length,
    height: (heightAt(-back) * on + heightAt(on) * back) / length,
  };
}
