import type { ContactMessage } from '@route-distance/contract';
import type { ApiClient } from '@/core/http/api-client';
import type { Records } from '@/core/storage/records';
import type { Session } from '@/features/account';
import type { ContactDraft, ContactSender } from '../domain/contact';
import {
  contactRecordsOf,
  listContactOwners,
  removeContactRecords,
} from './contact-records';

const BLANK: ContactDraft = { category: 'question', body: '' };

export function createContactSender(services: {
  api: ApiClient;
  records: Records;
  session: Session;
  appVersion: string;
  newId(): string;
}): ContactSender {
  const { api, records, session, appVersion } = services;
  const viewerId = () => session.store.getState().viewerId;
  session.onAccountDeleted(
    (userId) => removeContactRecords(records, userId),
    () => listContactOwners(records),
  );

  /** A change of sender makes a new message, as it changes the reply address. */
  async function idFor({ category, body }: ContactDraft) {
    const senderId = session.userId();
    const { lastTry } = contactRecordsOf(viewerId());
    const last = await records.read(...lastTry);
    const isRepeat =
      last?.body === body &&
      last.category === category &&
      last.senderId === senderId;
    if (isRepeat) return last.id;
    const id = services.newId();
    await records.write(...lastTry, { id, senderId, category, body });
    return id;
  }

  /** What was typed before signing in, for a reply, moves to the account. */
  async function readDraft() {
    const ownerId = viewerId();
    const { draft } = contactRecordsOf(ownerId);
    const own = (await records.read(...draft)) ?? BLANK;
    if (own.body || !ownerId) return own;
    const unowned = await records.read(...contactRecordsOf(undefined).draft);
    if (!unowned?.body) return own;
    if (await records.write(...draft, unowned))
      await removeContactRecords(records, undefined);
    return unowned;
  }

  return {
    appVersion,
    readDraft,
    keepDraft: (draft) =>
      void records.write(...contactRecordsOf(viewerId()).draft, draft),
    async send(message) {
      const ownerId = viewerId();
      const id = await idFor(message);
      const sentAt = new Date().toISOString();
      const body: ContactMessage = { ...message, id, appVersion, sentAt };
      await api.call({ method: 'POST', path: '/contact', body });
      await removeContactRecords(records, ownerId);
    },
  };
}
