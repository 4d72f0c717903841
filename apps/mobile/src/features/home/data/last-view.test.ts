import { expect, test } from 'vitest';
import { createCamera } from '@/core/map/camera';
import { startTestClock } from '@/core/map/testing/test-clock';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { openLastView } from './last-view';
import sample from './stored-samples/last-view-v1.json';

test('a view stored in format 1 opens', async () => {
  const { records } = memoryRecords(
    new Map([['last-view', JSON.stringify(sample)]]),
  );
  expect(await openLastView(records, createCamera())).toEqual({
    lat: 35.68,
    lng: 139.76,
    zoom: 14.5,
  });
});

test('only a view that the user has touched is stored', async () => {
  const { records } = memoryRecords();
  const clock = startTestClock();
  const camera = createCamera();
  await openLastView(records, camera);
  camera.show({ lat: 10, lng: 20, zoom: 5 });
  clock.runAll();
  expect(await openLastView(records, createCamera())).toBeUndefined();
  camera.markTouched();
  expect(await openLastView(records, createCamera())).toEqual(camera.spot());
});
