import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** The bundle in `apps/server/dist` lies as deep as this file does. */
export const packageRoot = resolve(import.meta.dirname, '../../..');

export const webBuildDir = join(packageRoot, 'apps/mobile/dist');

export const sampleRegionDir = join(packageRoot, 'apps/server/sample-region');

/** What tilemaker is to keep of an extract. */
export const tileProfileDir = join(packageRoot, 'apps/server/tile-profile');

/** The world backdrop and the label fonts, which the build prepares. */
export const mapAssetsDir = join(packageRoot, 'apps/server/dist/map');

/** False in an installed package, which carries no source. */
export const isCheckout = existsSync(join(packageRoot, 'apps/server/src'));
