import { onTestFinished } from 'vitest';
import { FailureError } from '@/core/errors/failure';
import { scratchDir } from '../../../../../server/src/testing/scratch';
import { spawnServer } from '../../../../../server/src/testing/server-process';
import { emptyRegion } from '../../../../../server/src/testing/test-server';
import { inRealTime } from './test-clock';

/**
 * Starts the server itself, until the running test ends. Gives a function like
 * `modelServer`, whose every result has accounts of its own.
 */
export async function startRealServer() {
  const server = await inRealTime(() =>
    spawnServer({
      DATA_DIR: scratchDir(),
      REGION_DIR: emptyRegion(),
      RATE_LIMIT_SCALE: '1000',
    }),
  );
  onTestFinished(() => server.stop('SIGKILL'));

  return () => {
    const users = new Map();
    const handle = (userId, { method, path, body }) =>
      inRealTime(async () => {
        if (!users.has(userId)) users.set(userId, await server.signIn());
        const reply = await users.get(userId).call(method, path, body);
        if (!reply.code) return reply.body;
        throw new FailureError({ kind: 'refused', ...reply.body.error });
      });
    const routesOf = async (userId) =>
      (await handle(userId, { method: 'GET', path: '/routes' })).routes;
    return { handle, routesOf };
  };
}
