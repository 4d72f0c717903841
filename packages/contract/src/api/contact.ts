import { z } from 'zod';
import { contactBodySchema, timeSchema } from '../fields';

export const CONTACT_CATEGORIES = [
  'question',
  'problem',
  'billing',
  'suggestion',
] as const;

export const contactMessageSchema = z.object({
  /** Makes sending safe to repeat: a message is taken once for each id. */
  id: z.uuid().toLowerCase().optional(),
  category: z.enum(CONTACT_CATEGORIES),
  body: contactBodySchema,
  appVersion: z.string().regex(/^[\w.+-]{1,40}$/),
  sentAt: timeSchema,
});
export type ContactMessage = z.infer<typeof contactMessageSchema>;
