import { expect, test } from 'vitest';
import { createCamera } from './camera';
import { toGround } from './viewport';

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
  [{ x: 20, y: 400 }, false],
  [{ x: 200, y: 520 }, true],
  [{ x: 500, y: 300 }, true],
])('revealing the point at %o moves the map: %s', (at, moves) => {
  const camera = createCamera();
  camera.resize({ width: 400, height: 800 });
  camera.setOpenArea({ x: 0, y: 50, width: 400, height: 500 });
  camera.show({ lat: 10, lng: 20, zoom: 14 });
  const before = camera.spot();
  const point = toGround(camera.viewport(), at);
  camera.reveal(point);
  const { lat, lng } = moves ? point : before;
  expect(camera.spot()).toEqual({
    lat: expect.closeTo(lat, 7),
    lng: expect.closeTo(lng, 7),
    zoom: 14,
  });
});
