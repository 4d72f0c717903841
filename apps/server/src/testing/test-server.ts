import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { buildApp } from '../http/build-app';
import { openBackend } from '../open-backend';
import { readSettings } from '../settings/settings';
import { clientOf, printedCode } from './client';
import { scratchDir, scratchStorage } from './scratch';

/** A region with no data, which spares a test the building of a road graph. */
export function emptyRegion() {
  const dir = scratchDir();
  mkdirSync(join(dir, 'dem'));
  return dir;
}

/** The real server in this process, until the running test ends. */
export async function startTestServer({
  database = 'SQLite',
  env = {},
  mailbox = undefined,
  swap = {},
} = {}) {
  const lines = [];
  const storage = env.DATA_DIR ? {} : await scratchStorage(database);
  const settings = readSettings({
    REGION_DIR: emptyRegion(),
    ...storage,
    ...env,
  });
  const opened = await openBackend(settings, (line) => lines.push(line));
  const backend = { ...opened, ...swap };
  const app = await buildApp(backend);
  onTestFinished(() => app.close());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const codeFor = mailbox?.codeFor ?? ((email) => printedCode(lines, email));
  return { ...clientOf(url, codeFor), ...backend, app, lines, storage };
}

/** Moves the clock on for the rest of the running test. */
export function passTime(ms) {
  vi.setSystemTime(Date.now() + ms);
  onTestFinished(() => void vi.useRealTimers());
}
