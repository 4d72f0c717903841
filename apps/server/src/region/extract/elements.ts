// Field numbers are those of OpenStreetMap's osmformat.proto.
import { PbfReader } from 'pbf';
import { fieldsOf, readBlocks } from './blocks';

/** What is left out is not decoded. */
export interface ElementVisitor {
  node?(id: number, lng: number, lat: number): void;
  way?(id: number, tags: Map<string, string>, nodeIds: number[]): void;
}

export const NANO = 1e9;
const utf8 = new TextDecoder();

/** Streams an extract's nodes and ways, in the order of the file. */
export async function readElements(path: string, visitor: ElementVisitor) {
  for await (const { isHeader, bytes } of readBlocks(path)) {
    if (isHeader) continue;
    for (const group of fieldsOf(bytes, 2)) {
      if (visitor.node) readNodes(bytes, group, visitor.node);
      if (visitor.way) readWays(bytes, group, visitor.way);
    }
  }
}

/** The numbers in each wanted field, by field number. */
export function signedFields(message: Uint8Array, wanted: number[]) {
  return new PbfReader(message).readFields((tag, fields, reader) => {
    if (wanted.includes(tag)) reader.readPackedSVarint((fields[tag] ??= []));
  }, [] as number[][]);
}

function readNodes(
  block: Uint8Array,
  group: Uint8Array,
  visit: NonNullable<ElementVisitor['node']>,
) {
  const {
    17: step = 100,
    19: latOffset = 0,
    20: lngOffset = 0,
  } = new PbfReader(block).readFields((tag, fields, reader) => {
    if (tag >= 17) fields[tag] = reader.readVarint(true);
  }, [] as number[]);
  // A lone node reads as a run of one dense node.
  for (const run of [...fieldsOf(group, 1), ...fieldsOf(group, 2)]) {
    const { 1: ids = [], 8: lats, 9: lngs } = signedFields(run, [1, 8, 9]);
    let [id, lng, lat] = [0, lngOffset, latOffset];
    for (let i = 0; i < ids.length; i++) {
      id += ids[i]!;
      lng += step * lngs![i]!;
      lat += step * lats![i]!;
      visit(id, lng / NANO, lat / NANO);
    }
  }
}

function readWays(
  block: Uint8Array,
  group: Uint8Array,
  visit: NonNullable<ElementVisitor['way']>,
) {
  const ways = fieldsOf(group, 3);
  if (ways.length === 0) return;
  const words = fieldsOf(fieldsOf(block, 1)[0]!, 1).map((word) =>
    utf8.decode(word),
  );
  for (const way of ways) {
    let id = 0;
    const keys: number[] = [];
    const values: number[] = [];
    const idSteps: number[] = [];
    new PbfReader(way).readFields((tag, _, reader) => {
      if (tag === 1) id = reader.readVarint(true);
      else if (tag === 2) reader.readPackedVarint(keys);
      else if (tag === 3) reader.readPackedVarint(values);
      else if (tag === 8) reader.readPackedSVarint(idSteps);
    }, null);
    let nodeId = 0;
    visit(
      id,
      new Map(keys.map((key, i) => [words[key]!, words[values[i]!]!])),
      idSteps.map((step) => (nodeId += step)),
    );
  }
}
