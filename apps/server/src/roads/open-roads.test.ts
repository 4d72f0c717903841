import { expect, test, vi } from 'vitest';
import { openRoads } from './open-roads';

vi.mock('@valhallajs/valhallajs', () => {
  throw new Error('Unsupported platform');
});

test('without the engine the server starts, and the call says so', async () => {
  const findRoad = await openRoads('region.osm.pbf', 'unused', () => {});
  const point = { lat: 0, lng: 0 };
  await expect(findRoad({ from: point, to: point })).rejects.toMatchObject({
    code: 'not-set-up',
    message: expect.stringContaining('no routing engine'),
  });
});
