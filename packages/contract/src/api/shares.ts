import { z } from 'zod';
import { shareTokenSchema } from '../fields';
import { namedRouteSchema } from './cloud-routes';

/** The reply to posting a `namedRouteSchema`. */
export const shareReplySchema = z.object({
  token: shareTokenSchema,
  url: z.string(),
});

export const sharedRouteSchema = namedRouteSchema.extend({
  distanceM: z.number(),
  createdAt: z.iso.datetime(),
});
export type SharedRoute = z.infer<typeof sharedRouteSchema>;
