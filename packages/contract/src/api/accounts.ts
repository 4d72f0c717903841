import { z } from 'zod';
import { emailSchema } from '../email';
import { signInCodeSchema } from '../fields';

export const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  premium: z.boolean(),
  premiumUntil: z.iso.datetime().optional(),
});
export type Account = z.infer<typeof accountSchema>;

/** The reply to `GET /deleted-accounts/:userId`. An unknown id is not deleted. */
export const deletedAccountSchema = z.object({ deleted: z.boolean() });

export const codeRequestSchema = z.object({ email: emailSchema });

export const sessionRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});

export const sessionReplySchema = z.object({
  token: z.string(),
  account: accountSchema,
});

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google', 'local']),
  /** A signed transaction, a purchase token, or for `local` any UUID. */
  receipt: z.string().trim().min(1).max(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;
