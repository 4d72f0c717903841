import { z } from 'zod';
import { pointSchema, travelModeSchema } from '../fields';
import { LIMITS } from '../limits';

export const roadRequestSchema = z.object({
  from: pointSchema,
  to: pointSchema,
  mode: travelModeSchema.optional(),
});
export type RoadRequest = z.infer<typeof roadRequestSchema>;

/** An empty geometry means that no route was found. */
export const roadReplySchema = z.object({
  geometry: z.array(pointSchema),
  lengthM: z.number(),
});

export const elevationRequestSchema = z.object({
  points: z.array(pointSchema).min(1).max(LIMITS.elevationSamples),
});

export const elevationReplySchema = z.object({
  heightsM: z.array(z.number().nullable()),
});
