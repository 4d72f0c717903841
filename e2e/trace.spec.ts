import { groundFrom, metresAlong, metresBetween } from './support/earth';
import { along, timed } from './support/fingers';
import {
  middleOf,
  openHome,
  restingView,
  seedDraft,
  shownMetres,
  storedDraft,
  TOWN,
} from './support/home';
import { expectColour, expectRoute } from './support/route-checks';
import { expect, test } from './support/test';

async function openTrace(page) {
  const home = await openHome(page);
  await page.getByTestId('tool-trace').tap();
  return home;
}

test('a stroke inks and measures live on a still map, and is one undo step', async ({
  page,
  fingers,
}) => {
  const { at, ground } = await openTrace(page);
  const corners = [at(-120, -120), at(100, -120), at(100, 60), at(-40, 100)];
  await fingers.slide(along(corners));
  await expectColour(page, at(0, -120), '0772FF');
  const liveM = await shownMetres(page);
  await fingers.up();
  await expect(page.getByTestId('undo')).toBeEnabled();
  const { distanceM } = await storedDraft(page);
  expect(
    Math.abs(distanceM / metresAlong(corners.map(ground)) - 1),
  ).toBeLessThan(0.01);
  expect(Math.abs(liveM / distanceM - 1)).toBeLessThan(0.01);
  expect(metresBetween(await restingView(page), TOWN)).toBeLessThan(0.1);
  await page.getByTestId('undo').tap();
  await expect(page.getByTestId('point-count')).toHaveText('0 points');
});

test('two fingers pan and zoom, and add nothing', async ({ page, fingers }) => {
  const { at } = await openTrace(page);
  await fingers.pinch(at(0, 0), 80, 160, { x: 0, y: 100 });
  const view = await restingView(page);
  expect(view.zoom).toBeCloseTo(TOWN.zoom + 1);
  expect(metresBetween(view, groundFrom(TOWN, 0, -50))).toBeLessThan(1);
  await expect(page.getByTestId('point-count')).toHaveText('0 points');
});

test('a second finger that is late or on a button, and a slip, add nothing', async ({
  page,
  fingers,
}) => {
  const points = [groundFrom(TOWN, -100, -100), groundFrom(TOWN, 0, -100)];
  await seedDraft(page, { points });
  const { at } = await openTrace(page);
  const button = await middleOf(page.getByRole('button', { name: 'Zoom out' }));
  await fingers.play(timed([at(-50, 50), at(-40, 50)], 0, 90));
  for (const second of [at(60, 0), button]) {
    await fingers.play(
      timed(along([at(-20, 0), at(-120, 0)]), 0, 400),
      timed([second, second], 180, 400),
    );
  }
  expect((await restingView(page)).zoom).toBeGreaterThan(TOWN.zoom + 0.75);
  await expectRoute(page, points);
});

test('Undo during a stroke discards it, and does no more', async ({
  page,
  fingers,
}) => {
  const { at } = await openTrace(page);
  await fingers.drag(along([at(-100, -100), at(100, -100)]));
  await fingers.slide(along([at(100, -100), at(100, 0)]));
  await expect.poll(() => shownMetres(page)).toBeGreaterThan(500);
  await page.keyboard.press('Control+z');
  await fingers.move(at(100, 50));
  await fingers.up();
  await expect(page.getByTestId('distance')).toHaveText(/^34[4-6] m$/);
});

test('a later second finger is ignored; the next stroke goes on and closes the loop', async ({
  page,
  fingers,
}) => {
  const { at, ground } = await openTrace(page);
  await fingers.play(
    timed(along([at(-100, -100), at(100, -100)]), 0, 800),
    timed(along([at(-100, 100), at(-100, 140)]), 400, 600),
  );
  await expect(page.getByTestId('distance')).toHaveText(/^34[4-6] m$/);
  await fingers.longPress(at(100, -100));
  for (const step of along([at(100, -100), at(0, 80), at(-96, -93)]))
    await fingers.move(step);
  await fingers.up();
  const triangle = metresAlong(
    [at(-100, -100), at(100, -100), at(0, 80), at(-100, -100)].map(ground),
  );
  await expect
    .poll(async () =>
      Math.abs((await storedDraft(page)).distanceM / triangle - 1),
    )
    .toBeLessThan(0.01);
  const { points } = await storedDraft(page);
  expect(points.at(-1)).toEqual(points[0]);
});

test('at 2,000 points the stroke stops with a toast', async ({
  page,
  fingers,
}) => {
  await seedDraft(page, {
    points: Array.from({ length: 1997 }, (_, i) =>
      groundFrom(TOWN, -2150 + i, 0),
    ),
  });
  const { at } = await openTrace(page);
  await fingers.drag(
    along(
      Array.from({ length: 7 }, (_, i) => at(-110 + 35 * i, i % 2 ? 100 : 20)),
    ),
  );
  await expect(page.getByTestId('point-count')).toHaveText('2000 points');
  await expect(page.getByTestId('toast')).toContainText('at most 2,000 points');
});
