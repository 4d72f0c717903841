import { z } from 'zod';
import { LIMITS } from './limits';
import { TRAVEL_MODES } from './route';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trimmed text of a bounded length that both databases can hold. */
function boundedText(min: number, max: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => {
        if (text.length > 2 * max) return false;
        const count = countCodePoints(text);
        return count >= min && count <= max;
      },
      `Use ${min} to ${max.toLocaleString('en')} characters.`,
    )
    .refine(
      (text) => !/[\0\ud800-\udfff]/u.test(text),
      'Remove the unreadable character.',
    );
}

export const routeNameSchema = boundedText(1, LIMITS.routeName);
export const memoTextSchema = boundedText(1, LIMITS.memoText);
export const contactBodySchema = boundedText(
  LIMITS.contactBody.min,
  LIMITS.contactBody.max,
);

/** Six digits in any width, with any spaces or hyphens among them. */
export const signInCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits of the code.');

/** A time in UTC. ISO 8601 puts no end to its decimals, so this does. */
export const timeSchema = z.iso
  .datetime()
  .max(30, 'Use at most nine decimals of a second.');

export const shareTokenSchema = z.string().regex(/^[\w-]{22}$/);
export const travelModeSchema = z.enum(TRAVEL_MODES);

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const speedKmhSchema = z
  .number()
  .min(LIMITS.speedKmh.min)
  .max(LIMITS.speedKmh.max)
  .multipleOf(0.01);
