import { coastAt, placeOf } from '../apps/server/src/tiles/sample/island';
import { metresBetween } from './support/earth';
import { along } from './support/fingers';
import { chooseFromRouteMenu, seedDraft, storedDraft } from './support/home';
import {
  chooseMode,
  expectAbout,
  openRoads,
  ROAD_LIMIT,
} from './support/roads';
import { expectRoute } from './support/route-checks';
import { seedSignIn } from './support/sign-in';
import { expect, test } from './support/test';

// Places are in metres on the town's grid, from which the lengths follow.
const viewOf = (spot, zoom) => ({ ...placeOf(spot), zoom });
const WHOLE_TOWN = viewOf([-200, -600], 13);
/** On a one-way lane. A ride south goes round by the next, 140 m away. */
const [NORTH, SOUTH] = [placeOf([-540, 240]), placeOf([-540, -480])];
const QUAY = placeOf([260, -840]);
const LIBRARY = placeOf([260, 60]);
const OPEN_SEA = placeOf([-540, -2000]);

const kinds = async (page) =>
  (await storedDraft(page)).segments.map(({ kind }) => kind);

test('acceptance 5: without premium, a tap opens the upsell and sends no request', async ({
  page,
  fingers,
}) => {
  const { requests, tap } = await openRoads(page, fingers, WHOLE_TOWN);
  await tap(NORTH);
  await expect(page.getByRole('dialog', { name: 'Premium' })).toBeVisible();
  await page.getByRole('button', { name: 'See Premium' }).tap();
  await expect(page).toHaveURL(/\/premium/);
  expect(requests).toEqual([]);
  expect((await storedDraft(page)).points).toEqual([]);
});

