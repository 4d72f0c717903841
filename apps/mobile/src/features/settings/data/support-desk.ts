import type { ContactMessage } from '@route-distance/contract';
import { z } from 'zod';
import type { ApiClient } from '@/core/http/api-client';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';
import { contactFormSchema, type Support } from '../domain/support';

const KEY = 'contact-draft';
const format = {
  version: 1,
  schema: contactFormSchema.extend({ body: z.string() }),
  what: strings.settings.contact.stored,
};

export function createSupport(
  api: ApiClient,
  records: Records,
  appVersion: string,
): Support {
  return {
    appVersion,
    readDraft: async () =>
      (await records.read(KEY, format)) ?? { category: 'question', body: '' },
    keepDraft: (draft) => void records.write(KEY, format, draft),
    async send(message) {
      const sentAt = new Date().toISOString();
      const body: ContactMessage = { ...message, appVersion, sentAt };
      await api.call({ method: 'POST', path: '/contact', body });
      await records.remove(KEY);
    },
  };
}
