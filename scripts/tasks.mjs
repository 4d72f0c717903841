// What the npm scripts do. Each task installs and builds what it needs.
import { existsSync, readdirSync } from 'node:fs';
import { join, relative } from 'node:path';
import { build, SERVER_BUNDLE } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import {
  mobileDir,
  root,
  runExpo,
  runNode,
  runTypeScript,
} from './lib/run.mjs';

const [task, ...args] = process.argv.slice(2);

const runTool = (path, toolArgs, options) =>
  runNode([join(root, 'node_modules', path), ...toolArgs], options);

const TASKS = {
  async start() {
    await build();
    await import(`../${SERVER_BUNDLE}`);
  },
  async test() {
    await install();
    await runTool('vitest/vitest.mjs', ['run']);
    await runTool('jest/bin/jest.js', [], { cwd: mobileDir });
  },
  async 'test:browser'() {
    await build();
    await runTool('@playwright/test/cli.js', ['test', ...args]);
  },
  async check() {
    await install();
    await runTool('prettier/bin/prettier.cjs', ['--check', '.']);
    await runTool('eslint/bin/eslint.js', ['.']);
    for (const project of ['packages/contract', 'apps/server', 'apps/mobile']) {
      await runTool('typescript/bin/tsc', ['-p', project]);
    }
  },
  async bench() {
    await build();
    const entryOf = (name) => join(root, 'bench', name, 'run.ts');
    const all = readdirSync(join(root, 'bench')).filter((name) =>
      existsSync(entryOf(name)),
    );
    for (const name of args.length > 0 ? args : all) {
      await install(join(root, 'bench', name));
      await runTypeScript(entryOf(name));
    }
  },
  ios: () => install().then(() => runExpo(['run:ios', ...args])),
  android: () => install().then(() => runExpo(['run:android', ...args])),
  // npm also prepares after installing in a checkout, which needs no build.
  async prepare() {
    const { npm_command: command, INIT_CWD: caller = root } = process.env;
    const inCheckout = !relative(root, caller).startsWith('..');
    if (command === 'pack' || command === 'publish' || !inCheckout)
      await build();
  },
};

await TASKS[task]();
