import { expect, test } from 'vitest';
import { findMapGap } from './map-gap';

const SCREEN = { x: 0, y: 0, width: 400, height: 400 };
const map = { streetAreas: [[179, -17, 180, -16]] };
const at = (lng, zoom = 14) => ({ lat: -16.5, lng, zoom });

test.each([
  [undefined, { map }, at(179.5)],
  ['noStreets', { map }, at(178.9)],
  [undefined, { map }, at(178.9, 9)],
  [undefined, { map }, at(-179.999)],
  ['noStreets', { map }, { ...at(179.5), lat: -15 }],
  [undefined, { map: {} }, at(0)],
  ['noStreets', { map: { streetAreas: [] } }, at(0)],
  ['loading', {}, at(0)],
  ['failed', { configFailed: true }, at(0)],
  [undefined, { map, configFailed: true }, at(179.5)],
  ['failed', { map, styleFailed: true }, at(0)],
  ['failed', { map, tileFailedAt: at(179.5) }, at(179.501)],
  [undefined, { map, tileFailedAt: at(179.5) }, at(179.6)],
  [undefined, { map, tileFailedAt: at(179.5) }, at(179.5, 13)],
])('case %# gives %s', (gap, facts, spot) => {
  expect(findMapGap(facts, { ...SCREEN, ...spot }, SCREEN)).toBe(gap);
});
