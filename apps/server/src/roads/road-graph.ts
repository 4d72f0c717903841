import { readdir, rm, symlink, writeFile } from 'node:fs/promises';
import Module from 'node:module';
import { dirname, join, resolve } from 'node:path';
import type { Log } from '../backend';
import { ensureBuilt } from '../region/built-folder';
import { checkExtract } from '../region/extract/check-extract';
import { runProgram } from '../region/run-program';
import { SPAN_FILE, writeSpanPieces } from './span-pieces';
import { valhallaConfig } from './valhalla-config';

interface GraphOptions {
  readonly extract: string;
  readonly dataDir: string;
  readonly engineVersion: string;
  readonly log: Log;
}

/** Gives the folder of the extract's graph, building it if need be. */
export function ensureRoadGraph(options: GraphOptions): Promise<string> {
  const { extract, engineVersion } = options;
  return ensureBuilt({
    ...options,
    product: 'road graph',
    recipe:
      engineVersion + SPAN_FILE + JSON.stringify(valhallaConfig('').mjolnir),
    build: (dir) =>
      buildGraph(extract, dir).catch(async (error) => {
        // The builder seldom says what is wrong with an extract.
        await checkExtract(extract);
        throw error;
      }),
  });
}

async function buildGraph(extract: string, dir: string): Promise<void> {
  const config = join(dir, 'config.json');
  await writeFile(config, JSON.stringify(valhallaConfig(dir)));
  // The builder tells a file's format by its name.
  const input = join(dir, 'input.osm.pbf');
  await symlink(resolve(extract), input);
  // The package's own launcher reports a crashed build as a success.
  const builder = join(
    dirname(
      Module.createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
    ),
    process.platform,
    process.arch,
    'valhalla_build_tiles',
  );
  await runProgram(builder, ['-c', config, input], { cwd: dir });
  await Promise.all([rm(config), rm(input)]);
  const files = await readdir(dir, { recursive: true });
  if (!files.some((file) => file.endsWith('.gph'))) {
    throw new Error('it holds no roads');
  }
  await writeSpanPieces(extract, dir);
}
