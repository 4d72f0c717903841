import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readElements } from '../region/extract/elements';
import { collectPlaces } from '../region/extract/node-places';

/** Lies beside the road graph. A new format takes a new name. */
export const SPAN_FILE = 'span-pieces-1.bin';

const isOffGround = (tags: Map<string, string>) =>
  ['bridge', 'tunnel'].some((key) => (tags.get(key) ?? 'no') !== 'no');

/**
 * Lists the straight pieces of an extract's bridges and tunnels. The engine's
 * routes do not mark them, and its graph does not count a viaduct as one.
 */
export async function writeSpanPieces(extract: string, dir: string) {
  const ways: number[][] = [];
  await readElements(extract, {
    way(_id, tags, nodeIds) {
      if (tags.has('highway') && isOffGround(tags)) ways.push(nodeIds);
    },
  });
  const { offer, placeOf } = collectPlaces(ways.flat());
  await readElements(extract, { node: offer });
  const degrees = ways.flatMap((nodeIds) =>
    nodeIds.map(placeOf).flatMap((to, i, places) => {
      const from = places[i - 1];
      return from && to ? [...from, ...to] : [];
    }),
  );
  await writeFile(join(dir, SPAN_FILE), Float64Array.from(degrees));
}

/** Four numbers to a piece: the longitude and latitude of each end. */
export async function readSpanPieces(dir: string): Promise<Float64Array> {
  const bytes = await readFile(join(dir, SPAN_FILE));
  return new Float64Array(new Uint8Array(bytes).buffer);
}
