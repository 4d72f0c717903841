import { z } from 'zod';
import { pointSchema, travelModeSchema } from '../fields';
import { LIMITS } from '../limits';
import { spansSchema } from '../road-leg';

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
  /** Its bridges and tunnels, by indexes into `geometry`. */
  spans: spansSchema.optional(),
});
export type RoadLine = Omit<z.infer<typeof roadReplySchema>, 'lengthM'>;

export const elevationRequestSchema = z.object({
  points: z.array(pointSchema).min(1).max(LIMITS.elevationSamples),
});

export const elevationReplySchema = z.object({
  heightsM: z.array(z.number().nullable()),
  /** The distance between posts in the coarsest data that was read. */
  postSpacingM: z.number().optional(),
});
export type GroundHeights = z.infer<typeof elevationReplySchema>;
