import { randomUUID } from 'node:crypto';
import { contactMessageSchema } from '@route-distance/contract';
import { bearerToken } from '../accounts/require-account';
import { findAccount } from '../accounts/sessions';
import type { Endpoints } from '../http/endpoints';
import { limitRate } from '../http/limit-rate';
import { Refusal } from '../refusal';
import { now } from '../time';

export const contactEndpoints: Endpoints = (api, backend) => {
  api.post(
    '/contact',
    {
      onRequest: limitRate(api, backend.settings, 'contact'),
      schema: { body: contactMessageSchema },
    },
    async (request, reply) => {
      const { id, category, body, appVersion, sentAt } = request.body;
      const token = bearerToken(request);
      const account = await findAccount(backend, token);
      // Its sender expects a reply, at an address that is no longer known.
      if (token && !account)
        throw new Refusal('unauthorized', 'Sign in again.');
      await backend.db
        .insertInto('contact_messages')
        .values({
          id: id ?? randomUUID(),
          account_id: account?.userId ?? null,
          category,
          body,
          app_version: appVersion,
          sent_at: sentAt,
          mail_due_at: now(),
        })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .execute();
      void backend.outbox?.flush();
      return reply.code(204).send();
    },
  );
};
