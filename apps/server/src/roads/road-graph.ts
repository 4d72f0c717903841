import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import {
  mkdir,
  mkdtemp,
  readdir,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import Module from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { Log } from '../backend';
import { digest } from '../secrets';
import { valhallaConfig } from './valhalla-config';

interface GraphOptions {
  readonly extract: string;
  readonly dataDir: string;
  readonly engineVersion: string;
  readonly log: Log;
}

/**
 * Gives the folder of the extract's graph, building it if need be. The folder
 * is named after the extract's content, and appears only when it is whole.
 */
export async function ensureRoadGraph(options: GraphOptions): Promise<string> {
  const { extract, dataDir, engineVersion, log } = options;
  const hash = createHash('sha256').update(engineVersion);
  for await (const chunk of createReadStream(extract)) hash.update(chunk);
  const name = hash.digest('hex').slice(0, 16);
  // A home for each extract lets servers of different regions share DATA_DIR.
  const home = join(dataDir, 'road-graph', digest(extract).slice(0, 8));
  const graphDir = join(home, name);
  if (existsSync(graphDir)) return graphDir;

  log(`Building the road graph from ${extract}`);
  await mkdir(home, { recursive: true });
  const scratch = await mkdtemp(join(home, 'building-'));
  try {
    await rename(await buildTiles(extract, scratch), graphDir);
  } catch (error) {
    // Another server process may have finished the same graph first.
    if (!existsSync(graphDir)) throw error;
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
  for (const old of await readdir(home)) {
    if (old === name) continue;
    await rm(join(home, old), { recursive: true, force: true, maxRetries: 3 });
  }
  return graphDir;
}

async function buildTiles(extract: string, scratch: string): Promise<string> {
  const tileDir = join(scratch, 'tiles');
  const config = join(scratch, 'config.json');
  await writeFile(config, JSON.stringify(valhallaConfig(tileDir)));
  // The package's own launcher reports a crashed build as a success.
  const builder = join(
    dirname(
      Module.createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
    ),
    process.platform,
    process.arch,
    'valhalla_build_tiles',
  );
  await promisify(execFile)(builder, ['-c', config, extract], {
    cwd: scratch,
  }).catch(({ stderr, signal, code }) => {
    const reason = /what\(\): +(.*)/.exec(stderr)?.[1] || signal || code;
    throw new Error(`no road graph could be built from it (${reason})`);
  });
  const files = await readdir(tileDir, { recursive: true });
  if (!files.some((file) => file.endsWith('.gph'))) {
    throw new Error('it holds no roads');
  }
  return tileDir;
}
