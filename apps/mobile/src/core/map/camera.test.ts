import { expect, test } from 'vitest';
import { createCamera } from './camera';
import { startTestClock } from './testing/test-clock';
import { createViewSender } from './view-sender';
import { toGround, toScreen } from './viewport';

const OSLO = { lat: 59.9, lng: 10.7, zoom: 14 };
const closeTo = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      expect.closeTo(value, 6),
    ]),
  );

function laidOut() {
  const clock = startTestClock();
  const camera = createCamera();
  camera.resize({ width: 400, height: 800 });
  camera.setOpenArea({ x: 0, y: 50, width: 400, height: 500 });
  camera.show(OSLO);
  return { camera, clock };
}

test('a route fitted before the map is laid out is fitted once it is', () => {
  const camera = createCamera();
  camera.markTouched();
  camera.fit([
    { lat: 0, lng: 0 },
    { lat: 0, lng: 360 / 2 ** 10 },
  ]);
  camera.resize({ width: 640, height: 800 });
  camera.setOpenArea({ x: 0, y: 50, width: 640, height: 500 });
  expect(camera.viewport().zoom).toBeCloseTo(10);
});

test.each([
  [{ x: 20, y: 400 }, 0, { x: 20, y: 400 }],
  [{ x: 500, y: 300 }, 0, { x: 200, y: 300 }],
  [{ x: 20, y: 400 }, 450, { x: 200, y: 200 }],
])('revealing %o over a sheet of %i pt puts it at %o', (at, heightPt, end) => {
  const { camera, clock } = laidOut();
  camera.setSheet({ heightPt });
  const point = toGround(camera.viewport(), at);
  camera.reveal(point);
  clock.runAll();
  expect(toScreen(camera.viewport(), point)).toEqual(closeTo(end));
});

test('quick presses add up, and zooming out to the world and back keeps the spot', () => {
  const { camera, clock } = laidOut();
  const press = (levels) => {
    for (let i = 0; i < 16; i++) {
      camera.markTouched();
      camera.zoomBy(levels, { eased: true });
      clock.tick(100);
    }
    clock.runAll();
  };
  press(-1);
  expect(camera.viewport()).toMatchObject(
    closeTo({ lat: 0, zoom: Math.log2(800 / 512) }),
  );
  press(1);
  expect(camera.spot()).toEqual(
    closeTo({ ...OSLO, zoom: Math.log2(800 / 512) + 16 }),
  );
});

test('the view stays on the world and within ±180°, and is never NaN', () => {
  const { camera } = laidOut();
  camera.show({ lat: 89, lng: 200, zoom: 3 });
  const view = camera.viewport();
  expect(view.lng).toBe(-160);
  expect(toScreen(view, { lat: 90, lng: 0 }).y).toBeCloseTo(0, 3);
  camera.zoomBy(NaN);
  expect(camera.viewport()).toBe(view);
});

test('a phone’s map gets no jump before its style, then one at a time, and the latest view wins', async () => {
  const { camera, clock } = laidOut();
  const zooms = [];
  const { send, events } = createViewSender(camera, async ({ zoom }) => {
    if (zooms.push(zoom) === 1) throw new Error('No view yet');
  });
  await send();
  camera.zoomBy(1);
  events.onDidFinishLoadingStyle();
  for (let i = 0; i < 3; i++) {
    camera.zoomBy(1);
    void send();
  }
  await clock.tickAsync(0);
  expect(zooms).toEqual([15, 18]);
});
