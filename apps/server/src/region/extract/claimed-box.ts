import { boundsSchema, type Bounds } from '@route-distance/contract';
import { fieldsOf, readBlocks } from './blocks';
import { NANO, signedFields } from './elements';

/** The box in an extract's header, if it has a readable one. */
export async function readClaimedBox(
  path: string,
): Promise<Bounds | undefined> {
  const blocks = readBlocks(path);
  const header = await blocks.next().catch(() => undefined);
  await blocks.return(undefined);
  const [box] = header?.value ? fieldsOf(header.value.bytes, 1) : [];
  if (!box) return undefined;
  const [, west, east, north, south] = signedFields(box, [1, 2, 3, 4]);
  return boundsSchema.safeParse(
    [west, south, east, north].map((edge) => Number(edge?.[0]) / NANO),
  ).data;
}
