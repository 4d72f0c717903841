import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SERVER_LIMITS } from '../limits';
import { beginRequest } from '../testing/raw-request';
import { newRoutePath, routePut } from '../testing/samples';
import { startTestServer } from '../testing/test-server';

async function beginSave(server, bytes, headers = {}) {
  return beginRequest(server, `PUT /api${newRoutePath()}`, {
    authorization: `Bearer ${(await server.signIn()).token}`,
    'content-length': bytes,
    ...headers,
  });
}

async function beginClosingWithClockStopped({ app }) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const closed = app.close();
  while (app.server.listening) await new Promise(setImmediate);
  return { closed };
}

test('closing answers an open save, and waits for no idle client', async () => {
  const server = await startTestServer();
  const body = JSON.stringify(routePut());
  const save = await beginSave(server, body.length);
  connect(new URL(server.url).port, '127.0.0.1');
  await once(server.app.server, 'connection');

  const { closed } = await beginClosingWithClockStopped(server);
  save.socket.write(body);
  await Promise.all([closed, save.closed]);
  expect(save.reply).toMatch(/^HTTP\/1.1 200.*"revision":1/s);
});

test('closing gives up on a request that never ends', async () => {
  const server = await startTestServer();
  const save = await beginSave(server, 100);
  const { closed } = await beginClosingWithClockStopped(server);
  vi.advanceTimersByTime(SERVER_LIMITS.closingMs);
  await Promise.all([closed, save.closed]);
  expect(save.reply).toBe('');
});

// nginx asks to close, and reads no reply if its sending fails.
test.each([
  [401, 500_000, { authorization: 'Bearer unknown' }],
  [413, 900_000, {}],
])(
  'a %i waits until a proxy has sent the body',
  async (status, bytes, headers) => {
    const server = await startTestServer();
    const save = await beginSave(server, bytes, {
      connection: 'close',
      ...headers,
    });
    await server.call('GET', '/me');
    expect(save.reply).toBe('');
    save.socket.write(' '.repeat(bytes));
    await save.closed;
    expect(save.reply).toContain(`HTTP/1.1 ${status}`);
  },
);

test('a refusal does not wait for ever for a body', async () => {
  const save = await beginSave(await startTestServer(), 1e9);
  await save.closed;
  expect(save.reply).toContain('too-large');
});
