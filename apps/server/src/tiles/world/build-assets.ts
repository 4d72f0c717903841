// Run by the build: prepares the world backdrop and the phones' label fonts.
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { mapAssetsDir } from '../../paths';
import { FONTS } from '../style/labels';
import { writeTiles } from '../write-tiles';
import { WORLD_FILE, WORLD_MAX_ZOOM } from './world-format';
import { worldLayers } from './world-layers';

const { resolve } = createRequire(import.meta.url);

mkdirSync(mapAssetsDir, { recursive: true });
for (const font of Object.values(FONTS)) {
  const file = resolve(
    `@expo-google-fonts/inter/${font.split('_')[1]}/${font}.ttf`,
  );
  copyFileSync(file, join(mapAssetsDir, `${font}.ttf`));
}
writeTiles(join(mapAssetsDir, WORLD_FILE), {
  layers: worldLayers(),
  minZoom: 0,
  maxZoom: WORLD_MAX_ZOOM,
  metadata: { name: 'World backdrop' },
});
