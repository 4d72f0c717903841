import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { clientOf, printedCode } from './client';

const FROM_SOURCE = [
  '--import',
  pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href,
  join(import.meta.dirname, '../main.ts'),
];

/**
 * The server as a process of its own, run in its data folder. If it does not
 * start, the error's message is all that it printed.
 */
export async function spawnServer(env, args = FROM_SOURCE) {
  const child = spawn(process.execPath, args, {
    cwd: env.DATA_DIR,
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const closed = once(child, 'close');
  const lines = [];
  const url = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        lines.push(line);
        if (line.includes('ready at')) resolve(line.split(' ').at(-1));
      });
    }
    closed.then(([code]) =>
      reject(Object.assign(new Error(lines.join('\n')), { code })),
    );
  });
  async function codeFor(email) {
    while (!printedCode(lines, email)) await setTimeout(5);
    return printedCode(lines, email);
  }
  return {
    ...clientOf(url, codeFor),
    lines,
    pid: child.pid,
    closeLog: () => child.stdout.destroy(),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [code] = await closed;
      return code;
    },
  };
}
