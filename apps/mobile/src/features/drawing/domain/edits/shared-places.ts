import { isSamePoint, type Outline } from '@route-distance/contract';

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
