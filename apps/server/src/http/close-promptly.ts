import type { ServerResponse } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { SERVER_LIMITS } from '../limits';

/**
 * Makes closing wait for open requests and nothing else. Left alone, it also
 * waits until each client drops the connection that it keeps alive.
 */
export function closePromptly(app: FastifyInstance): void {
  const unanswered = new Set<ServerResponse>();
  let isClosing = false;
  const hangUp = () => app.server.closeAllConnections();
  const hangUpIfDone = () => isClosing && unanswered.size === 0 && hangUp();

  app.server.on('request', (_request, response) => {
    unanswered.add(response);
    response.once('close', () => {
      unanswered.delete(response);
      hangUpIfDone();
    });
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    hangUpIfDone();
    setTimeout(hangUp, SERVER_LIMITS.closingMs).unref();
  });
}
