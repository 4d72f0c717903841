import {
  decodedRouteSchema,
  timeSchema,
  type NamedRoute,
} from '@route-distance/contract';
import { z } from 'zod';
import { Refusal } from '../refusal';

/** Memos' times are bounded here alone, so that any stored one can be read. */
const memoTimesSchema = z.object({
  memos: z.array(z.object({ createdAt: timeSchema })),
});

function checkRoute<T>(schema: z.ZodType<T>, route: NamedRoute['route']): T {
  const { data, error } = schema.safeParse(route);
  if (!error) return data;
  const { path, message } = error.issues[0]!;
  throw new Refusal('invalid-request', `route.${path.join('.')}: ${message}`);
}

/** Checks a route in full, measures it, and gives the columns that hold it. */
export function toContentColumns({ name, route, speedKmh }: NamedRoute) {
  checkRoute(memoTimesSchema, route);
  return {
    content: JSON.stringify({ name, route, speedKmh }),
    distance_m: checkRoute(decodedRouteSchema, route).distanceM,
  };
}

export function fromContentColumns(row: ReturnType<typeof toContentColumns>) {
  return {
    ...(JSON.parse(row.content) as NamedRoute),
    distanceM: row.distance_m,
  };
}
