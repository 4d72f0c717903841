import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

/** A share link, or any path that is neither the server's nor a file's. */
const APP_PATH = /^\/s\/|^\/(?!(api|map)(\/|\?|$))[^.?]*(\?|$)/;

/** Serves the single-page web build, with its page for every path of the app. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_FILE.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const { method, url } = request;
    if (!['GET', 'HEAD'].includes(method) || !APP_PATH.test(url)) {
      throw new Refusal('not-found', 'Nothing is at this address.');
    }
    if (!existsSync(join(root, 'index.html'))) {
      throw new Refusal('not-found', 'This server has no web build.');
    }
    return reply.sendFile('index.html');
  });
}
