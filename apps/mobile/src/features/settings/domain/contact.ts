import { contactMessageSchema } from '@route-distance/contract';
import type { z } from 'zod';

export const contactFormSchema = contactMessageSchema.pick({
  category: true,
  body: true,
});
export type ContactDraft = z.infer<typeof contactFormSchema>;

/** The way to reach support. An unsent message waits for its writer. */
export interface ContactSender {
  appVersion: string;
  readDraft(): Promise<ContactDraft>;
  keepDraft(draft: ContactDraft): void;
  /**
   * Rejects with a `FailureError`, and then the draft stays. However often a
   * sender tries the same message, it arrives once.
   */
  send(message: ContactDraft): Promise<void>;
}
