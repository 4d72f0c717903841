import { ok } from 'neverthrow';
import { expect, test } from 'vitest';
import { createCamera } from '@/core/map/camera';
import { startTestClock } from '@/core/map/testing/test-clock';
import { notices } from '@/core/notices/notices';
import { createLocateCommand } from './locate-command';

async function press({ allowed = true } = {}) {
  const clock = startTestClock();
  const camera = createCamera();
  const searches = [];
  const { run, state } = createLocateCommand(camera, {
    isAllowed: async ({ ask }) => ask && allowed,
    findPosition: () => new Promise((answer) => searches.push(answer)),
  });
  void run();
  await clock.tickAsync(0);
  return {
    ...{ clock, camera, searches, run },
    isLocating: () => state.getState().locating,
    async answer() {
      searches[0](ok({ lat: 30, lng: 0 }));
      await clock.runAllAsync();
      return Math.round(camera.spot().lat);
    },
  };
}

test('a second press joins the search, which shows until it ends', async () => {
  const app = await press();
  await app.run();
  expect([app.isLocating(), app.searches.length]).toEqual([true, 1]);
  expect([await app.answer(), app.isLocating()]).toEqual([30, false]);
});

test('a touch on the map cancels the move', async () => {
  const app = await press();
  app.camera.markTouched();
  expect(await app.answer()).toBe(0);
});

test('a refusal is told', async () => {
  expect((await press({ allowed: false })).isLocating()).toBe(false);
  expect(notices.getState().current.title).toBe('Location is off');
});

test('a search ends after 15 s, and its late answer is dropped', async () => {
  const app = await press();
  await app.clock.tickAsync(15_000);
  expect(notices.getState().current.title).toBe('Location not found');
  expect([app.isLocating(), await app.answer()]).toEqual([false, 0]);
});
