import {
  hasMonaco,
  MONACO_DIR,
  MONACO_PLACES,
} from '../apps/server/src/testing/monaco';
import { metresBetween } from './support/earth';
import { figure, sheetOf } from './support/elevation';
import {
  chooseFromRouteMenu,
  openHome,
  restingView,
  seedDraft,
} from './support/home';
import { chooseMode, expectAbout, openRoads } from './support/roads';
import { seedSignIn } from './support/sign-in';
import { expect, test } from './support/test';

const { casino, palace, laTurbie } = MONACO_PLACES;
const HARBOUR = { lat: 43.7354, lng: 7.427, zoom: 13 };

test.skip(!hasMonaco, `Needs ${MONACO_DIR}`);
test.use({ regionDir: MONACO_DIR });

test('the map opens on Monaco, with its credit', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(/OpenStreetMap/)).toBeVisible();
  await page.getByRole('button', { name: 'Zoom in' }).tap();
  expect(metresBetween(await restingView(page), casino)).toBeLessThan(5000);
});

test.describe('on Monaco’s roads', () => {
  test.beforeEach(({ page, server }) =>
    seedSignIn(page, server, { premium: true }),
  );

  test('a ride to the palace is longer than the walk', async ({
    page,
    fingers,
  }) => {
    const { tap } = await openRoads(page, fingers, HARBOUR);
    await tap(casino, palace);
    await expectAbout(page, 1640);
    await chooseMode(page, 'Bike');
    await expectAbout(page, 3050);
  });

  test('the ride back takes other streets', async ({ page, fingers }) => {
    await seedDraft(page, { points: [], mode: 'bike' });
    const { tap } = await openRoads(page, fingers, HARBOUR);
    await tap(casino, palace);
    await expectAbout(page, 3050);
    await chooseFromRouteMenu(page, 'Reverse');
    await expectAbout(page, 1850);
  });
});

test('inland from Monaco, a gap in the heights does not count as sea level', async ({
  page,
}) => {
  await seedDraft(page, { points: [laTurbie, { lat: 45.5, lng: 7.42 }] });
  await openHome(page, HARBOUR);
  await page.getByTestId('elevation').click();
  await expect(sheetOf(page)).toContainText('Gaps have no height data');
  expect(await figure(page, 'Lowest')).toBeGreaterThan(0);
});
