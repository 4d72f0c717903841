import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { MapSpot, ServerConfig } from '@route-distance/contract';
import type { FastifyPluginAsync } from 'fastify';
import { mapAssetsDir } from '../paths';
import { mapRoutes } from './map-routes';
import { openRegion } from './region';
import { outsideStyle } from './style/outside-style';
import { ownStyle } from './style/own-style';
import { openTileFile } from './tile-file';
import { WORLD_CREDIT, WORLD_FILE } from './world/world-format';

export interface MapOptions {
  /** A folder that may hold `basemap.mbtiles`. */
  readonly regionDir?: string;
  /** A style's address or a raster template, shown in place of our own map. */
  readonly source?: string;
  readonly credit?: string;
  readonly center?: MapSpot;
  /** Where the build has put the world backdrop and the label fonts. */
  readonly assetsDir?: string;
}

export interface ServedMap {
  /** Serves `/map/*`. */
  readonly plugin: FastifyPluginAsync;
  /** What an app that reaches this server at `origin` should draw. */
  describe(origin: string): ServerConfig['map'];
  close(): void;
}

const WHOLE_WORLD: MapSpot = { lat: 25, lng: 10, zoom: 1 };

/** Throws an error that names the region's file if it cannot be used. */
export function openMap(options: MapOptions): ServedMap {
  const { regionDir, source, assetsDir = mapAssetsDir } = options;
  const region = regionDir ? openRegion(regionDir) : undefined;
  // Tests of the API run without a build, and so without a backdrop.
  const worldPath = join(assetsDir, WORLD_FILE);
  const world = existsSync(worldPath) ? openTileFile(worldPath) : undefined;

  const center = options.center ?? region?.center ?? WHOLE_WORLD;
  const credit = source
    ? (options.credit ?? '')
    : [options.credit ?? region?.credit, WORLD_CREDIT]
        .filter(Boolean)
        .join(' · ');

  return {
    plugin: mapRoutes({ region: region?.tiles, world }, assetsDir),
    describe: (origin) => ({
      style: source
        ? outsideStyle(source, origin)
        : ownStyle({ origin, region, world }),
      credit,
      center,
    }),
    close() {
      region?.tiles.database.close();
      world?.database.close();
    },
  };
}
