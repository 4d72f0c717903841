import type { Account } from '@route-distance/contract';
import type { FastifyRequest } from 'fastify';
import type { Backend } from '../backend';
import { Refusal } from '../refusal';
import { findAccount } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the calls that run `requireAccount`. */
    account: Account;
  }
}

/** Empty when the request carries none. */
export function bearerToken({ headers }: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** An `onRequest` hook, so a stranger is refused before the body is read. */
export function requireAccount(backend: Backend) {
  return async (request: FastifyRequest) => {
    const account = await findAccount(backend, bearerToken(request));
    if (!account) throw new Refusal('unauthorized', 'Sign in first.');
    request.account = account;
  };
}
