import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { serverConfigSchema } from '@route-distance/contract';
import { expect, test } from 'vitest';
import { namedRoute, newRoutePath, routePut } from '../testing/samples';
import { scratchDir } from '../testing/scratch';
import { startTestServer } from '../testing/test-server';

const point = { lat: 43.712345, lng: 7.4 };

test('describes itself', async () => {
  const { call } = await startTestServer({ env: { MAP_CENTER: '35, 139, 9' } });
  expect((await call('GET', '/health')).status).toBe(200);
  const config = serverConfigSchema.parse((await call('GET', '/config')).body);
  expect(config.localMode).toBe(true);
  expect(config.map.center).toEqual({ lat: 35, lng: 139, zoom: 9 });
});

test('answers bad input with a 4xx that names the cause', async () => {
  const { call } = await startTestServer();
  for (const [body, status, cause, headers] of [
    [{ points: [{ lat: 91, lng: 0 }] }, 400, /^points\.0\.lat: /],
    [{ points: Array(257).fill(point) }, 400, /^points: .*256/],
    [undefined, 400, /^body: /],
    ['{"points":', 400, /JSON/],
    ['x'.repeat(70_000), 413, /64 KB/],
    ['a=1', 400, /^Content-Type/, { 'content-type': 'text/plain' }],
  ]) {
    const reply = await call('POST', '/elevation', body, headers);
    expect(reply.status).toBe(status);
    expect(reply.body.error.message).toMatch(cause);
  }
  expect((await call('GET', '/nothing')).code).toBe('not-found');
});

test('logs a failure without tokens, coordinates or memo text', async () => {
  const { call, signIn, db, lines } = await startTestServer();
  const user = await signIn();
  const link = (await user.call('POST', '/share', namedRoute())).body.token;
  await call('POST', '/elevation', { points: [point] });
  await db.schema.dropTable('routes').execute();
  await db.schema.dropTable('shares').execute();
  const put = routePut();
  expect((await user.call('PUT', newRoutePath(), put)).code).toBe('internal');
  expect((await user.call('GET', '/routes')).code).toBe('internal');
  expect((await call('GET', `/share/${link}`)).code).toBe('internal');

  const log = lines.join('\n');
  expect(log).toContain('GET /api/share/:token failed');
  const { line, memos } = put.route;
  for (const secret of [user.token, link, line, memos[0].text, point.lat]) {
    expect(log).not.toContain(String(secret));
  }
});

test('serves the web build, and its page for paths of the app', async () => {
  const WEB_DIR = scratchDir();
  const script = `js/entry-${'a1'.repeat(16)}.js`;
  mkdirSync(join(WEB_DIR, 'js'));
  writeFileSync(join(WEB_DIR, 'index.html'), 'page');
  writeFileSync(join(WEB_DIR, script), 'code');
  writeFileSync(join(WEB_DIR, `${script}.gz`), gzipSync('code'));
  const { url } = await startTestServer({ env: { WEB_DIR } });

  for (const path of ['/', '/?lat=1.5', '/s/a.b', '/settings?at=1.5']) {
    const page = await fetch(url + path);
    expect([page.status, await page.text()]).toEqual([200, 'page']);
    expect(page.headers.get('cache-control')).toBe('no-cache');
    expect(page.headers.get('content-security-policy')).not.toMatch(/upgrade/);
  }
  const { headers } = await fetch(`${url}/${script}`);
  expect(headers.get('cache-control')).toContain('immutable');
  expect(headers.get('content-encoding')).toBe('gzip');
  for (const path of ['/js/old.js', '/map/none', '/.well-known/x', '/.env']) {
    expect([path, (await fetch(url + path)).status]).toEqual([path, 404]);
  }
});

test('serves the app-link files when they are set up', async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const { url } = await startTestServer({
    env: {
      APPLE_TEAM_ID: 'ABCDE12345',
      APPLE_BUNDLE_ID: 'com.example.app',
      ANDROID_PACKAGE: 'com.example.app',
      ANDROID_CERT_SHA256: fingerprint.toLowerCase(),
    },
  });
  const read = async (name) =>
    (await fetch(`${url}/.well-known/${name}`)).json();
  const { applinks } = await read('apple-app-site-association');
  expect(applinks.details[0].appIDs).toEqual(['ABCDE12345.com.example.app']);
  const [{ target }] = await read('assetlinks.json');
  expect(target.sha256_cert_fingerprints).toEqual([fingerprint]);
});
