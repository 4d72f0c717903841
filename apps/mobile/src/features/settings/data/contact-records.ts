import { z } from 'zod';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';
import { contactFormSchema } from '../domain/contact';

const what = strings.settings.contact.stored;
const draftSchema = contactFormSchema.extend({ body: z.string() });
const trySchema = contactFormSchema.extend({
  id: z.uuid(),
  senderId: z.string().optional(),
});

/** The keys and formats of an account's unsent message, or of the device's. */
export function contactRecordsOf(ownerId: string | undefined) {
  const suffix = ownerId ? `/${ownerId}` : '';
  return {
    draft: [
      `contact-draft${suffix}`,
      { version: 1, schema: draftSchema, what },
    ],
    /** The last try that got no answer, and so may have arrived. */
    lastTry: [`contact-try${suffix}`, { version: 1, schema: trySchema, what }],
  } as const;
}

export async function listContactOwners(records: Records) {
  return (await records.keys('contact-')).map((key) => key.split('/')[1]);
}

/** The try goes last: a draft without it would be sent under a new id. */
export async function removeContactRecords(
  records: Records,
  ownerId: string | undefined,
): Promise<void> {
  const { draft, lastTry } = contactRecordsOf(ownerId);
  if (await records.remove(draft[0])) await records.remove(lastTry[0]);
}
