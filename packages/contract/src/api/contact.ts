import { z } from 'zod';
import { contactBodySchema } from '../fields';

export const CONTACT_CATEGORIES = [
  'question',
  'problem',
  'billing',
  'suggestion',
] as const;

export const contactMessageSchema = z.object({
  category: z.enum(CONTACT_CATEGORIES),
  body: contactBodySchema,
  appVersion: z.string().regex(/^[\w.+-]{1,40}$/),
  sentAt: z.iso.datetime(),
});
export type ContactMessage = z.infer<typeof contactMessageSchema>;
