import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { filesUnder } from './files.mjs';
import { install } from './install.mjs';
import { root, runNode, runTypeScript } from './run.mjs';

export const SERVER_BUNDLE = 'apps/server/dist/main.mjs';
const STAMPS = join(root, 'node_modules/.cache/route-distance');

async function bundleServer() {
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: root,
    entryPoints: ['apps/server/src/main.ts'],
    outfile: SERVER_BUNDLE,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3', '@valhallajs/valhallajs', 'pg-native'],
    // The CommonJS packages in the bundle call `require` for Node's modules.
    banner: {
      js: `#!/usr/bin/env node
const require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
    },
  });
}

const PARTS = [
  {
    name: 'server',
    output: SERVER_BUNDLE,
    inputs: ['apps/server/src', 'packages/contract/src'],
    make: bundleServer,
  },
  {
    name: 'world backdrop',
    output: 'apps/server/dist/map',
    inputs: ['apps/server/src/tiles/world', 'apps/server/src/tiles/fonts.ts'],
    make: () => runTypeScript('apps/server/src/tiles/world/build-assets.ts'),
  },
  {
    name: 'web app',
    output: 'apps/mobile/dist',
    inputs: ['src', 'public', 'assets', 'app.config.ts']
      .map((path) => `apps/mobile/${path}`)
      .concat('packages/contract/src'),
    make: () =>
      runNode(['scripts/build-web.mjs', 'apps/mobile/dist', '--compress']),
  },
];

function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const path of [...inputs, 'scripts', 'package-lock.json']) {
    for (const file of filesUnder(join(root, path))) {
      if (!/\.test\.tsx?$/.test(file))
        hash.update(file).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

async function refresh({ name, output, inputs, make }) {
  const stamp = join(STAMPS, name);
  const wanted = fingerprint(inputs);
  if (
    existsSync(join(root, output)) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === wanted
  )
    return;
  console.log(`Building the ${name}…`);
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, wanted);
}

/** Installs, then builds each part whose sources have changed. */
export async function build() {
  await install();
  mkdirSync(STAMPS, { recursive: true });
  await Promise.all(PARTS.map(refresh));
}
