// Run by the build: prepares the world backdrop and the phones' letters.
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { notoGlyphFallback } from 'smp-noto-glyphs';
import { mapAssetsDir } from '../../paths';
import { FONT_FACES } from '../fonts';
import { writeTiles } from '../write-tiles';
import { WORLD_FILE, WORLD_MAX_ZOOM } from './world-format';
import { worldLayers } from './world-layers';

const { resolve } = createRequire(import.meta.url);

rmSync(mapAssetsDir, { recursive: true, force: true });
mkdirSync(mapAssetsDir, { recursive: true });
for (const { module, file } of FONT_FACES) {
  copyFileSync(resolve(module), join(mapAssetsDir, file));
}
for (let first = 0; first < 0x10000; first += 256) {
  const range = `${first}-${first + 255}`;
  const reply = notoGlyphFallback('', range);
  const isEmpty = reply.headers.has('content-encoding');
  writeFileSync(
    join(mapAssetsDir, `${range}.pbf.gz`),
    isEmpty ? '' : gzipSync(await reply.arrayBuffer()),
  );
}
writeTiles(join(mapAssetsDir, WORLD_FILE), {
  layers: worldLayers(),
  minZoom: 0,
  maxZoom: WORLD_MAX_ZOOM,
  metadata: { name: 'World backdrop' },
});
