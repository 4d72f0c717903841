import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Bounds } from '@route-distance/contract';
import { tileProfileDir } from '../../paths';
import { runProgram } from '../../region/run-program';

const CONFIG = join(tileProfileDir, 'config.json');
const PROCESS = join(tileProfileDir, 'process.lua');
const MISSING_NODE = /find node|NodeStore/;

export const NO_TILEMAKER =
  'tilemaker is not installed. Get it with "sudo apt install tilemaker" or from https://github.com/systemed/tilemaker, then start again';

export const hasTilemaker = () => !spawnSync('tilemaker', ['--help']).error;

/** Changes when the profile does. */
export const readProfile = () =>
  [CONFIG, PROCESS].map((path) => readFileSync(path, 'utf8')).join();

/** Cuts an extract into an MBTiles file, with tilemaker 2 or 3. */
export async function runTilemaker(options: {
  extract: string;
  output: string;
  box: Bounds;
  onStage(stage: string): void;
}): Promise<void> {
  const { extract, output, box, onStage } = options;
  const args = [
    `--input=${resolve(extract)}`,
    `--output=${resolve(output)}`,
    `--bbox=${box.join()}`,
    `--config=${CONFIG}`,
    `--process=${PROCESS}`,
  ];
  function onOutput(text: string) {
    const [, done, all] = /writing tile (\d+) of (\d+) /.exec(text) ?? [];
    if (done) onStage(`writing tile ${done} of ${all}`);
  }
  onStage('reading the streets');
  // Leniency also draws broken areas, so only an extract that needs it gets it.
  for (const leniency of [[], ['--skip-integrity']]) {
    try {
      return await runProgram('tilemaker', [...args, ...leniency], {
        onOutput,
      });
    } catch (error) {
      if (!MISSING_NODE.test((error as Error).message)) throw error;
    }
  }
  throw new Error(
    'its ways lack some of their nodes. Use tilemaker 2.3 or later, or an extract cut with complete ways',
  );
}
