import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Feature } from 'geojson';
import type { Log } from '../../backend';
import { ensureBuilt } from '../../region/built-folder';
import type { Place } from '../../region/extract/node-places';
import { surveyExtract } from '../../region/extract/survey-extract';
import { STREET_ZOOM } from '../first-view';
import { openMbtiles } from '../mbtiles';
import { drawGround } from '../sea/draw-ground';
import { openStreetTiles, type StreetMap } from '../street-map';
import { writeTiles } from '../write-tiles';
import { describeCoast } from './coast-notes';
import { streetExtent } from './street-extent';
import {
  hasTilemaker,
  NO_TILEMAKER,
  readProfile,
  runTilemaker,
} from './tilemaker';

/** Raise it when the code here changes what is built. */
const FORMAT = 1;
const STREETS = 'streets.mbtiles';
const GROUND = 'ground.mbtiles';
const FACTS = 'facts.json';

/** Opens an extract's street map, building its tiles if need be. */
export async function openBuiltStreetTiles(options: {
  extract: string;
  dataDir: string;
  log: Log;
}): Promise<StreetMap> {
  const dir = await ensureBuilt({
    ...options,
    product: 'street tiles',
    recipe: FORMAT + readProfile(),
    checkTools() {
      if (!hasTilemaker()) throw new Error(NO_TILEMAKER);
    },
    build: (into, onStage) => build(options.extract, into, onStage),
  });
  const { areas, center, notes }: Awaited<ReturnType<typeof layGround>> =
    JSON.parse(await readFile(join(dir, FACTS), 'utf8'));
  return {
    ...(await openStreetTiles(join(dir, STREETS))),
    ground: openMbtiles(join(dir, GROUND)),
    center: { ...center, zoom: STREET_ZOOM },
    areas,
    notes,
  };
}

async function build(
  extract: string,
  dir: string,
  onStage: (stage: string) => void,
) {
  onStage('finding the coast');
  const facts = await layGround(extract, join(dir, GROUND));
  await writeFile(join(dir, FACTS), JSON.stringify(facts));
  const output = join(dir, STREETS);
  await runTilemaker({ extract, output, box: facts.box, onStage });
}

async function layGround(extract: string, output: string) {
  const survey = await surveyExtract(extract);
  const extent = streetExtent(survey);
  const { rings, ...faults } = drawGround(survey, extent.box);
  writeTiles(output, {
    layers: {
      land: rings.land.map(toFeature),
      sea: rings.sea.map(toFeature),
      island: rings.island.map(toFeature),
    },
    minZoom: 6,
    maxZoom: 13,
    metadata: { bounds: extent.box.join() },
  });
  return { ...extent, notes: describeCoast(faults) };
}

const toFeature = (ring: Place[]): Feature => ({
  type: 'Feature',
  properties: {},
  geometry: { type: 'Polygon', coordinates: [ring] },
});
