import { groundFrom, metresBetween } from './support/earth';
import {
  openHome,
  restingView,
  seedDraft,
  seedStorage,
  TOWN,
} from './support/home';
import { expectColour, expectRoute } from './support/route-checks';
import { expect, test } from './support/test';

const LEG = [groundFrom(TOWN, -100, 0), groundFrom(TOWN, 100, 0)];
const brokenStyle = (route) =>
  route.fulfill({
    json: {
      map: { style: '/map/missing.json', credit: '', center: TOWN },
      localMode: true,
    },
  });

for (const [name, pattern, handle] of [
  ['no server', /\/(api|map)\/|\.ttf/, (route) => route.abort()],
  ['a server that never answers', /\/(api|map)\//, () => {}],
  ['failing tiles', /\/map\//, (route) => route.fulfill({ status: 500 })],
  ['a style that does not load', /\/api\/config/, brokenStyle],
]) {
  test(`with ${name}, drawing, marks, distance and the scale bar work`, async ({
    page,
    fingers,
  }) => {
    await page.route(pattern, handle);
    const { at } = await openHome(page);
    await fingers.taps(at(-100, 0), at(100, 0));
    await expectRoute(page, LEG);
    await expectColour(page, at(-100, 0), '53C46C');
    await expectColour(page, at(-50, 0), '0772FF');
    await expect(page.getByLabel('Scale: 50 m')).toBeVisible();
  });
}

test('viewed tiles come from the cache the next time', async ({ page }) => {
  const tile = page.waitForResponse(/\/map\/.*\/14\//);
  await openHome(page);
  const url = (await tile).url();
  const cached = (address) =>
    fetch(address, { cache: 'only-if-cached', mode: 'same-origin' }).then(
      ({ ok }) => ok,
    );
  await expect.poll(() => page.evaluate(cached, url)).toBe(true);
});

test('a damaged draft is set aside with a message, and the rest opens', async ({
  page,
}) => {
  await seedDraft(page, { points: LEG });
  await seedStorage(page, { 'draft/1': '{"v":1,"data":{"rou' });
  await openHome(page);
  await expect(page.getByTestId('toast')).toContainText(
    'The draft in tab B could not be read',
  );
  await expectRoute(page, LEG);
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(
    '{"v":1,"data":{"rou',
  );
});

test('with storage full the failure shows, and the route is stored once there is room', async ({
  page,
  fingers,
}) => {
  const { at } = await openHome(page);
  await page.evaluate(() => {
    for (let size = 2 ** 22, n = 0; size >= 1; n++) {
      try {
        localStorage.setItem(`filler ${n}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await fingers.tap(at(-100, 0));
  await expect(page.getByTestId('toast')).toContainText('could not store');
  await page.evaluate(() => localStorage.clear());
  await fingers.tap(at(100, 0));
  await expectRoute(page, LEG);
});

test('with location denied, Locate says so and the map stays on the region', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await expect(page.getByText('Sample Town is fictional')).toBeVisible();
  await page.getByRole('button', { name: 'Go to my location' }).tap();
  await expect(page.getByTestId('toast')).toContainText('Location is off');
  expect(metresBetween(await restingView(page), TOWN)).toBeLessThan(5000);
});

test('with location permitted, the map opens there', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 30.503, longitude: -40.495 });
  await page.goto('/');
  await expect(page.getByLabel('Scale: 100 m')).toBeVisible();
  await page.getByTestId('tool-pointer').tap();
  await page.getByTestId('add').tap();
  await expectRoute(page, [{ lat: 30.503, lng: -40.495 }]);
});