test.describe('with premium', () => {
  test.beforeEach(({ page, server }) =>
    seedSignIn(page, server, { premium: true }),
  );

  test('acceptance 6: 5 km is refused, and 1 km is drawn along the roads', async ({
    page,
    fingers,
  }) => {
    const { requests, tap } = await openRoads(
      page,
      fingers,
      viewOf([2200, -480], 11.7),
    );
    const [start, near, far] = [-470, 530, 4530].map((east) =>
      placeOf([east, -480]),
    );
    expect(metresBetween(start, far)).toBeCloseTo(5000, -2);
    expect(metresBetween(start, near)).toBeCloseTo(1000, -2);
    await tap(start, far);
    await expect(page.getByTestId('toast')).toContainText(ROAD_LIMIT);
    expect(requests).toEqual([]);

    await tap(near);
    await expect.poll(() => kinds(page)).toEqual(['road']);
    const { distanceM, roads } = await storedDraft(page);
    const bridge = [placeOf([-120, -600]), placeOf([120, -600])];
    expect(roads[0].via).toEqual(expect.arrayContaining(bridge));
    expect(Math.abs(distanceM / 1240 - 1)).toBeLessThan(0.03);
  });

  test('a tap beside the road adds no spur', async ({ page, fingers }) => {
    const beside = viewOf([-470, 145], 14.7);
    const { tap } = await openRoads(page, fingers, beside);
    await tap(placeOf([-750, 120]), beside, placeOf([-200, 120]));
    await expectAbout(page, 550);
  });

  test('choosing Bike finds a ride’s roads, in one undo step', async ({
    page,
    fingers,
  }) => {
    const { tap } = await openRoads(page, fingers, WHOLE_TOWN);
    await tap(NORTH, SOUTH);
    await expectAbout(page, 720);
    await chooseMode(page, 'Bike');
    await expectAbout(page, 1000);
    await page.getByTestId('undo').tap();
    await expectAbout(page, 720);
    expect((await storedDraft(page)).mode).toBe('walk');
  });

  test('a reversed ride keeps to one-way streets', async ({
    page,
    fingers,
  }) => {
    await seedDraft(page, { points: [], mode: 'bike' });
    const { tap } = await openRoads(page, fingers, WHOLE_TOWN);
    await tap(NORTH, SOUTH);
    await expectAbout(page, 1000);
    await chooseFromRouteMenu(page, 'Reverse');
    await expectAbout(page, 720);
  });

  test('a moved end and Close loop follow roads; offline, a notice says that they do not', async ({
    page,
    context,
    fingers,
  }) => {
    const { tap, positionOf } = await openRoads(page, fingers, WHOLE_TOWN);
    const drag = (...places) => fingers.drag(along(places.map(positionOf)));
    await tap(NORTH, SOUTH, QUAY);
    await expect.poll(() => kinds(page)).toEqual(['road', 'road']);
    const beforeM = (await storedDraft(page)).distanceM;
    await drag(QUAY, LIBRARY);
    await expect
      .poll(async () =>
        metresBetween((await storedDraft(page)).points[2], LIBRARY),
      )
      .toBeLessThan(30);
    await expect.poll(() => kinds(page)).toEqual(['road', 'road']);
    const addedM = (await storedDraft(page)).distanceM - beforeM;
    await expect(page.getByTestId('change')).toHaveText(
      `+${Math.round(addedM)} m`,
    );
    await chooseFromRouteMenu(page, 'Close loop');
    await expect.poll(() => kinds(page)).toEqual(['road', 'road', 'road']);
    const { points } = await storedDraft(page);
    expect(points[3]).toEqual(points[0]);

    await context.setOffline(true);
    await drag(points[2], placeOf([540, -480]));
    await expect(page.getByTestId('toast')).toContainText('Leg made straight');
    await expect
      .poll(() => kinds(page))
      .toEqual(['road', 'straight', 'straight']);
  });

  test('a 403 opens the upsell', async ({ page, fingers }) => {
    const error = { code: 'premium-required', message: 'Needs Premium.' };
    await page.route('**/route/road', (route) =>
      route.fulfill({ status: 403, json: { error } }),
    );
    const { tap } = await openRoads(page, fingers, WHOLE_TOWN);
    await tap(NORTH, SOUTH);
    await expect(page.getByRole('dialog', { name: 'Premium' })).toBeVisible();
  });

  test('a road over 4 km is refused, and a straight leg is offered', async ({
    page,
    fingers,
  }) => {
    const { tap } = await openRoads(page, fingers, viewOf([0, 0], 12.3));
    const shores = [0.75, 1.75].map((turn) =>
      placeOf(coastAt(turn * Math.PI, 0.88)),
    );
    expect(metresBetween(...shores)).toBeLessThan(4000);
    await tap(...shores);
    await expect(page.getByTestId('toast')).toContainText(ROAD_LIMIT);
    await page.getByRole('button', { name: 'Go straight' }).tap();
    await expectRoute(page, shores, 2);
  });

  test('at sea and offline, a straight leg is offered', async ({
    page,
    context,
    fingers,
  }) => {
    const { tap } = await openRoads(page, fingers, WHOLE_TOWN);
    await tap(NORTH, OPEN_SEA);
    await expect(page.getByTestId('toast')).toContainText('No road found');
    await context.setOffline(true);
    await tap(SOUTH);
    await expect(page.getByTestId('toast')).toContainText(
      'Offline — try again when connected.',
    );
    await page.getByRole('button', { name: 'Go straight' }).tap();
    await expect.poll(() => kinds(page)).toEqual(['straight']);
  });

  test('quick taps show progress and are answered in order; replies are cached', async ({
    page,
    fingers,
  }) => {
    const { promise: released, resolve: release } = gate();
    await page.route('**/route/road', (route) =>
      released.then(() => route.continue()),
    );
    const { requests, tap } = await openRoads(page, fingers, WHOLE_TOWN);
    const places = [NORTH, SOUTH, LIBRARY];
    await tap(...places);
    await expect(
      page.getByRole('progressbar', { name: 'Finding the road' }),
    ).toBeVisible();
    release();
    await expect.poll(() => kinds(page)).toEqual(['road', 'road']);
    const { points } = await storedDraft(page);
    expect(
      Math.max(...points.map((point, i) => metresBetween(point, places[i]))),
    ).toBeLessThan(15);

    await page.getByTestId('undo').tap();
    await tap(places[2]);
    await expect.poll(() => kinds(page)).toEqual(['road', 'road']);
    expect(requests).toHaveLength(2);
  });
});

function gate() {
  let resolve;
  return { promise: new Promise((open) => (resolve = open)), resolve };
}
