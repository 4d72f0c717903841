import { groundFrom, metresBetween } from './support/earth';
import { along } from './support/fingers';
import { openHome, seedDraft, shownMetres, storedDraft } from './support/home';
import { seedSignIn } from './support/sign-in';
import { expect, test } from './support/test';

const CASINO = { lat: 43.7394, lng: 7.4273 };
const PALACE = { lat: 43.7314, lng: 7.421 };
const MARKET = { lat: 43.7325, lng: 7.4189 };
const CHAPEL = { lat: 43.7373, lng: 7.4212 };
const LA_TURBIE = { lat: 43.7453, lng: 7.4011 };
const EZE = { lat: 43.7289, lng: 7.3621 };
const OPEN_SEA = { lat: 43.724, lng: 7.433 };
const LIMIT = 'Segments are limited to 4 km; add an intermediate point.';

/** Opens Road-follow, and gives a way to tap places and the requests made. */
async function openRoads(
  page,
  fingers,
  spot = { lat: 43.7354, lng: 7.427, zoom: 13 },
) {
  const requests = [];
  page.on(
    'request',
    (request) =>
      request.url().includes('/route/road') && requests.push(request),
  );
  const { at } = await openHome(page, spot);
  await page.getByTestId('tool-road').tap();
  const step = groundFrom(spot, 1, 1);
  const positionOf = ({ lat, lng }) =>
    at(
      (lng - spot.lng) / (step.lng - spot.lng),
      (lat - spot.lat) / (step.lat - spot.lat),
    );
  return {
    requests,
    positionOf,
    tap: (...places) => fingers.taps(...places.map(positionOf)),
  };
}

const kinds = async (page) =>
  (await storedDraft(page)).segments.map(({ kind }) => kind);

const expectAbout = (page, metres) =>
  expect
    .poll(async () => Math.abs((await shownMetres(page)) / metres - 1))
    .toBeLessThan(0.03);

async function chooseFromMenu(page, name) {
  await page.getByTestId('route-menu').tap();
  await page.getByRole('button', { name }).tap();
}

test('acceptance 5: without premium, a tap opens the upsell and sends no request', async ({
  page,
  fingers,
}) => {
  const { requests, tap } = await openRoads(page, fingers);
  await tap(CASINO);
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
    const { requests, tap } = await openRoads(page, fingers, {
      lat: 43.7354,
      lng: 7.4,
      zoom: 11.7,
    });
    const far = { lat: 43.7394, lng: 7.365 };
    expect(metresBetween(CASINO, far)).toBeCloseTo(5000, -2);
    await tap(CASINO, far);
    await expect(page.getByTestId('toast')).toContainText(LIMIT);
    expect(requests).toEqual([]);

    await tap(PALACE);
    await expect.poll(() => kinds(page)).toEqual(['road']);
    const { distanceM, roads } = await storedDraft(page);
    expect(roads[0].via.length).toBeGreaterThan(30);
    expect(Math.abs(distanceM / 1633 - 1)).toBeLessThan(0.05);
  });

  test('a tap beside the road adds no spur', async ({ page, fingers }) => {
    const beside = { lat: 43.72932, lng: 7.369345 };
    const { tap } = await openRoads(page, fingers, { ...beside, zoom: 14.7 });
    await tap({ lat: 43.72995, lng: 7.366423 }, beside, {
      lat: 43.728933,
      lng: 7.372711,
    });
    await expectAbout(page, 600);
  });

  test('choosing Bike finds a ride’s roads, in one undo step', async ({
    page,
    fingers,
  }) => {
    const { tap } = await openRoads(page, fingers);
    await tap(CASINO, PALACE);
    await expectAbout(page, 1640);
    await page.getByTestId('summary').tap();
    await page.getByRole('radio', { name: 'Bike' }).tap();
    await page.getByRole('button', { name: 'Close', exact: true }).tap();
    await expectAbout(page, 3050);
    await page.getByTestId('undo').tap();
    await expectAbout(page, 1640);
    expect((await storedDraft(page)).mode).toBe('walk');
  });

  test('a reversed ride keeps to one-way streets', async ({
    page,
    fingers,
  }) => {
    await seedDraft(page, { points: [], mode: 'bike' });
    const { tap } = await openRoads(page, fingers);
    await tap(CASINO, PALACE);
    await expectAbout(page, 3050);
    await chooseFromMenu(page, 'Reverse');
    await expectAbout(page, 1850);
  });

  test('a moved end and Close loop follow roads; offline, a notice says that they do not', async ({
    page,
    context,
    fingers,
  }) => {
    const { tap, positionOf } = await openRoads(page, fingers);
    const drag = (...places) => fingers.drag(along(places.map(positionOf)));
    await tap(CASINO, PALACE, MARKET);
    await expect.poll(() => kinds(page)).toEqual(['road', 'road']);
    const beforeM = (await storedDraft(page)).distanceM;
    await drag(MARKET, CHAPEL);
    await expect.poll(() => kinds(page)).toEqual(['road', 'road']);
    const addedM = (await storedDraft(page)).distanceM - beforeM;
    await expect(page.getByTestId('change')).toHaveText(
      `+${Math.round(addedM)} m`,
    );
    await chooseFromMenu(page, 'Close loop');
    await expect.poll(() => kinds(page)).toEqual(['road', 'road', 'road']);
    const { points } = await storedDraft(page);
    expect(metresBetween(points[2], CHAPEL)).toBeLessThan(30);
    expect(points[3]).toEqual(points[0]);

    await context.setOffline(true);
    await drag(points[2], { ...MARKET, lat: 43.734 });
    await expect(page.getByTestId('toast')).toContainText('Leg made straight');
    expect(await kinds(page)).toEqual(['road', 'straight', 'straight']);
  });

  test('a 403 opens the upsell', async ({ page, fingers }) => {
    const error = { code: 'premium-required', message: 'Needs Premium.' };
    await page.route('**/route/road', (route) =>
      route.fulfill({ status: 403, json: { error } }),
    );
    const { tap } = await openRoads(page, fingers);
    await tap(CASINO, PALACE);
    await expect(page.getByRole('dialog', { name: 'Premium' })).toBeVisible();
  });

  test('a road over 4 km is refused, and a straight leg is offered', async ({
    page,
    fingers,
  }) => {
    const { tap } = await openRoads(page, fingers, {
      lat: 43.737,
      lng: 7.3816,
      zoom: 12.3,
    });
    await tap(LA_TURBIE, EZE);
    await expect(page.getByTestId('toast')).toContainText(LIMIT);
    await page.getByRole('button', { name: 'Go straight' }).tap();
    await expect(page.getByTestId('distance')).toHaveText(/^3\.6[23] km$/);
  });

  test('at sea and offline, a straight leg is offered', async ({
    page,
    context,
    fingers,
  }) => {
    const { tap } = await openRoads(page, fingers);
    await tap(CASINO, OPEN_SEA);
    await expect(page.getByTestId('toast')).toContainText('No road found');
    await context.setOffline(true);
    await tap(PALACE);
    await expect(page.getByTestId('toast')).toContainText(
      'Offline — try again when connected.',
    );
    await page.getByRole('button', { name: 'Go straight' }).tap();
    expect(await kinds(page)).toEqual(['straight']);
  });

  test('quick taps show progress and are answered in order; replies are cached', async ({
    page,
    fingers,
  }) => {
    const { promise: released, resolve: release } = gate();
    await page.route('**/route/road', (route) =>
      released.then(() => route.continue()),
    );
    const { requests, tap } = await openRoads(page, fingers);
    const places = [CASINO, PALACE, CHAPEL];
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
