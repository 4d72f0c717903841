import { statSync } from 'node:fs';
import { join } from 'node:path';
import { root, runNode } from './run.mjs';

/** npm writes its two lock files within this time of each other. */
const SLACK_MS = 10_000;

const changedAt = (path) =>
  statSync(join(root, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Installs the locked dependencies, unless they are there already. */
export async function install() {
  if (
    changedAt('node_modules/.package-lock.json') + SLACK_MS >
    changedAt('package-lock.json')
  )
    return;
  console.log('Installing dependencies…');
  await runNode(
    [
      process.env.npm_execpath,
      'ci',
      '--include=dev',
      '--global=false',
      `--prefix=${root}`,
    ],
    {
      env: { INIT_CWD: root },
    },
  );
}
