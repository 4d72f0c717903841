import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { FONTS } from './style/labels';
import { isGzipped, type TileFile } from './tile-file';

/**
 * An address names its file's version, so a reply never goes out of date.
 * Browsers and phones may then draw viewed tiles offline for a year.
 */
const KEEP = 'public, max-age=31536000, immutable';

const index = z.string().regex(/^\d+$/).transform(Number);
const tileAddress = z
  .object({ version: z.string(), z: index, x: index, y: index })
  .refine(({ z, x, y }) => z <= 24 && Math.max(x, y) < 2 ** z);

/** Serves the tiles of each named file, and the fonts in `fontDir`. */
export function mapRoutes(
  files: Record<string, TileFile | undefined>,
  fontDir: string,
): FastifyPluginAsync {
  return async (app) => {
    for (const [name, file] of Object.entries(files)) {
      if (!file) continue;
      app.get(`/map/${name}/:version/:z/:x/:y.pbf`, (request, reply) => {
        const address = tileAddress.safeParse(request.params).data;
        if (!address) return reply.callNotFound();
        const tile = file.read(address.z, address.x, address.y);
        // An app with an older style is served, but must not keep the reply.
        const isCurrent = address.version === file.version;
        reply.header('cache-control', isCurrent ? KEEP : 'no-cache');
        if (!tile?.length) return reply.code(204).send();
        reply
          .type('application/vnd.mapbox-vector-tile')
          .header('vary', 'accept-encoding');
        if (!isGzipped(tile)) return reply.send(tile);
        return request.headers['accept-encoding']?.includes('gzip')
          ? reply.header('content-encoding', 'gzip').send(tile)
          : reply.send(gunzipSync(tile));
      });
    }

    for (const font of Object.values(FONTS)) {
      app.get(`/map/fonts/${font}.ttf`, async (_request, reply) => {
        const file = await readFile(join(fontDir, `${font}.ttf`));
        return reply.type('font/ttf').header('cache-control', KEEP).send(file);
      });
    }
  };
}
