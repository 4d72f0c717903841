import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '@/core/http/api-client';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { openSession } from '../domain/session';
import { memoryToken } from '../testing/memory-token';
import { createAccountApi } from './account-api';
import { createRetiredTokens } from './retired-tokens';
import { createSessionStorage } from './session-storage';

const free = { userId: 'a', email: 'a@example.com', premium: false };
const member = { ...free, premium: true };

/** A session on a real client. `answer` gives each path's status and body. */
async function signedIn(account, answer) {
  const server = createServer(async (request, reply) => {
    const [status, body] = await answer(request.url);
    reply.writeHead(status).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const api = createApiClient({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    isOffline: () => false,
  });
  const storage = createSessionStorage(memoryRecords().records, memoryToken());
  await storage.write({ token: 'token', account });
  const session = await openSession(
    createAccountApi(api),
    storage,
    createRetiredTokens(memoryToken()),
  );
  api.signWith(session);
  return { api, session };
}

test('a refusal for want of premium ends it here too, so that it can be bought again', async () => {
  const error = { code: 'premium-required', message: '' };
  const { api, session } = await signedIn(member, (path) =>
    path === '/api/me' ? [200, free] : [403, { error }],
  );
  expect(session.isPremium.getState()).toBe(true);
  await api.call({ method: 'POST', path: '/route/road' }).catch(() => {});
  await expect.poll(session.isPremium.getState).toBe(false);
});

test('a slow reply from before a purchase answers no refresh after it', async () => {
  let arrive;
  const slow = [new Promise((resolve) => (arrive = resolve))];
  const { session } = await signedIn(free, () => slow.pop() ?? [200, member]);
  const before = session.refresh();
  await expect.poll(() => slow).toHaveLength(0);
  session.confirm(member);
  const after = session.refresh();
  arrive([200, free]);
  await Promise.all([before, after]);
  expect(session.isPremium.getState()).toBe(true);
});
