import type { ContactMessage } from '@route-distance/contract';
import { z } from 'zod';
import type { ApiClient } from '@/core/http/api-client';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';
import {
  contactFormSchema,
  type ContactDraft,
  type ContactSender,
} from '../domain/contact';

const DRAFT_KEY = 'contact-draft';
const draftFormat = {
  version: 1,
  schema: contactFormSchema.extend({ body: z.string() }),
  what: strings.settings.contact.stored,
};

/** The last try that got no answer, and so may have arrived. */
const TRY_KEY = 'contact-try';
const tryFormat = {
  version: 1,
  schema: contactFormSchema.extend({
    id: z.uuid(),
    senderId: z.string().optional(),
  }),
  what: draftFormat.what,
};

export function createContactSender(services: {
  api: ApiClient;
  records: Records;
  appVersion: string;
  userId(): string | undefined;
  newId(): string;
}): ContactSender {
  const { api, records, appVersion } = services;

  /** A change of sender makes a new message, as it changes the reply address. */
  async function idFor({ category, body }: ContactDraft) {
    const senderId = services.userId();
    const last = await records.read(TRY_KEY, tryFormat);
    const isRepeat =
      last?.body === body &&
      last.category === category &&
      last.senderId === senderId;
    if (isRepeat) return last.id;
    const id = services.newId();
    await records.write(TRY_KEY, tryFormat, { id, senderId, category, body });
    return id;
  }

  return {
    appVersion,
    readDraft: async () =>
      (await records.read(DRAFT_KEY, draftFormat)) ?? {
        category: 'question',
        body: '',
      },
    keepDraft: (draft) => void records.write(DRAFT_KEY, draftFormat, draft),
    async send(message) {
      const id = await idFor(message);
      const sentAt = new Date().toISOString();
      const body: ContactMessage = { ...message, id, appVersion, sentAt };
      await api.call({ method: 'POST', path: '/contact', body });
      if (await records.remove(DRAFT_KEY)) await records.remove(TRY_KEY);
    },
  };
}
