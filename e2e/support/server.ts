import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const SAMPLE_DIR = resolve('apps/server/sample-region');

/** Starts the real server on a free port, with a data folder of its own. */
export async function startServer(env = {}, entry = 'apps/server/src/main.ts') {
  const dataDir = mkdtempSync(join(tmpdir(), 'route-distance-'));
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    env: {
      ...process.env,
      PORT: '0',
      DATA_DIR: dataDir,
      REGION_DIR: SAMPLE_DIR,
      ...env,
    },
  });
  let output = '';
  const url = await new Promise<string>((ready, fail) => {
    const collect = (text) => {
      output += text;
      const address = /http:\/\/[\w.]+:\d+/.exec(output);
      if (address) ready(address[0]);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    child.on('exit', () => fail(new Error(output)));
  });
  return {
    url,
    /** All that it has printed, sign-in codes included. */
    output: () => output,
    async stop() {
      if (child.kill()) await once(child, 'exit');
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
