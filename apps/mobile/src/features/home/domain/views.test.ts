import { err, ok } from 'neverthrow';
import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createCamera } from '@/core/map/camera';
import { notices } from '@/core/notices/notices';
import { spotInLink } from './link-spot';
import { createViews } from './views';

const at = (lat) => ({ lat, lng: 0, zoom: 12 });
const [LINK, LAST, HERE, CENTRE] = [1, 2, 3, 4];
const config = { map: { center: at(CENTRE) } };

function start({ link, lastView, draft, known = true } = {}) {
  const camera = createCamera();
  const asked = [];
  let resolve;
  const serverConfig = createStore(() => ({
    config: known ? config : undefined,
  }));
  const locator = {
    locate: ({ ask }) =>
      new Promise((done) => (asked.push(ask), (resolve = done))),
  };
  const views = createViews({
    camera,
    locator,
    serverConfig,
    lastView,
    hasDraft: () => draft,
  });
  views.open(link);
  const answer = async (fix) => void (await resolve?.(fix));
  return {
    views,
    camera,
    serverConfig,
    asked,
    answer,
    lat: () => Math.round(camera.spot().lat),
  };
}

test.each([
  [
    'the link',
    { link: at(LINK), lastView: at(LAST), draft: true },
    ok(at(HERE)),
    LINK,
  ],
  [
    'the last view, with a draft',
    { lastView: at(LAST), draft: true },
    ok(at(HERE)),
    LAST,
  ],
  ['the permitted location', { lastView: at(LAST) }, ok(at(HERE)), HERE],
  ['the last view', { lastView: at(LAST) }, err('denied'), LAST],
  ['the configured centre', {}, err('denied'), CENTRE],
])(
  'the first view is %s, and no permission is asked',
  async (_name, state, fix, lat) => {
    const app = start(state);
    await app.answer(fix);
    expect(app.lat()).toBe(lat);
    expect(app.asked).not.toContain(true);
  },
);

test('a late fix never moves a map that has been touched', async () => {
  const app = start();
  app.camera.markTouched();
  await app.answer(ok(at(HERE)));
  void app.views.locate();
  app.camera.markTouched();
  await app.answer(ok(at(HERE)));
  expect(app.lat()).toBe(CENTRE);
});

test.each([
  [err('denied'), CENTRE],
  [ok(at(HERE)), HERE],
])('a late centre is used unless the location came first', async (fix, lat) => {
  const app = start({ known: false });
  await app.answer(fix);
  app.serverConfig.setState({ config });
  expect(app.lat()).toBe(lat);
});

test('Locate asks for permission, and says so if it is denied', async () => {
  const app = start();
  void app.views.locate();
  await app.answer(err('denied'));
  expect(app.asked).toEqual([false, true]);
  expect(notices.getState().current.title).toBe('Location is off');
});

test('a link needs a place; its zoom is optional and bounded', () => {
  expect(spotInLink({ lat: '1', lng: ' 2' })).toEqual({
    lat: 1,
    lng: 2,
    zoom: 15,
  });
  expect(spotInLink({ lat: '1', lng: '2', zoom: '99' }).zoom).toBe(20);
  expect(spotInLink({ lat: '', lng: '2' })).toBeUndefined();
  expect(spotInLink({ lat: '91', lng: '2' })).toBeUndefined();
});
