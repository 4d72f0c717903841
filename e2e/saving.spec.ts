import { randomUUID } from 'node:crypto';
import { PHONE } from './support/browser';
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
  seedSavedRoutes,
} from './support/saved-routes';
import {
  completeSignIn,
  loadAndCatchUp,
  openAccount,
  seedSignIn,
} from './support/sign-in';
import { expect, test } from './support/test';

const withMemo = () => ({ points: KILOMETRE, memos: [memoOn(1)] });

test('a name with emoji, Japanese and markup is saved, found and reopened', async ({
  page,
}) => {
  const name = '🏃 川沿い <img src=x> Ｒｕｎ';
  await seedDraft(page, { points: KILOMETRE });
  await seedSavedRoutes(page, [{ name: 'Other' }]);
  await openHome(page);
  await saveAs(page, name);
  await expect(page.getByTestId('toast')).toContainText(name);
  await page.goto('/routes');
  await page.getByLabel('Search by name').pressSequentially('run');
  await expect(row(page, 'Other')).toHaveCount(0);
  await row(page, name).click();
  await dialogButton(page, /Open in tab C/).click();
  await expect(page.getByTestId('tab-c')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(page.getByTestId('distance')).toHaveText('1.00 km');
});

test('a full disk is shown, and the dialog keeps its name', async ({
  page,
}) => {
  await seedDraft(page, { points: KILOMETRE });
  await openHome(page);
  await page.evaluate(() => {
    for (let size = 1 << 23, i = 0; size >= 1; i++) {
      try {
        localStorage.setItem(`filler ${i}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await saveAs(page, 'Harbour');
  await expect(page.getByTestId('toast')).toContainText('Not stored');
  await page.evaluate(() => localStorage.clear());
  await dialogButton(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('“Harbour” is on this');
});

test('cloud routes hide on sign-out, and are on a second device', async ({
  page,
  server,
  browser,
}) => {
  const { email } = await seedSignIn(page, server);
  await seedDraft(page, withMemo());
  await openHome(page);
  await saveAs(page, 'Harbour');
  await page.getByTestId('menu').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Saved routes' }).click();
  await expect(
    page.getByText('No saved routes yet — draw one and tap Save.'),
  ).toBeVisible();

  const second = await browser.newPage(PHONE);
  await seedSignIn(second, server, { email });
  await second.goto(`${server.url}/routes`);
  await expect(row(second, 'Harbour')).toContainText('Synced');
  await second.close();
});

test('Update after another device changed the route keeps both', async ({
  page,
  server,
}) => {
  const session = await seedSignIn(page, server);
  const { id, revision, updatedAt } = await saveToAccount(session, 'Loop');
  await page.goto('/routes');
  await row(page, 'Loop').click();
  await dialogButton(page, /Open in tab A/).click();
  await session.call('PUT', `/routes/${id}`, {
    ...namedRoute('Loop', { points: [...KILOMETRE, KILOMETRE[0]] }),
    updatedAt,
    baseRevision: revision,
    editId: randomUUID(),
  });
  await loadAndCatchUp(page, () => page.reload());
  await page.getByTestId('save').click();
  await expect(page.getByText('Update keeps both.')).toBeVisible();
  await dialogButton(page, 'Update').click();
  await openSavedRoutes(page);
  await expect(row(page, 'Loop')).toContainText(/2\.00 km.*Synced/);
  await expect(row(page, 'Loop (copy)')).toContainText(/1\.00 km.*Synced/);
});

test('an expired token leads to Sign-in, and the save goes on afterwards', async ({
  page,
  server,
}) => {
  const { email, call } = await seedSignIn(page, server);
  await seedDraft(page, withMemo());
  await loadAndCatchUp(page, () => openHome(page));
  await call('DELETE', '/auth/session');
  await saveAs(page, 'Harbour');
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toHaveValue(email);
  await completeSignIn(page, server, email);
  await expect(page.getByTestId('distance')).toHaveText('1.00 km');
  await openSavedRoutes(page);
  await expect(row(page, 'Harbour')).toContainText('Synced');
});

test('a token that expired while the app was closed opens Sign-in over the map', async ({
  page,
  server,
}) => {
  const { call } = await seedSignIn(page, server);
  await call('DELETE', '/auth/session');
  await seedDraft(page, withMemo());
  await page.goto('/');
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('distance')).toHaveText('1.00 km');
  await saveAs(page, 'Harbour');
  await expect(
    page.getByText('Sign in to save a route with memos.'),
  ).toBeVisible();
});

test("a save that waited for Sign-in counts the account's routes too", async ({
  page,
  server,
}) => {
  const session = await openAccount(server);
  await saveToAccount(session, 'Hundredth');
  await seedSavedRoutes(
    page,
    Array.from({ length: 99 }, (_, i) => ({ name: `Route ${i}` })),
  );
  await seedDraft(page, withMemo());
  await openHome(page);
  await saveAs(page, 'One too many');
  await completeSignIn(page, server, session.email);
  await expect(page.getByTestId('toast')).toContainText(
    'Delete a route to save a new one.',
  );
  expect((await session.call('GET', '/routes')).routes).toHaveLength(1);
});

test('deleting the account removes its copies and leaves local routes', async ({
  page,
  server,
}) => {
  await saveToAccount(await seedSignIn(page, server), 'In the cloud');
  await seedSavedRoutes(page, [{ name: 'On the device' }]);
  await page.goto('/routes');
  await expect(row(page, 'In the cloud')).toBeVisible();
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await dialogButton(page, 'Delete').click();
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).not.toMatch(/In the cloud|session-token/);
  await button(page, /Saved routes/).click();
  await expect(row(page, 'On the device')).toBeVisible();
});
