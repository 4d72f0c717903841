import { elevationReplySchema } from '@route-distance/contract';
import type { ApiClient } from '@/core/http/api-client';
import type { FindHeights } from '../domain/heights';
import type { HeightCache } from './height-cache';

/** Heights from the device's cache, else from the server. */
export function createHeightSource(
  api: ApiClient,
  cache: HeightCache,
): FindHeights {
  return async ({ points, hash }) => {
    const cached = await cache.get(hash);
    if (cached) return cached;
    const reply = await api.call({
      method: 'POST',
      path: '/elevation',
      body: { points },
      reply: elevationReplySchema.refine(
        ({ heightsM }) => heightsM.length === points.length,
      ),
    });
    // Centimetres are finer than any height data, and short to store.
    const heightsM = reply.heightsM.map(
      (height) => height && Math.round(height * 100) / 100,
    );
    // An area without data may get some later, so it is asked for again.
    if (heightsM.some((height) => height !== null))
      void cache.put(hash, heightsM);
    return heightsM;
  };
}
