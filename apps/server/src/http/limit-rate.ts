import type { FastifyReply, FastifyRequest } from 'fastify';
import { SERVER_LIMITS } from '../limits';
import { Refusal } from '../refusal';
import type { Settings } from '../settings/settings';
import type { Api } from './endpoints';

/** An `onRequest` hook with a count of its own for each client address. */
export function limitRate(
  api: Api,
  { rateLimitScale }: Settings,
  kind: keyof typeof SERVER_LIMITS.requestsPerMinute,
) {
  const count = api.createRateLimit({
    max: SERVER_LIMITS.requestsPerMinute[kind] * rateLimitScale,
    timeWindow: 60_000,
  });
  return async (request: FastifyRequest, reply: FastifyReply) => {
    const rate = await count(request);
    if (rate.isAllowed || !rate.isExceeded) return;
    reply.header('retry-after', rate.ttlInSeconds);
    throw new Refusal('rate-limited', 'Too many requests. Wait a minute.');
  };
}
