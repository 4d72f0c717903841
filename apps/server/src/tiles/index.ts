import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { MapSpot, ServerConfig } from '@route-distance/contract';
import type { FastifyPluginAsync } from 'fastify';
import { mapAssetsDir } from '../paths';
import { mapEndpoints } from './map-endpoints';
import { openMbtiles } from './mbtiles';
import type { StreetMap } from './street-map';
import { outsideStyle } from './style/outside-style';
import { ownStyle } from './style/own-style';
import { WORLD_CREDIT, WORLD_FILE } from './world/world-format';

export interface MapOptions {
  /** Closed along with the map. */
  readonly streetMap?: StreetMap;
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

export function openMap(options: MapOptions): ServedMap {
  const { streetMap, source, assetsDir = mapAssetsDir } = options;
  // Tests of the API run without a build, and so without a backdrop.
  const worldPath = join(assetsDir, WORLD_FILE);
  const world = existsSync(worldPath) ? openMbtiles(worldPath) : undefined;
  const files = { region: streetMap?.tiles, ground: streetMap?.ground, world };

  const center = options.center ?? streetMap?.center ?? WHOLE_WORLD;
  const credit = source
    ? (options.credit ?? '')
    : [options.credit ?? streetMap?.credit, WORLD_CREDIT]
        .filter(Boolean)
        .join(' · ');

  return {
    plugin: mapEndpoints(files, assetsDir),
    describe: (origin) => ({
      style: source
        ? outsideStyle(source, origin)
        : ownStyle({ origin, streetMap, world }),
      credit,
      center,
      streetAreas: source ? undefined : (streetMap?.areas ?? []),
    }),
    close() {
      for (const file of Object.values(files)) file?.close();
    },
  };
}
