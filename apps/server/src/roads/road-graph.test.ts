import { copyFileSync, existsSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { distanceM, pathLengthM, pointsAlong } from '@route-distance/contract';
import { expect, test } from 'vitest';
import { sampleRegionDir } from '../paths';
import { extractOf, hasOsmium } from '../testing/region-samples';
import { scratchDir } from '../testing/scratch';
import { hasEngine } from '../testing/terrain';
import { startTestServer } from '../testing/test-server';
import { LANDMARKS } from '../tiles/sample/island';
import { ensureRoadGraph } from './road-graph';

test.skipIf(!hasEngine).each(['walk', 'bike'])(
  'a %s across the sample river takes a bridge',
  async (mode) => {
    const env = { REGION_DIR: sampleRegionDir };
    const { call } = await (await startTestServer({ env })).signInPremium();
    const { westBank: from, eastBank: to, bridges } = LANDMARKS;
    const { body } = await call('POST', '/route/road', { from, to, mode });
    const everyMetre = pointsAlong(
      body.geometry,
      Array.from({ length: body.lengthM }, (_, metre) => metre),
    );
    const gaps = bridges.flatMap((bridge) =>
      everyMetre.map((point) => distanceM(point, bridge)),
    );
    expect(Math.min(...gaps)).toBeLessThan(5);
    expect(body.lengthM).toBe(pathLengthM(body.geometry));
  },
);

test.skipIf(!hasEngine || !hasOsmium)(
  'builds the graph once, and again when the extract changes',
  async () => {
    const dataDir = scratchDir();
    const extract = join(scratchDir(), 'region.osm.pbf');
    const ensure = () =>
      ensureRoadGraph({ extract, dataDir, engineVersion: '1', log: () => {} });

    copyFileSync(join(sampleRegionDir, 'region.osm.pbf'), extract);
    const [first, rival] = await Promise.all([ensure(), ensure()]);
    const { ino } = statSync(first);
    expect(rival).toBe(first);
    expect(statSync(await ensure()).ino).toBe(ino);

    writeFileSync(
      extract,
      extractOf(['n1 x1 y1', 'n2 x1.001 y1', 'w1 Thighway=residential Nn1,n2']),
    );
    const second = await ensure();
    expect([existsSync(first), existsSync(second)]).toEqual([false, true]);

    writeFileSync(extract, '');
    await expect(ensure()).rejects.toThrow();
    expect(existsSync(second)).toBe(true);
  },
);
