import { z } from 'zod';
import { boundsSchema } from '../bounds';
import { pointSchema } from '../fields';

export const MAX_ZOOM = 20;

/** A spot on the map. At `zoom` the world is 512·2^zoom points wide. */
export const mapSpotSchema = pointSchema.extend({
  zoom: z.number().min(0).max(MAX_ZOOM),
});
export type MapSpot = z.infer<typeof mapSpotSchema>;

/** The reply to `GET /config`: what an app must know of this server. */
export const serverConfigSchema = z.object({
  map: z.object({
    /** A MapLibre style with absolute addresses, or the address of one. */
    style: z.union([z.string(), z.looseObject({ version: z.literal(8) })]),
    /** Plain text. */
    credit: z.string(),
    center: mapSpotSchema,
    /** Where the map has streets. Left out if it may have them anywhere. */
    streetAreas: z.array(boundsSchema).optional(),
  }),
  /** Whether the server prints sign-in codes and takes test purchases. */
  localMode: z.boolean(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;
