import { LANDSCAPE, PHONE } from './support/browser';
import { metresBetween } from './support/earth';
import { along, timed } from './support/fingers';
import { openHome, restingView, storedDraft, TOWN } from './support/home';
import { expectRoute } from './support/route-checks';
import { expect, test } from './support/test';

test('twenty quick taps 8 pt apart land in order, and the view stays', async ({
  page,
  fingers,
}) => {
  const { at, ground } = await openHome(page);
  const row = Array.from({ length: 20 }, (_, i) => at(-80 + 8 * i, -40));
  const taps = [];
  for (const position of row) {
    taps.push(fingers.tap(position));
    await page.waitForTimeout(120);
  }
  await Promise.all(taps);
  await expectRoute(page, row.map(ground));
  const view = await restingView(page);
  expect(view.zoom).toBe(TOWN.zoom);
  expect(metresBetween(view, TOWN)).toBeLessThan(0.1);
});

test('a skid is a tap; a pan and a pinch move the map and add nothing', async ({
  page,
  fingers,
}) => {
  const { at, ground } = await openHome(page);
  await fingers.play(timed(along([at(-100, -100), at(-88, -84)], 5), 0, 120));
  expect(metresBetween(await restingView(page), TOWN)).toBeLessThan(0.1);
  await fingers.drag(along([at(-76, -90), at(-76, 40)]));
  const panned = await restingView(page);
  expect(panned.lat).toBeGreaterThan(TOWN.lat + 0.001);
  expect(panned.zoom).toBe(TOWN.zoom);
  await fingers.pinch(at(40, -80), 60, 160);
  expect((await restingView(page)).zoom).toBeGreaterThan(TOWN.zoom + 0.5);
  await expectRoute(page, [ground(at(-100, -100))]);
});

test('taps double back and close the loop', async ({ page, fingers }) => {
  const { at, ground } = await openHome(page);
  const corners = [
    at(-100, -100),
    at(100, -100),
    at(0, 80),
    at(100, -100),
    at(0, -100),
  ];
  await fingers.taps(...corners, at(-92, -94));
  await expectRoute(page, [...corners, corners[0]].map(ground));
  const { points } = await storedDraft(page);
  expect(points.at(-1)).toEqual(points[0]);
});

for (const [name, options] of [
  ['density 1', { deviceScaleFactor: 1 }],
  ['density 2.625', { deviceScaleFactor: 2.625 }],
  ['density 3', { deviceScaleFactor: 3 }],
  ['landscape', { viewport: LANDSCAPE }],
]) {
  test.describe(name, () => {
    test.use({ ...PHONE, ...options });
    test('the same touches give the same coordinates', async ({
      page,
      fingers,
    }) => {
      const { at, ground } = await openHome(page);
      const taps = [at(-90, -70), at(110, 20)];
      await fingers.taps(...taps);
      await page.getByTestId('tool-pointer').tap();
      await page.getByTestId('add').tap();
      await expectRoute(page, [...taps.map(ground), TOWN]);
    });
  });
}
