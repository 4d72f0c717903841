import {
  countRoadPoints,
  LIMITS,
  type Outline,
} from '@route-distance/contract';
import { err, ok, type Result } from 'neverthrow';

export type Refusal = 'too-many-points' | 'too-much-road' | 'too-many-memos';

/** A pure change. It gives the same outline back if it has nothing to do. */
export type Edit = (outline: Outline) => Outline;

/** Makes an edit whole or refuses it whole. */
export function tryEdit(
  outline: Outline,
  edit: Edit,
): Result<Outline, Refusal> {
  const edited = edit(outline);
  if (edited.points.length > LIMITS.routePoints) return err('too-many-points');
  if (countRoadPoints(edited) > LIMITS.roadPoints) return err('too-much-road');
  if (edited.memos.length > LIMITS.memos) return err('too-many-memos');
  return ok(edited);
}
