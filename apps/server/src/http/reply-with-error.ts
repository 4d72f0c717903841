import { ERROR_STATUS } from '@route-distance/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Log } from '../backend';
import { isDatabaseOutage } from '../database/outage';
import { Refusal } from '../refusal';
import { drainBody } from './drain-body';

/** Answers any failure in the contract's form, and logs the server's own. */
export function replyWithError(log: Log) {
  return async (
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
  ) => {
    const { code, reason, message, cause } = toRefusal(error, request);
    if (cause instanceof Error) {
      // The path's pattern, since the path itself may hold a token or a place.
      const call = `${request.method} ${request.routeOptions.url}`;
      log(`${call} failed: ${code === 'internal' ? cause.stack : cause}`);
    }
    await drainBody(request.raw);
    return reply
      .code(ERROR_STATUS[code])
      .send({ error: { code, reason, message } });
  };
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseOutage(error)) {
    return new Refusal(
      'unavailable',
      'The server is busy or down. Try again.',
      { cause: error },
    );
  }
  const { statusCode = 500, validation: [fault] = [] } = error;
  if (fault) {
    const field = fault.instancePath.slice(1).replaceAll('/', '.') || 'body';
    return new Refusal('invalid-request', `${field}: ${fault.message}`);
  }
  if (statusCode === 413) {
    const kb = request.routeOptions.bodyLimit / 1024;
    return new Refusal('too-large', `body: At most ${kb} KB.`);
  }
  if (statusCode === 415) {
    return new Refusal(
      'invalid-request',
      'Content-Type: Use application/json.',
    );
  }
  if ([403, 404].includes(statusCode) || error.code === 'FST_ERR_BAD_URL') {
    return new Refusal('not-found', 'Nothing is at this address.');
  }
  if (statusCode < 500) return new Refusal('invalid-request', error.message);
  return new Refusal('internal', 'The server failed. Try again.', {
    cause: error,
  });
}
