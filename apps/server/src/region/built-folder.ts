import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Log } from '../backend';
import { digest } from '../secrets';
import { checksumOf, isIntact, sealFolder } from './checksums';

const PROGRESS_MS = 5000;

/** What is built, and its folder in `DATA_DIR`. */
export const BUILT_FOLDERS = {
  'road graph': 'road-graph',
  'street tiles': 'street-tiles',
};

interface BuildOptions {
  readonly product: keyof typeof BUILT_FOLDERS;
  readonly extract: string;
  /** All else that the result depends on. */
  readonly recipe: string;
  readonly dataDir: string;
  readonly log: Log;
  /** Throws if a build cannot start. What is built already needs no tools. */
  checkTools?(): void;
  build(dir: string, onStage: (stage: string) => void): Promise<void>;
}

const remove = (path: string) =>
  rm(path, { recursive: true, force: true, maxRetries: 3 });

/**
 * Gives the folder of something made from an extract, building it if it is
 * missing, out of date or damaged. It appears only when it is whole.
 */
export async function ensureBuilt(options: BuildOptions): Promise<string> {
  const { product, extract, recipe, dataDir, log } = options;
  // A home for each region lets servers of different regions share DATA_DIR.
  const region = digest(dirname(resolve(extract))).slice(0, 8);
  const home = join(dataDir, BUILT_FOLDERS[product], region);
  const name = await checksumOf(recipe, [extract]);
  const dir = join(home, name);
  if (existsSync(dir)) {
    if (await isIntact(dir)) return dir;
    log(`Discarding the damaged ${product} in ${dir}`);
    await remove(dir);
  }

  options.checkTools?.();
  await mkdir(home, { recursive: true });
  const scratch = await mkdtemp(join(home, 'building-'));
  try {
    await buildWithProgress(scratch, options);
    await sealFolder(scratch);
    await rename(scratch, dir);
  } catch (error) {
    // Another server process may have finished the same build first.
    if (!existsSync(dir)) throw error;
  } finally {
    await remove(scratch);
  }
  for (const old of await readdir(home)) {
    if (old !== name) await remove(join(home, old));
  }
  return dir;
}

async function buildWithProgress(
  dir: string,
  { product, extract, log, build }: BuildOptions,
) {
  log(`Building the ${product} from ${extract}`);
  const start = performance.now();
  let stage = 'still building';
  const ticker = setInterval(() => {
    log(`  ${Math.round((performance.now() - start) / 1000)} s: ${stage}`);
  }, PROGRESS_MS);
  await build(dir, (next) => (stage = next)).finally(() =>
    clearInterval(ticker),
  );
}
