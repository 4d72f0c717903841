import { metresBetween } from './support/earth';
import { middleOf, openHome, restingView, TOWN } from './support/home';
import { expect, test } from './support/test';

const TOKYO = { lat: 35.68, lng: 139.76 };
const button = (page, name) => page.getByRole('button', { name });
const metresFrom = async (page, place) =>
  metresBetween(await restingView(page), place);

async function standAt(context, { lat, lng }) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lng });
}

test('off the street map, the app says so, draws, and leads back', async ({
  page,
  context,
  fingers,
}) => {
  await standAt(context, TOKYO);
  await page.goto('/');
  const note = page.getByText('No street map here');
  await expect(page.getByText('Sample Town is fictional')).toBeVisible();
  await button(page, 'Zoom in').tap();
  expect(await metresFrom(page, TOWN)).toBeLessThan(5000);
  await expect(note).toBeHidden();

  await button(page, 'Go to my location').tap();
  await expect(note).toBeVisible();
  await fingers.tap(await middleOf(note));
  await expect(page.getByTestId('point-count')).toHaveText('1 point');

  await button(page, 'Go to the map').tap();
  await expect(note).toBeHidden();
  expect(await metresFrom(page, TOWN)).toBeLessThan(5000);
  await expect(page.getByTestId('point-count')).toHaveText('1 point');
});

test('Locate shows progress, and takes no remembered position', async ({
  page,
}) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = (answer, _, options) =>
      Object.assign(window, { answer, maximumAge: options.maximumAge });
  });
  await openHome(page);
  await button(page, 'Go to my location').tap();
  await expect(page.getByLabel('Finding your location')).toBeVisible();
  expect(await page.evaluate('maximumAge')).toBe(0);
  await page.evaluate(
    'answer({ coords: { latitude: 35.68, longitude: 139.76 } })',
  );
  await expect(page.getByLabel('Finding your location')).toBeHidden();
  await expect.poll(() => metresFrom(page, TOKYO)).toBeLessThan(1);
});

test('a map that did not load says so, and then opens on its region', async ({
  page,
}) => {
  await page.route(/\/api\/config/, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText('The map did not load')).toBeVisible();
  await button(page, 'Zoom in').tap();
  await page.unrouteAll();
  await expect(page.getByText('The map did not load')).toBeHidden({
    timeout: 20_000,
  });
  await expect.poll(() => metresFrom(page, TOWN)).toBeLessThan(5000);
});

test('tiles that did not load are told, and fetched again', async ({
  page,
}) => {
  await page.route(/\/map\//, (route) => route.abort());
  await openHome(page);
  await expect(page.getByText('The map did not load')).toBeVisible();
  await page.unrouteAll();
  const tile = page.waitForResponse(/\/map\/region\//);
  await button(page, 'Reload').tap();
  expect((await tile).ok()).toBe(true);
  await expect(page.getByText('The map did not load')).toBeHidden();
  await expect(page.getByTestId('point-count')).toHaveText('0 points');
});
