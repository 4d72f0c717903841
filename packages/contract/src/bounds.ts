import { z } from 'zod';
import type { Point } from './geo';

const lng = z.number().min(-180).max(180);
const lat = z.number().min(-90).max(90);

/** West, south, east and north, in degrees. Never across the 180th meridian. */
export const boundsSchema = z
  .tuple([lng, lat, lng, lat])
  .refine(([west, south, east, north]) => west < east && south < north);
export type Bounds = z.infer<typeof boundsSchema>;

export const isInBounds = (
  { lat, lng }: Point,
  [west, south, east, north]: Bounds,
) => lng >= west && lng <= east && lat >= south && lat <= north;
