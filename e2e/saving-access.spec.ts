import { randomUUID } from 'node:crypto';
import {
  doubleText,
  expectAccessible,
  expectNothingClipped,
} from './support/access';
import { LANDSCAPE, PHONE, SMALL } from './support/browser';
import { openHome, seedDraft } from './support/home';
import {
  button,
  dialogButton,
  KILOMETRE,
  memoOn,
  namedRoute,
  openSavedRoutes,
  row,
  saveToAccount,
  seedSavedRoutes,
} from './support/saved-routes';
import { askForCode, openAccount } from './support/sign-in';
import { expect, test } from './support/test';

const LONG_NAME = 'Harbour, palace and back by the old town';
const LAYOUTS = {
  phone: { viewport: PHONE.viewport },
  small: { viewport: SMALL },
  landscape: { viewport: LANDSCAPE },
  'large-text': { viewport: SMALL, largeText: true },
};

for (const [layout, { viewport, largeText }] of Object.entries(LAYOUTS)) {
  test.describe(layout, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) => largeText && doubleText(page));

    /** Checks the screen once `shown` is on it, and keeps a picture. */
    async function check(page, name, shown) {
      await expect(shown).toBeVisible();
      await page.waitForTimeout(500);
      await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
      await expectAccessible(page);
      await expectNothingClipped(page);
    }

    test('saving, Sign-in and the list are accessible and unclipped', async ({
      page,
      server,
    }) => {
      const session = await openAccount(server);
      await saveToAccount(session, '川沿いのランニング 🏃');
      const sync = {
        ownerId: session.account.userId,
        cloudId: randomUUID(),
        revision: 0,
        edits: [randomUUID()],
        failures: 3,
      };
      await seedSavedRoutes(page, [
        { name: 'Station', sync },
        { name: 'W'.repeat(40) },
      ]);
      await seedDraft(page, { points: KILOMETRE, memos: [memoOn(1)] });
      await openHome(page);
      const name = page.getByLabel('Name', { exact: true });

      await page.getByTestId('save').click();
      await name.fill('');
      await dialogButton(page, 'Save').click();
      await check(page, 'save', page.getByText('Use 1 to 40'));
      await name.fill(LONG_NAME);
      await dialogButton(page, 'Save').click();
      await check(page, 'email', page.getByLabel('E-mail address'));
      const code = await askForCode(page, server, session.email);
      await page
        .getByLabel('Six-digit code')
        .fill(code === '000000' ? '000001' : '000000');
      await button(page, 'Sign in').click();
      await check(page, 'code', page.locator('[aria-invalid=true]'));
      await page.getByLabel('Six-digit code').fill(code);
      await button(page, 'Sign in').click();
      await expect(page.getByTestId('toast')).toContainText('in your account');
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(page.getByTestId('toast')).toHaveCount(0);

      await page.getByTestId('save').click();
      await check(page, 'update', dialogButton(page, 'Update'));
      await dialogButton(page, 'Cancel').click();
      await page.getByTestId('share').click();
      await check(page, 'share', dialogButton(page, 'Create link'));
      await dialogButton(page, 'Create link').click();
      await check(page, 'link', dialogButton(page, 'Copy link'));
      await dialogButton(page, 'Close').click();

      await openSavedRoutes(page);
      await check(page, 'list', row(page, LONG_NAME));
      await page.getByLabel('Search by name').fill('station');
      await check(page, 'failed', button(page, 'Retry syncing Station'));
      await page.getByLabel('Search by name').fill('harbour');
      await row(page, LONG_NAME).click();
      await check(page, 'sheet', dialogButton(page, 'Rename'));
      await dialogButton(page, 'Delete').click();
      await check(page, 'delete', page.getByText('Delete route?'));
    });

    test('the viewer and the empty states are accessible and unclipped', async ({
      page,
      server,
    }) => {
      const { call } = await openAccount(server);
      const route = namedRoute(LONG_NAME, { memos: [memoOn(1)] });
      await page.goto((await call('POST', '/share', route)).url);
      await check(page, 'viewer', button(page, 'Copy to my routes'));
      await button(page, 'Copy to my routes').click();
      await check(page, 'memos', dialogButton(page, 'Copy without memos'));
      await page.goto('/s/gone');
      await check(page, 'gone', page.getByText('no longer available'));
      await page.goto('/routes');
      await check(page, 'empty', page.getByText('No saved routes yet'));
    });
  });
}
