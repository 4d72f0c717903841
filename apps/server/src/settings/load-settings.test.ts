import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { deployment } from '../testing/samples';
import { scratchDir } from '../testing/scratch';
import { loadSettings } from './load-settings';

const DEPLOYMENT = deployment('smtp://127.0.0.1');

function load(text, environment = {}) {
  const path = join(scratchDir(), '.env');
  writeFileSync(path, text);
  const lines = [];
  return { ...loadSettings(path, environment, (l) => lines.push(l)), lines };
}

test.each([
  ['DATABSE_URL', 'postgres://db/app', 'DATABASE_URL'],
  ['DATABASE_URI', 'db/app', 'DATABASE_URL'],
  ['PG', 'postgresql://db/app', 'DATABASE_URL'],
  ['DATADIR', '/srv/data', 'DATA_DIR'],
  ['TRUST_PROXI', 'loopback', 'TRUST_PROXY'],
])('%s stops a deployment', (name, value, meant) => {
  const message = `${name}: no such setting. Rename it ${meant},`;
  expect(() => load(`${name}=${value}`, DEPLOYMENT)).toThrow(message);
  expect(() => load('', { ...DEPLOYMENT, [name]: value })).toThrow(message);
  expect(load(`${meant}=`, { ...DEPLOYMENT, [name]: value }).lines).toEqual([]);
});

test("other programs' names do not stop the start", () => {
  const environment = { HOME: '/root', JAVA_DIR: '/opt', SMTP_PORT: '25' };
  const { lines } = load('NODE_ENV=production\nTZ=UTC', {
    ...DEPLOYMENT,
    ...environment,
  });
  expect(lines).toEqual([expect.stringMatching(/^Not used.*: NODE_ENV, TZ$/)]);
  expect(load('', { OTHER_APP: 'postgres://db/app' }).localMode).toBe(true);
});
