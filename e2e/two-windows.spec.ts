import { createFingers } from './support/fingers';
import { openHome, seedDraft } from './support/home';
import {
  button,
  dialogButton,
  KILOMETRE,
  memoOn,
  row,
  saveAs,
} from './support/saved-routes';
import { completeSignIn } from './support/sign-in';
import { expect, test } from './support/test';

const points = (page) => page.getByTestId('point-count');

test('two windows take turns at one draft', async ({ page, context }) => {
  const windows = [page, await context.newPage()];
  const { at } = await openHome(page);
  await openHome(windows[1]);
  for (const [turn, right] of [-90, -30, 30, 90].entries()) {
    const window = windows[turn % 2];
    await window.bringToFront();
    await (await createFingers(window)).tap(at(right, 0));
    for (const each of windows)
      await expect(points(each)).toContainText(`${turn + 1} point`);
  }
  await page.reload();
  await expect(points(page)).toHaveText('4 points');
  await page.getByTestId('clear').click();
  await expect(points(windows[1])).toHaveText('0 points');
  await windows[1].getByTestId('undo').click();
  await expect(points(page)).toHaveText('4 points');
});

test('saved routes follow from window to window', async ({ page, context }) => {
  await seedDraft(page, { points: KILOMETRE });
  await openHome(page);
  const other = await context.newPage();
  await other.goto('/routes');
  await expect(other.getByText('No saved routes yet')).toBeVisible();
  await saveAs(page, 'Harbour');
  await row(other, 'Harbour').click();
  await dialogButton(other, 'Rename').click();
  await other.getByLabel('Name', { exact: true }).fill('Quay');
  await other.getByLabel('Name', { exact: true }).press('Enter');
  await page.getByTestId('save').click();
  await expect(page.getByText('Update replaces “Quay”')).toBeVisible();
});

test('the profile keeps what each window typed', async ({ page, context }) => {
  const other = await context.newPage();
  await page.goto('/profile');
  await other.goto('/profile');
  await other.getByLabel('Age (years)').focus();
  await page.getByLabel('Age (years)').fill('44');
  await expect(other.getByLabel('Age (years)')).toHaveValue('44');
  await other.getByLabel('Weight (kg)').fill('71.5');
  await expect(page.getByLabel('Weight (kg)')).toHaveValue('71.5');
  await expect(page.getByLabel('Age (years)')).toHaveValue('44');
});

test('signing in and out in one window does so in both', async ({
  page,
  context,
  server,
}) => {
  await seedDraft(page, { points: KILOMETRE, memos: [memoOn(1)] });
  await openHome(page);
  await saveAs(page, 'Harbour');
  const other = await context.newPage();
  await other.goto('/settings');
  await button(other, /^Sign in/).click();
  await completeSignIn(other, server);
  await expect(page.getByTestId('toast')).toContainText('is in your account');
  await button(other, 'Sign out').click();
  await expect(points(page)).toHaveText('0 points');
  await page.getByTestId('menu').click();
  await expect(button(page, /^Sign in/)).toBeVisible();
});
