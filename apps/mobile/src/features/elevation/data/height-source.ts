import { elevationReplySchema } from '@route-distance/contract';
import type { ApiClient } from '@/core/http/api-client';
import type { FindHeights } from '../domain/heights';
import type { Samples } from '../domain/samples';
import type { HeightCache } from './height-cache';

/** Heights that come with no post spacing are taken as the coarsest kind. */
const COARSE = { postSpacingM: 93 };

/** Heights from the device's cache, else from the server. */
export function createHeightSource(
  api: ApiClient,
  cache: HeightCache,
): FindHeights {
  async function download({ points, hash }: Samples) {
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
    const ground = { ...COARSE, ...reply, heightsM };
    // An area without data may get some later, so it is asked for again.
    if (heightsM.some((height) => height !== null))
      void cache.put(hash, ground);
    return ground;
  }

  return async (samples) => {
    const cached = await cache.get(samples.hash);
    if (!cached) return download(samples);
    const ground = { ...COARSE, ...cached };
    // Version 1 kept no spacing, and its heights have cliffs at voids.
    return cached.postSpacingM ? ground : download(samples).catch(() => ground);
  };
}
