import type { Bounds } from '@route-distance/contract';
import { checkExtract } from './check-extract';
import { readClaimedBox } from './claimed-box';
import { readElements } from './elements';
import { collectPlaces, type Place } from './node-places';

/** What an extract says of where its land and sea are. */
export interface Survey {
  /** The box that the file claims, if any. */
  readonly box?: Bounds;
  /** Unjoined lines, each with the sea on its right. */
  readonly coast: Place[][];
  /** Places along the streets that must stand on land. */
  readonly streets: Iterable<Place>;
  /** Places along all roads and paths, of which some cross water. */
  readonly ways: Iterable<Place>;
}

const STREET =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street)$/;
const MAY_CROSS_WATER = [
  'bridge',
  'tunnel',
  'ford',
  'tidal',
  'floating',
  'ice_road',
  'man_made',
];
const NODES_PER_SAMPLE = 8;

const isOnLand = (tags: Map<string, string>) =>
  STREET.test(tags.get('highway')!) &&
  MAY_CROSS_WATER.every((key) => (tags.get(key) ?? 'no') === 'no');

/** Reads the ways, then their nodes. Throws the reason for a bad extract. */
export async function surveyExtract(path: string): Promise<Survey> {
  const coastWays: number[][] = [];
  const streetIds: number[] = [];
  const wayIds: number[] = [];
  await checkExtract(path, (_id, tags, nodeIds) => {
    if (tags.get('natural') === 'coastline') coastWays.push(nodeIds);
    if (!tags.has('highway')) return;
    const samples = nodeIds.filter(
      (_, i) => i % NODES_PER_SAMPLE === 0 || i === nodeIds.length - 1,
    );
    wayIds.push(...samples);
    if (isOnLand(tags)) streetIds.push(...samples);
  });

  const shore = collectPlaces(coastWays.flat());
  const streets = collectPlaces(streetIds);
  const ways = collectPlaces(wayIds);
  await readElements(path, {
    node(id, lng, lat) {
      shore.offer(id, lng, lat);
      streets.offer(id, lng, lat);
      ways.offer(id, lng, lat);
    },
  });
  const coast = coastWays.flatMap((ids) => knownRuns(ids.map(shore.placeOf)));
  return { box: await readClaimedBox(path), coast, streets, ways };
}

/** Some cutting tools leave a way's outer nodes out of the extract. */
function knownRuns(places: (Place | undefined)[]): Place[][] {
  const runs: Place[][] = [[]];
  for (const place of places) {
    if (place) runs.at(-1)!.push(place);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1);
}
