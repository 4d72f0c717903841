import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  drag,
  hold,
  LANDSCAPE,
  openHome,
  sendTouch,
  startHome,
  tap,
  touch,
  wait,
} from '@/boot/testing/phone';
import { shownMap } from '@/boot/testing/shown-map';

const legAt = (y) => [100, 300].map((x) => [x, y]);
const STREETS = { version: 8, name: 'Streets', sources: {}, layers: [] };

/** Opens the home screen, and gives a function that lets `/config` answer. */
async function openBeforeConfig(style) {
  let answer;
  const reply = new Promise((resolve) => (answer = resolve));
  const services = await openHome({ replies: { 'GET /config': () => reply } });
  const center = { lat: 40, lng: 7, zoom: 5 };
  async function sendConfig() {
    answer({ map: { style, credit: '', center }, localMode: true });
    await wait(1);
    await wait();
  }
  return { sendConfig, camera: services.drawing.camera };
}

test('the ground follows a pan and a pinch', async () => {
  await openHome();
  await tap(...legAt(330));
  await drag([150, 200].map((y) => [50, y]));
  expect(shownMap().lines).toEqual([legAt(380)]);
  await touch('Down', ...legAt(380));
  await touch('Move', [150, 300], [250, 300]);
  expect(shownMap().lines).toEqual([[150, 250].map((x) => [x, 300])]);
});

test('a pan goes on across 180°', async () => {
  await openHome({ lng: 179.999 });
  await tap([300, 330]);
  await drag([300, 100].map((x) => [x, 200]));
  expect(shownMap().dots).toContainEqual([100, 330]);
});

test('of a burst of moves, one jump is in flight and the last wins', async () => {
  await openHome();
  await tap(...legAt(330));
  await touch('Down', [50, 150]);
  for (let y = 151; y < 250; y++) sendTouch('Move', [50, y]);
  await touch('Move', [50, 250]);
  expect(shownMap().lines).toEqual([legAt(430)]);
  expect(shownMap().jumps.mostQueued).toBe(1);
});

test('no jump is sent to a map that has no native view yet', async () => {
  const { drawing } = await startHome();
  act(() => drawing.camera.zoomBy(1));
  await wait();
  expect(shownMap().jumps.refused).toBe(0);
});

test('a pan before the style has loaded is not lost', async () => {
  await startHome();
  await tap(...legAt(330));
  await touch('Down', [50, 150]);
  await touch('Move', [50, 200]);
  expect(shownMap().style).toBeUndefined();
  await wait();
  expect(shownMap().lines).toEqual([legAt(380)]);
});

test('turned at the edge of the world, a tap still lands under the finger', async () => {
  await openHome({ zoom: 2 });
  for (let i = 0; i < 2; i++) await drag([110, 550].map((y) => [50, y]));
  await wait();
  hold(LANDSCAPE);
  await wait();
  await tap([200, 200]);
  await wait();
  expect(shownMap().dots).toContainEqual([200, 200]);
});

test('a late /config leaves the route where it was', async () => {
  const { sendConfig } = await openBeforeConfig(STREETS);
  await tap(...legAt(330));
  await drag([150, 200].map((y) => [50, y]));
  await sendConfig();
  expect(shownMap()).toMatchObject({
    style: { name: 'Streets' },
    lines: [legAt(380)],
  });
});

test('a map made behind another screen shows the latest view', async () => {
  const { sendConfig, camera } = await openBeforeConfig(STREETS);
  await tap([95, 330]);
  act(() => router.push('/routes'));
  await sendConfig();
  act(() => camera.zoomBy(-1));
  await wait();
  act(() => router.back());
  await wait();
  expect(shownMap().dots).toContainEqual([145, 330]);
});

test('a style that fails to load leaves a blank map with the route', async () => {
  const { sendConfig } = await openBeforeConfig('https://tiles.test/style');
  await tap(...legAt(330));
  await sendConfig();
  await wait();
  expect(shownMap().lines).toEqual([legAt(330)]);
});
