import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchDir } from '../testing/scratch';
import { readEnvFile } from './env-file';
import { readSettings } from './settings';

function readSaved(content) {
  const path = join(scratchDir(), '.env');
  writeFileSync(path, content);
  return readEnvFile(path);
}

test('is local and on loopback unless told otherwise', () => {
  expect(readSettings({ PUBLIC_URL: ' ' })).toMatchObject({
    localMode: true,
    host: '127.0.0.1',
    port: 8080,
  });
  expect(readSettings({ LOCAL_NETWORK: 'true' }).host).toBe('0.0.0.0');
  expect(readSettings({ PORT: '1' }, { PORT: '2' }).port).toBe(2);
});

test.each([
  ['PORT', '80a'],
  ['PORT', '65536'],
  ['DATABASE_URL', 'mysql://db'],
  ['MAP_CENTER', '43.7,7.4'],
  ['MAP_CENTER', '139,35,9'],
  ['MAP_CENTER', ',,'],
  ['MAP_SOURCE', 'https://tiles.example.com/{z}/{x}.png'],
  ['PUBLIC_URL', 'routes.example.com'],
  ['PUBLIC_URL', 'https://example.com/routes'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['SUPPORT_EMAIL', 'support'],
  ['LOCAL_NETWORK', 'maybe'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['WEB_DIR', 'no-such-folder'],
  ['APPLE_ROOT_CERT', 'package.json'],
  ['GOOGLE_SERVICE_ACCOUNT', 'package.json'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(RegExp(`^${name}: `));
});

test('a deployment needs its mail settings', () => {
  expect(() => readSettings({ PUBLIC_URL: 'https://example.com/' })).toThrow(
    'SMTP_URL and SUPPORT_EMAIL: required with PUBLIC_URL',
  );
});

test.each([
  'PORT=9\nMAP_CREDIT=© Us',
  '\ufeffPORT=9\r\n\r\nMAP_CREDIT="© Us"\r\n',
  "# ours\n  export port = 9 # free\n\tMAP_CREDIT='© Us'  \n  \n",
  'PORT=9\nMAP_CREDIT="© Us" # "ours"\nPORT=',
])('reads the .env %j', (text) => {
  expect(readSaved(text)).toEqual({ PORT: '9', MAP_CREDIT: '© Us' });
});

test.each([
  ['PORT=9\nHOST: a', 'line 2'],
  ['DATABASE_URL="postgres://db/app', 'DATABASE_URL has no closing quote'],
  [`DATABASE_URL='postgres://db/app"`, 'DATABASE_URL has no closing quote'],
  ['DATABASE_URL=""postgres://db/app""', 'DATABASE_URL has text after'],
  ['DATA_DIR=/srv/disk#2', 'DATA_DIR holds a #'],
  [Buffer.from('\ufeffPORT=9', 'utf16le'), 'UTF-8'],
])('explains an unreadable .env', (content, cause) => {
  expect(() => readSaved(content)).toThrow(cause);
});
