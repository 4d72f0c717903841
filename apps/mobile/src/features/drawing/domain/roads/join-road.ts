import {
  distanceM,
  makeRoad,
  roundPoint,
  type Point,
  type Road,
  type RoadLine,
  type Span,
} from '@route-distance/contract';

/** A point this close to a road's end is on it already. */
const ON_ROAD_M = 0.5;

/** An end of a leg. One that may not move onto the road is joined to it. */
export interface LegEnd {
  readonly point: Point;
  readonly mayMove: boolean;
}

export interface FoundLeg {
  readonly from: Point;
  readonly road: Road;
  readonly to: Point;
}

export function joinRoad(
  { geometry, spans = [] }: RoadLine,
  from: LegEnd,
  to: LegEnd,
): FoundLeg {
  const line = geometry.map(roundPoint);
  const head = approach(from, line[0]!);
  const path = [
    ...head,
    ...line.slice(1, -1),
    ...approach(to, line.at(-1)!).reverse(),
  ];
  // A joining piece counts as part of the bridge or tunnel that it leads to.
  const indexOf = (index: number) => {
    if (index === line.length - 1) return path.length - 1;
    return index && index + head.length - 1;
  };
  return {
    from: path[0]!,
    road: makeRoad(
      path.slice(1, -1),
      spans.map(([start, end]): Span => [indexOf(start), indexOf(end)]),
    ),
    to: path.at(-1)!,
  };
}

/** The vertex, and the road's end too if a straight piece leads there. */
function approach({ point, mayMove }: LegEnd, roadEnd: Point): Point[] {
  if (mayMove) return [roadEnd];
  return distanceM(point, roadEnd) <= ON_ROAD_M ? [point] : [point, roadEnd];
}
