import { randomUUID } from 'node:crypto';
import { contactMessageSchema } from '@route-distance/contract';
import { bearerToken } from '../accounts/require-account';
import { findAccount } from '../accounts/sessions';
import type { Endpoints } from '../http/endpoints';
import { limitRate } from '../http/limit-rate';
import { now } from '../time';

export const contactEndpoints: Endpoints = (api, backend) => {
  api.post(
    '/contact',
    {
      onRequest: limitRate(api, backend.settings, 'contact'),
      schema: { body: contactMessageSchema },
    },
    async (request, reply) => {
      const { category, body, appVersion, sentAt } = request.body;
      const account = await findAccount(backend, bearerToken(request));
      await backend.db
        .insertInto('contact_messages')
        .values({
          id: randomUUID(),
          account_id: account?.userId ?? null,
          category,
          body,
          app_version: appVersion,
          sent_at: sentAt,
          mail_due_at: now(),
        })
        .execute();
      void backend.outbox?.flush();
      return reply.code(204).send();
    },
  );
};
