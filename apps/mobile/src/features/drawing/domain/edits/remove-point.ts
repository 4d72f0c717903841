import { isSamePoint, type Outline } from '@route-distance/contract';
import { isClosed } from '../draft';
import type { Edit } from './edit';
import { closeLoop } from './reshape';
import { twinVertices } from './shared-places';
import { splice } from './splice';

function removeVertex(outline: Outline, start: number): Outline {
  const [before, after] = [
    outline.points[start - 1],
    outline.points[start + 1],
  ];
  if (!before || !after || !isSamePoint(before, after))
    return splice({ start, remove: 1 })(outline);
  // Without its turning point, an out-and-back would have a point twice.
  const onward = outline.roads.find(({ fromIdx }) => fromIdx === start + 1);
  return splice({ start, remove: 2, roads: [onward] })(outline);
}

/**
 * Deletes every vertex at this one's place. Their road legs turn straight, and
 * a loop stays closed.
 */
export const removePoint =
  (index: number): Edit =>
  (outline) => {
    const rest = twinVertices(outline, index).reduceRight(
      removeVertex,
      outline,
    );
    return isClosed(outline) ? closeLoop(rest) : rest;
  };
