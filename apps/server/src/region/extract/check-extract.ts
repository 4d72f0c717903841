import { readElements, type ElementVisitor } from './elements';

const UNSORTED =
  'it is not sorted; sort it with "osmium sort IN.osm.pbf -o OUT.osm.pbf"';
const UNNUMBERED =
  'it has negative ids; renumber it with "osmium renumber IN.osm.pbf -o OUT.osm.pbf"';

/**
 * Reads a whole extract, and throws the reason if nothing can be built from
 * it. `visitWay` sees its ways meanwhile.
 */
export async function checkExtract(
  path: string,
  visitWay?: ElementVisitor['way'],
): Promise<void> {
  const last = { node: -1, way: -1 };
  let hasRoads = false;
  function follow(kind: keyof typeof last, id: number) {
    if (id < 0) throw new Error(UNNUMBERED);
    if (id < last[kind]) throw new Error(UNSORTED);
    last[kind] = id;
  }
  await readElements(path, {
    node(id) {
      if (last.way >= 0) throw new Error(UNSORTED);
      follow('node', id);
    },
    way(id, tags, nodeIds) {
      follow('way', id);
      hasRoads ||= tags.has('highway');
      visitWay?.(id, tags, nodeIds);
    },
  });
  if (last.way < 0) throw new Error('it holds no ways, and so no streets');
  if (last.node < 0) throw new Error('it holds ways, but not their nodes');
  if (!hasRoads) throw new Error('it holds no roads');
}
