import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join, resolve } from 'node:path';

export const root = resolve(import.meta.dirname, '../..');
export const mobileDir = join(root, 'apps/mobile');

/** Runs a program in view of the user. If it fails, this process ends too. */
export async function run(program, args, { cwd = root, env } = {}) {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) process.exit(code ?? 1);
}

export function runNode(args, options) {
  return run(process.execPath, args, options);
}

/** Runs Expo's command line on the app, without contacting Expo's services. */
export function runExpo(args, env) {
  return runNode([join(root, 'node_modules/expo/bin/cli'), ...args], {
    cwd: mobileDir,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
  });
}

/** The file may import the app's source, also by `@/`. */
export function runTypeScript(file, args = []) {
  return runNode(['--import', 'tsx', file, ...args], {
    env: { TSX_TSCONFIG_PATH: join(mobileDir, 'tsconfig.json') },
  });
}
