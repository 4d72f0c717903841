import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { FastifyPluginAsync, FastifyReply } from 'fastify';
import { z } from 'zod';
import { FONT_FACES } from './fonts';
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
const glyphAddress = z.object({
  range: z.string().regex(/^\d{1,5}-\d{1,5}$/),
});

/** Serves the tiles of each named file, and the letters in `fontDir`. */
export function mapEndpoints(
  files: Record<string, TileFile | undefined>,
  fontDir: string,
): FastifyPluginAsync {
  return async (app) => {
    for (const [name, file] of Object.entries(files)) {
      app.get(`/map/${name}/:version/:z/:x/:y.pbf`, async (request, reply) => {
        const address = tileAddress.safeParse(request.params).data;
        if (!address) return reply.callNotFound();
        const tile = await file?.read(address.z, address.x, address.y);
        // An app with an older style is served, but must not keep the reply.
        const isCurrent = address.version === file?.version;
        reply.header('cache-control', isCurrent ? KEEP : 'no-cache');
        return sendStored(reply, 'application/vnd.mapbox-vector-tile', tile);
      });
    }

    // A range with no letters must answer too, or a phone's tile never shows.
    app.get('/map/glyphs/:fonts/:range.pbf', async (request, reply) => {
      const address = glyphAddress.safeParse(request.params).data;
      if (!address) return reply.callNotFound();
      const glyphs = await readFile(
        join(fontDir, `${address.range}.pbf.gz`),
      ).catch(() => undefined);
      reply.header('cache-control', glyphs ? KEEP : 'no-cache');
      return sendStored(reply, 'application/x-protobuf', glyphs);
    });

    for (const { file } of FONT_FACES) {
      app.get(`/map/fonts/${file}`, async (_request, reply) => {
        const font = await readFile(join(fontDir, file));
        return reply.type('font/ttf').header('cache-control', KEEP).send(font);
      });
    }
  };
}

function sendStored(reply: FastifyReply, type: string, bytes?: Buffer) {
  if (!bytes?.length) return reply.code(204).send();
  reply.type(type).header('vary', 'accept-encoding');
  if (!isGzipped(bytes)) return reply.send(bytes);
  return reply.request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(bytes)
    : reply.send(gunzipSync(bytes));
}
