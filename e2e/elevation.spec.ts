import { SMALL } from './support/browser';
import { groundFrom, metresAlong } from './support/earth';
import {
  chartOf,
  CLIMB,
  figure,
  openClimb,
  sheetOf,
} from './support/elevation';
import { along } from './support/fingers';
import { openHome, restingView, seedDraft } from './support/home';
import { expectColour } from './support/route-checks';
import { seedSignIn } from './support/sign-in';
import { expect, test } from './support/test';

const OFFLINE = 'Offline — try again when connected.';

test('acceptance 10: offline, elevation says so and drawing still works', async ({
  page,
  context,
  fingers,
}) => {
  const { at } = await openClimb(page);
  await context.setOffline(true);
  await page.getByTestId('elevation').click();
  await expect(sheetOf(page)).toContainText(OFFLINE);
  await sheetOf(page).getByRole('button', { name: 'Close' }).click();
  await fingers.tap(at(60, -90));
  await expect(page.getByTestId('point-count')).toHaveText('3 points');

  await page.getByTestId('elevation').click();
  await expect(sheetOf(page)).toContainText(OFFLINE);
  await context.setOffline(false);
  await expect(chartOf(page)).toBeVisible();
  await expect(sheetOf(page)).not.toContainText(OFFLINE);
});

test('the figures are those of the heights that the server gave', async ({
  page,
}) => {
  await openClimb(page);
  const reply = page.waitForResponse('**/api/elevation');
  await page.getByTestId('elevation').click();
  const { heightsM } = await (await reply).json();
  const lengthM = metresAlong(CLIMB);
  expect(heightsM).toHaveLength(Math.floor(lengthM / 10) + 1);
  const stepM = lengthM / (heightsM.length - 1);
  const steps = Math.round(200 / stepM);
  const rises = heightsM
    .slice(steps)
    .map((to, i) => Math.abs(to - heightsM[i]));
  const netM = heightsM.at(-1) - heightsM[0];
  expect(netM).toBeGreaterThan(20);

  expect(await figure(page, 'Lowest')).toBeCloseTo(Math.min(...heightsM), -0.1);
  expect(await figure(page, 'Highest')).toBeCloseTo(
    Math.max(...heightsM),
    -0.1,
  );
  const shownNetM =
    (await figure(page, 'Ascent')) - (await figure(page, 'Descent'));
  expect(Math.abs(shownNetM - netM)).toBeLessThan(1.1);
  expect(await figure(page, 'Max gradient')).toBeCloseTo(
    (100 * Math.max(...rises)) / (steps * stepM),
    0,
  );
});

test('on a small phone the sheet stays low, and scrubbing marks the spot on the map', async ({
  page,
  fingers,
}) => {
  await page.setViewportSize(SMALL);
  const { at, ground } = await openHome(page);
  await fingers.taps(at(-80, -60), at(80, -60));
  await page.getByTestId('elevation').click();
  await chartOf(page).hover();
  const title = await sheetOf(page).getByRole('heading').boundingBox();
  expect(title.y).toBeGreaterThan(0.6 * SMALL.height);

  const { x, y, width } = await chartOf(page).boundingBox();
  const last = Number(await chartOf(page).getAttribute('aria-valuemax'));
  const share = 8 / last;
  await fingers.drag(
    along([0.9, share].map((t) => ({ x: x + t * width, y: y + 20 }))),
  );
  const metres = share * metresAlong([at(-80, -60), at(80, -60)].map(ground));
  await expect(sheetOf(page)).toContainText(
    `At ${Math.round(metres)} m · Height`,
  );
  const spot = at(-80 + 160 * share, -60);
  await expectColour(page, spot, '#000000');

  await chartOf(page).press('End');
  await expect(chartOf(page)).toHaveAttribute('aria-valuenow', `${last}`);
  await expectColour(page, spot, '#0772FF');
});

test('a tap on the line moves the cursor, and adds no point', async ({
  page,
  fingers,
}) => {
  const { at, ground } = await openHome(page);
  await fingers.taps(at(-80, -60), at(80, -60));
  await page.getByTestId('elevation').click();
  await expect(sheetOf(page)).toContainText('Heights are approximate.');
  const last = Number(await chartOf(page).getAttribute('aria-valuemax'));
  for (const index of [last - 5, 8]) {
    const spot = at(-80 + (160 * index) / last, -60);
    await fingers.tap({ ...spot, y: spot.y + 8 });
    const metres = metresAlong([at(-80, -60), spot].map(ground));
    await expect(sheetOf(page)).toContainText(`At ${Math.round(metres)} m`);
    await expectColour(page, spot, '#000000');
  }
  await expect(page.getByTestId('point-count')).toHaveText('2 points');
});

test('without the banner, a spot behind the sheet is brought above it', async ({
  page,
  server,
  fingers,
}) => {
  await seedSignIn(page, server, { premium: true });
  await page.setViewportSize(SMALL);
  const { at, ground } = await openHome(page);
  const end = at(0, 140);
  await fingers.taps(at(0, -100), end);
  await page.getByTestId('elevation').click();
  await chartOf(page).hover();
  const title = await sheetOf(page).getByRole('heading').boundingBox();
  expect(end.y).toBeGreaterThan(title.y);

  await chartOf(page).press('End');
  const view = await restingView(page);
  const latPerPt = groundFrom(view, 0, 1).lat - view.lat;
  const spot = at(0, (ground(end).lat - view.lat) / latPerPt);
  expect(spot.y).toBeLessThan(title.y - 30);
  await expectColour(page, spot, '#000000');
});

test('a cached chart shows with the offline message, also after a restart', async ({
  page,
  context,
}) => {
  await openClimb(page);
  await page.getByTestId('elevation').click();
  const highest = await figure(page, 'Highest');
  await openHome(page);
  await context.setOffline(true);
  await page.getByTestId('elevation').click();
  await expect(sheetOf(page)).toContainText(OFFLINE);
  expect(await figure(page, 'Highest')).toBe(highest);
});

test('past the edge of the height data the chart has a gap', async ({
  page,
}) => {
  await seedDraft(page, { points: [CLIMB[1], { lat: 32, lng: -40.5 }] });
  await openHome(page);
  await page.getByTestId('elevation').click();
  await expect(sheetOf(page)).toContainText('Gaps have no height data');
  expect(await figure(page, 'Highest')).toBeGreaterThan(100);
  await chartOf(page).press('End');
  await expect(sheetOf(page)).toContainText('km · No height data');
});
