import { statSync } from 'node:fs';
import { join } from 'node:path';
import { root, runNode } from './run.mjs';

/** npm writes its two lock files within this time of each other. */
const SLACK_MS = 10_000;

/** Installs a folder's locked dependencies, if it has any that are not there. */
export async function install(folder = root) {
  const changedAt = (path) =>
    statSync(join(folder, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;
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
      `--prefix=${folder}`,
    ],
    { env: { INIT_CWD: folder } },
  );
}
