import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { describeFailure, failureOf } from '../errors/failure';
import { scrubError } from '../errors/scrub-error';
import { sendUnexpectedErrorsTo } from '../errors/unexpected-errors';
import { createApiClient } from './api-client';

afterEach(() => vi.useRealTimers());

async function clientOf(handle, { offline = false } = {}) {
  const server = createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const api = createApiClient({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    isOffline: () => offline,
  });
  return {
    api,
    fail: () => api.call({ method: 'GET', path: '/me' }).catch(failureOf),
  };
}

const refuse = (status, code, reason?) => (_request, reply) =>
  reply
    .writeHead(status, { 'content-type': 'application/json' })
    .end(JSON.stringify({ error: { code, reason, message: 'No.' } }));

test('offline, nothing is sent', async () => {
  const handle = vi.fn();
  const { fail } = await clientOf(handle, { offline: true });
  expect(await fail()).toEqual({ kind: 'offline' });
  expect(handle).not.toHaveBeenCalled();
});

test.each([
  [refuse(409, 'stale'), { kind: 'refused', code: 'stale', message: 'No.' }],
  [
    (_request, reply) => reply.writeHead(404).end('<h1>Proxy</h1>'),
    { kind: 'unreachable' },
  ],
  [(request) => request.destroy(), { kind: 'unreachable' }],
])('each way to fail has its value', async (handle, failure) => {
  expect(await (await clientOf(handle)).fail()).toEqual(failure);
});

test.each([
  ['too-large', undefined, /^This is too large/],
  ['wrong-code', 'out-of-tries', /Send a new code/],
  ['wrong-code', 'a-newer-reason', /^That code is wrong/],
  ['a-newer-code', undefined, /^No\.$/],
])('the refusal %s (%s) reads %s', async (code, reason, words) => {
  const { fail } = await clientOf(refuse(400, code, reason));
  expect(describeFailure(await fail()).body).toMatch(words);
});

test('a reply of the wrong shape is reported once, with its field and not its value', async () => {
  const reports = [];
  sendUnexpectedErrorsTo((error) => reports.push(scrubError(error)));
  const { api } = await clientOf((_, reply) => reply.end('{"memos":["Key"]}'));
  const reply = z.object({ memos: z.array(z.int()) });
  expect(
    await api.call({ method: 'GET', path: '/me', reply }).catch(failureOf),
  ).toEqual({ kind: 'unexpected' });
  expect(reports.map(String)).toEqual(['ZodError: invalid_type at memos.0']);
  expect(reports[0].stack).not.toContain('Key');

  const fault = new TypeError();
  for (let renders = 0; renders < 3; renders++) failureOf(fault);
  expect(reports).toHaveLength(2);
});

test('a 401 is passed on with the token that was refused', async () => {
  const handle = vi.fn(refuse(401, 'unauthorized'));
  const { api, fail } = await clientOf(handle);
  const onUnauthorized = vi.fn();
  api.signWith({ token: () => 'old', onUnauthorized });
  expect(await fail()).toEqual({ kind: 'unauthorized' });
  expect(handle.mock.calls[0][0].headers.authorization).toBe('Bearer old');
  expect(onUnauthorized).toHaveBeenCalledWith('old');
});

test('a call ends after 15 seconds', async () => {
  const { fail } = await clientOf(() => {});
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const failure = fail();
  await vi.advanceTimersByTimeAsync(15_000);
  expect(await failure).toEqual({ kind: 'timeout' });
});
