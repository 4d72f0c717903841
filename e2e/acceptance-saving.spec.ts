import { PHONE } from './support/browser';
import { openHome, seedDraft } from './support/home';
import {
  button,
  dialogButton,
  KILOMETRE,
  memoOn,
  openSavedRoutes,
  row,
  seedSavedRoutes,
} from './support/saved-routes';
import { completeSignIn, openAccount, seedSignIn } from './support/sign-in';
import { expect, test } from './support/test';

test('acceptance 8: signed out, a route with a memo: Save opens Sign-in, then saves with the cloud icon', async ({
  page,
  server,
}) => {
  await seedDraft(page, { points: KILOMETRE, memos: [memoOn(1)] });
  await openHome(page);
  await page.getByTestId('save').click();
  await page.getByLabel('Name', { exact: true }).fill('Harbour');
  await dialogButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  const email = await completeSignIn(page, server);
  await expect(page.getByTestId('toast')).toContainText('in your account');

  await openSavedRoutes(page);
  await expect(row(page, 'Harbour')).toContainText(/1\.00 km.*Synced/);
  await expect(
    row(page, 'Harbour').locator('.lucide-cloud').first(),
  ).toBeVisible();
  const { call } = await openAccount(server, email);
  expect((await call('GET', '/routes')).routes).toMatchObject([
    { name: 'Harbour', route: { memos: [{ text: 'Water' }] } },
  ]);
});

test('acceptance 9: with 100 saved routes, Save is blocked with the delete message', async ({
  page,
}) => {
  await seedDraft(page, { points: KILOMETRE });
  await seedSavedRoutes(
    page,
    Array.from({ length: 100 }, (_, i) => ({ name: `Route ${i}` })),
  );
  await openHome(page);
  await page.getByTestId('save').click();
  await expect(
    page.getByText('Delete a route to save a new one.'),
  ).toBeVisible();
  await expect(dialogButton(page, 'Save')).toHaveCount(0);

  await dialogButton(page, 'Saved routes').click();
  await row(page, 'Route 0').click();
  await dialogButton(page, 'Delete').click();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByText('99 of 100 saved')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByTestId('save').click();
  await dialogButton(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('is on this device');
});

test('acceptance 11: a shared link shows the same distance on a second device, and copies to its list', async ({
  page,
  server,
  browser,
}) => {
  await seedSignIn(page, server);
  await seedDraft(page, {
    points: [...KILOMETRE, { lat: 30.501, lng: -40.5 }],
  });
  await page.addInitScript(() => {
    navigator.share = async ({ url }) => void (window.sharedUrl = url);
  });
  await openHome(page);
  const distance = await page.getByTestId('distance').innerText();
  await page.getByTestId('share').click();
  await page.getByLabel('Name', { exact: true }).fill('Harbour');
  await dialogButton(page, 'Create link').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const url = await page.evaluate(() => window.sharedUrl);
  expect(url).toMatch(/\/s\/[\w-]{22}$/);
  await page.getByTestId('clear').click();

  const second = await browser.newPage(PHONE);
  await second.goto(url);
  await expect(second.getByTestId('distance')).toHaveText(distance);
  await second.getByTestId('map').tap({ position: { x: 120, y: 300 } });
  await expect(second.getByTestId('distance')).toHaveText(distance);
  await button(second, 'Copy to my routes').click();
  await button(second, 'Open saved routes').click();
  await expect(row(second, 'Harbour')).toContainText(distance);
  await second.close();
});
