import { z } from 'zod';
import { routeNameSchema, speedKmhSchema, timeSchema } from '../fields';
import { encodedRouteSchema } from '../route-encoding';

/** A named route, as it is saved or shared. */
export const namedRouteSchema = z.object({
  name: routeNameSchema,
  route: encodedRouteSchema,
  speedKmh: speedKmhSchema,
});
export type NamedRoute = z.infer<typeof namedRouteSchema>;

export const routePutSchema = namedRouteSchema.extend({
  updatedAt: timeSchema,
  /** The revision that this edit builds on; 0 for a new route. */
  baseRevision: z.int32().min(0),
  /** Names this edit. Sending the latest edit again changes nothing. */
  editId: z.uuid(),
});
export type RoutePut = z.infer<typeof routePutSchema>;

/** With `baseRevision`, a route that has changed since is not deleted. */
export const routeDeleteQuerySchema = z.object({
  baseRevision: z.coerce.number().pipe(z.int32().min(0)).optional(),
});

export const cloudRouteSchema = routePutSchema
  .omit({ baseRevision: true })
  .extend({
    id: z.uuid(),
    revision: z.int(),
    distanceM: z.number(),
    /** Of any length, as release 0.1 stored it. */
    updatedAt: z.iso.datetime(),
  });
export type CloudRoute = z.infer<typeof cloudRouteSchema>;

export const routeListSchema = z.object({ routes: z.array(cloudRouteSchema) });
