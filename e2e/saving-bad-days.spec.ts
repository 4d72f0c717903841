import { expect } from '@playwright/test';
import { openHome, seedDraft } from './support/home';
import {
  button,
  dialogButton,
  KILOMETRE,
  memoOn,
  namedRoute,
  openSavedRoutes,
  row,
  saveAs,
  saveToAccount,
} from './support/saved-routes';
import { newEmail, openAccount, seedSignIn } from './support/sign-in';
import { test } from './support/stand-in';

const OFFLINE = 'Offline — try again when connected.';
const toast = (page) => page.getByTestId('toast');

async function openSignedIn(page, standIn) {
  const session = await seedSignIn(page, standIn);
  await seedDraft(page, { points: KILOMETRE, memos: [memoOn(1)] });
  await openHome(page);
  return session;
}

test('offline, sharing says so, and a cloud save waits for the connection', async ({
  page,
  context,
  standIn,
}) => {
  const { call } = await openSignedIn(page, standIn);
  await context.setOffline(true);
  await page.getByTestId('share').click();
  await dialogButton(page, 'Create link').click();
  await expect(toast(page)).toContainText(OFFLINE);
  await dialogButton(page, 'Cancel').click();

  await saveAs(page, 'Harbour');
  await expect(toast(page)).toContainText(`not yet synced${OFFLINE}`);
  await openSavedRoutes(page);
  await expect(row(page, 'Harbour')).toContainText('Waiting to sync');
  await context.setOffline(false);
  await expect(row(page, 'Harbour')).toContainText('Synced');
  expect((await call('GET', '/routes')).routes).toHaveLength(1);
});

for (const [trouble, switches] of Object.entries({
  refuses: { refuse: 'internal' },
  'drops the connection': { offline: true },
})) {
  test(`a server that ${trouble} three times leaves a retry button`, async ({
    page,
    standIn,
  }) => {
    await openSignedIn(page, standIn);
    await standIn.switchTo(switches);
    let tries = 0;
    page.on(
      'request',
      (request) => (tries += Number(request.method() === 'PUT')),
    );
    await saveAs(page, 'Harbour');
    await openSavedRoutes(page);
    await expect(row(page, 'Harbour')).toContainText('Sync failed', {
      timeout: 30_000,
    });
    expect(tries).toBe(3);
    await page.screenshot({ path: test.info().outputPath('failed.png') });
    await standIn.switchTo({});
    await button(page, 'Retry syncing Harbour').click();
    await expect(row(page, 'Harbour')).toContainText('Synced');
    await expect(button(page, 'Refresh')).toHaveCount(0);
  });
}

test('a slow save shows progress, ends after 15 seconds, and arrives once', async ({
  page,
  standIn,
}) => {
  const { call } = await openSignedIn(page, standIn);
  await standIn.switchTo({ delayMs: 16_000 });
  await saveAs(page, 'Harbour');
  await expect(dialogButton(page, 'Save')).toHaveAttribute('aria-busy', 'true');
  await page.screenshot({ path: test.info().outputPath('slow.png') });
  await standIn.switchTo({});
  await expect(toast(page)).toContainText('over 15 seconds', {
    timeout: 20_000,
  });
  await openSavedRoutes(page);
  await expect(row(page, 'Harbour')).toContainText('Synced');
  expect((await call('GET', '/routes')).routes).toHaveLength(1);
});

test('with the server down at start, the list opens from the device', async ({
  page,
  standIn,
}) => {
  await saveToAccount(await seedSignIn(page, standIn), 'Harbour');
  await standIn.switchTo({ delayMs: 3000, path: '/api/routes' });
  await page.goto('/routes');
  await expect(
    page.getByRole('progressbar', { name: 'Syncing' }),
  ).toBeVisible();
  await page.screenshot({ path: test.info().outputPath('fetching.png') });
  await expect(row(page, 'Harbour')).toBeVisible();
  await standIn.switchTo({ offline: true });
  await page.reload();
  await expect(page.getByText('The server did not answer.')).toBeVisible();
  await expect(row(page, 'Harbour')).toContainText('Synced');
  await standIn.switchTo({});
  await button(page, 'Refresh').click();
  await expect(button(page, 'Refresh')).toHaveCount(0);
});

test('a link that cannot be fetched says why, and opens on Retry', async ({
  page,
  context,
  standIn,
}) => {
  const { call } = await openAccount(standIn);
  const { url } = await call('POST', '/share', namedRoute('Harbour'));
  await standIn.switchTo({ offline: true });
  await page.goto(url);
  await expect(page.getByText('The server did not answer.')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Retry').click();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await standIn.switchTo({ delayMs: 2000 });
  await context.setOffline(false);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByTestId('distance')).toHaveText('1.00 km');
});

test('a refused sign-in shows the cause and keeps the address', async ({
  page,
  standIn,
}) => {
  const email = newEmail();
  await page.goto('/sign-in');
  await standIn.switchTo({ delayMs: 1500, refuse: 'unavailable' });
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
  await expect(button(page, 'Send code')).toHaveAttribute('aria-busy', 'true');
  await expect(toast(page)).toContainText(
    'The server cannot do this just now.',
  );
  await expect(page.getByLabel('E-mail address')).toHaveValue(email);
});
