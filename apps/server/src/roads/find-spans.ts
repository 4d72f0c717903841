import {
  decodeLine,
  distanceM,
  type Point,
  type Span,
  type TravelMode,
} from '@route-distance/contract';
import type { Actor } from '@valhallajs/valhallajs';
import { edgesQuery, ignoreCodes } from './valhalla-queries';

/** Valhalla's codes for a shape that it cannot lay on its roads again. */
const NO_MATCH = [171, 442, 443, 444];

interface Edge {
  bridge?: boolean;
  tunnel?: boolean;
  end_shape_index: number;
}

const isOffGround = (edge?: Edge) => Boolean(edge?.bridge || edge?.tunnel);

/** The bridges and tunnels of a line that the engine found. */
export async function findSpans(
  actor: Actor,
  { shape, geometry }: { shape: string; geometry: Point[] },
  mode: TravelMode | undefined,
): Promise<Span[]> {
  const match = await actor
    .traceAttributes(edgesQuery(shape, mode))
    .catch(ignoreCodes(NO_MATCH));
  const edges: Edge[] = match?.edges ?? [];
  if (!match || !edges.some(isOffGround)) return [];

  // The matched shape can gain or lose points, so its indexes are not ours.
  const matched = decodeLine(match.shape);
  function endOf(edge: number): number {
    if (edge < 0) return 0;
    if (edge === edges.length - 1) return geometry.length - 1;
    const node = matched[edges[edge]!.end_shape_index]!;
    const gapsM = geometry.map((point) => distanceM(point, node));
    return gapsM.indexOf(Math.min(...gapsM));
  }

  const spans: Span[] = [];
  let start = 0;
  edges.forEach((edge, i) => {
    if (!isOffGround(edge)) return;
    if (!isOffGround(edges[i - 1])) start = Math.max(start, endOf(i - 1));
    if (isOffGround(edges[i + 1])) return;
    const end = endOf(i);
    if (end <= start) return;
    spans.push([start, end]);
    start = end;
  });
  return spans;
}
