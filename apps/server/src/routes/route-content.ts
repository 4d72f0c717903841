import { decodedRouteSchema, type NamedRoute } from '@route-distance/contract';
import { Refusal } from '../refusal';

/** Checks a route in full, measures it, and gives the columns that hold it. */
export function toContentColumns({ name, route, speedKmh }: NamedRoute) {
  const { data, error } = decodedRouteSchema.safeParse(route);
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new Refusal('invalid-request', `route.${path.join('.')}: ${message}`);
  }
  return {
    content: JSON.stringify({ name, route, speedKmh }),
    distance_m: data.distanceM,
  };
}

export function fromContentColumns(row: ReturnType<typeof toContentColumns>) {
  return {
    ...(JSON.parse(row.content) as NamedRoute),
    distanceM: row.distance_m,
  };
}
