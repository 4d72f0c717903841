import { setImmediate } from 'node:timers/promises';
import { ok } from 'neverthrow';
import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createCamera } from '@/core/map/camera';
import { createOpeningView } from './opening-view';

const at = (lat, zoom = 12) => ({ lat, lng: 0, zoom });
const [LINK, LAST, HERE, CENTRE, ABROAD] = [1, 2, 3, 4, 50];
const configAt = (lat) => ({
  map: { center: at(lat), streetAreas: [[-1, 0, 1, 10]] },
});

function start({ link, lastView, draft, here, blank } = {}) {
  const camera = createCamera();
  const asked = [];
  const serverConfig = createStore(() => ({
    config: blank ? undefined : configAt(CENTRE),
  }));
  const locator = {
    isAllowed: async ({ ask }) => (asked.push(ask), here !== undefined),
    findPosition: async () => ok(at(here)),
  };
  const hasDraft = () => draft;
  createOpeningView({ camera, locator, serverConfig, lastView, hasDraft }).show(
    link,
  );
  return {
    camera,
    asked,
    loadMap: (lat = CENTRE) => serverConfig.setState({ config: configAt(lat) }),
    lat: () => setImmediate().then(() => Math.round(camera.spot().lat)),
  };
}

const lastView = at(LAST);

test.each([
  ['the link', { link: at(LINK), lastView, draft: true, here: HERE }, LINK],
  ['the last view, with a draft', { lastView, draft: true, here: HERE }, LAST],
  ['the permitted location', { lastView, here: HERE }, HERE],
  ['the last view', { lastView }, LAST],
  ['not a location off the street map', { here: ABROAD }, CENTRE],
  ['the configured centre', {}, CENTRE],
])(
  'the first view is %s, and no permission is asked',
  async (_, state, lat) => {
    const app = start(state);
    expect(await app.lat()).toBe(lat);
    expect(app.asked).not.toContain(true);
  },
);

test('a late fix or centre never moves a map that has been touched', async () => {
  const app = start({ here: HERE });
  app.camera.markTouched();
  app.loadMap(9);
  expect(await app.lat()).toBe(CENTRE);
});

test.each([
  ['its centre', { blank: true }, 9],
  ['its centre, not a stored one', {}, 9],
  ['a location on it', { blank: true, here: HERE }, HERE],
  ['no location off it', { blank: true, here: ABROAD }, 9],
  ['no view of the blank world', { blank: true, lastView: at(LAST, 2) }, 9],
  ['the link', { blank: true, link: at(LINK) }, LINK],
])('a map that loads late shows %s', async (_, state, lat) => {
  const app = start(state);
  await app.lat();
  app.loadMap(9);
  expect(await app.lat()).toBe(lat);
});

test.each([
  [false, 12],
  [true, 1],
])('a touched blank world gives way unless drawn on (%s)', (draft, zoom) => {
  const app = start({ blank: true, draft });
  app.camera.markTouched();
  app.loadMap();
  expect(app.camera.spot().zoom).toBe(zoom);
});
