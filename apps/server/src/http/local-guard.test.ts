import { expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';

// Requests are injected with the peer's address made up; none is sent.
test.each([
  ['127.0.0.1', { host: 'localhost:8080' }, 200, 200],
  ['::1', { host: '[::1]:8080' }, 200, 200],
  ['::ffff:127.0.0.1', { host: '127.0.0.1' }, 200, 200],
  ['192.168.1.9', { host: '192.168.1.2:8080' }, 403, 200],
  ['192.168.1.9', { host: 'laptop.local:8080' }, 403, 200],
  ['192.168.1.9', { host: 'localhost' }, 403, 200],
  ['203.0.113.9', { host: 'localhost' }, 403, 403],
  ['127.0.0.1', { host: 'routes.example.com' }, 403, 403],
  ['127.0.0.1', { host: 'localhost.example.com' }, 403, 403],
  ['127.0.0.1', { 'x-forwarded-for': '127.0.0.1' }, 403, 403],
  ['127.0.0.1', { forwarded: 'for=203.0.113.9' }, 403, 403],
  ['127.0.0.1', { 'x-real-ip': '203.0.113.9' }, 403, 403],
])(
  'from %s with %j: %i, or with LOCAL_NETWORK %i',
  async (remoteAddress, headers, ...expected) => {
    const statuses = [];
    for (const LOCAL_NETWORK of ['0', '1']) {
      const env = { LOCAL_NETWORK, TRUST_PROXY: 'loopback' };
      const { app } = await startTestServer({ env });
      const request = { url: '/api/health', remoteAddress, headers };
      statuses.push((await app.inject(request)).statusCode);
    }
    expect(statuses).toEqual(expected);
  },
);
