import {
  isSamePoint,
  type Outline,
  type Point,
} from '@route-distance/contract';
import type { LineSpot } from '../line/line-spot';

/** Every vertex at this one's place: a loop's ends, both ways of a return. */
export function twinVertices({ points }: Outline, index: number): number[] {
  const { lat, lng } = points[index]!;
  const twins: number[] = [];
  for (let i = 0; i < points.length; i++)
    if (points[i]!.lat === lat && points[i]!.lng === lng) twins.push(i);
  return twins;
}

/** Every leg between this leg's two places, either way, in route order. */
export function twinLegs(outline: Outline, index: number): number[] {
  const { points } = outline;
  const isFarEnd = (i: number) =>
    points[i] !== undefined && isSamePoint(points[i], points[index + 1]!);
  const legs = twinVertices(outline, index).flatMap((i) => [
    ...(isFarEnd(i - 1) ? [i - 1] : []),
    ...(isFarEnd(i + 1) ? [i] : []),
  ]);
  return [...new Set(legs)];
}

/** The same spot on each leg that takes the same way, in route order. */
export function twinSpots(outline: Outline, spot: LineSpot): LineSpot[] {
  const { piece } = spot;
  if (piece === undefined) return [spot];
  const wayOf = (leg: number) => [
    outline.points[leg]!,
    ...(outline.roads.find(({ fromIdx }) => fromIdx === leg)?.via ?? []),
    outline.points[leg + 1]!,
  ];
  const ends = wayOf(spot.index).slice(piece, piece + 2);
  const isEnd = (point?: Point) =>
    point && ends.some((end) => isSamePoint(end, point));
  return twinLegs(outline, spot.index).flatMap((index) => {
    if (index === spot.index) return [spot];
    const way = wayOf(index);
    const same = way.findIndex((point, i) => isEnd(point) && isEnd(way[i + 1]));
    return same < 0 ? [] : [{ ...spot, index, piece: same }];
  });
}
