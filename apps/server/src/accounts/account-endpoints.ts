import {
  codeRequestSchema,
  sessionRequestSchema,
} from '@route-distance/contract';
import type { Endpoints } from '../http/endpoints';
import { limitRate } from '../http/limit-rate';
import { deleteAccount, wasDeleted } from './deleted-accounts';
import { bearerToken, requireAccount } from './require-account';
import { endSession, findAccount, createSession } from './sessions';
import { issueCode, redeemCode } from './sign-in-codes';

export const accountEndpoints: Endpoints = (api, backend) => {
  const { db, settings } = backend;
  const signedIn = { onRequest: requireAccount(backend) };

  api.post(
    '/auth/code',
    {
      onRequest: limitRate(api, settings, 'code'),
      schema: { body: codeRequestSchema },
    },
    async ({ body }, reply) => {
      await issueCode(db, body.email, backend.sendCode);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/session',
    {
      onRequest: limitRate(api, settings, 'signIn'),
      schema: { body: sessionRequestSchema },
    },
    async ({ body }) => {
      const email = await redeemCode(db, body.email, body.code);
      const token = await createSession(db, email);
      return { token, account: await findAccount(backend, token) };
    },
  );

  api.delete('/auth/session', signedIn, async (request, reply) => {
    await endSession(db, bearerToken(request));
    return reply.code(204).send();
  });

  api.get('/me', signedIn, async ({ account }) => account);

  api.delete('/me', signedIn, async ({ account }, reply) => {
    await deleteAccount(backend, account);
    return reply.code(204).send();
  });

  api.get<{ Params: { userId: string } }>(
    '/deleted-accounts/:userId',
    async ({ params }) => ({ deleted: await wasDeleted(db, params.userId) }),
  );
};
