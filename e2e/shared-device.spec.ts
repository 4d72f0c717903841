import { openHome, seedDraft } from './support/home';
import {
  button,
  dialogButton,
  KILOMETRE,
  memoOn,
  row,
  saveAs,
  saveToAccount,
} from './support/saved-routes';
import { completeSignIn, openAccount, seedSignIn } from './support/sign-in';
import { expect, test } from './support/test';

const points = (page) => page.getByTestId('point-count');
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function openCloudRoute(page, server) {
  const session = await seedSignIn(page, server);
  await saveToAccount(session, 'Way home');
  await page.goto('/routes');
  await row(page, 'Way home').click();
  await dialogButton(page, /Open in tab A/).click();
  await expect(points(page)).toHaveText('2 points');
  return session;
}

async function signOut(page) {
  await page.getByTestId('menu').click();
  await button(page, 'Sign out').click();
}

async function changeAccount(page, server, email?) {
  await signOut(page);
  await button(page, /^Sign in/).click();
  await completeSignIn(page, server, email);
  await button(page, 'Back').click();
}

test("the next person sees nothing of the last one's route", async ({
  page,
  server,
}) => {
  const { email } = await openCloudRoute(page, server);
  await changeAccount(page, server);
  await expect(points(page)).toHaveText('0 points');
  await expect(page.getByTestId('undo')).toBeDisabled();
  await page.reload();
  await expect(points(page)).toHaveText('0 points');
  await changeAccount(page, server, email);
  await expect(points(page)).toHaveText('2 points');
});

test('a device that is signed in erases an account deleted elsewhere', async ({
  page,
  server,
}) => {
  const { call, account } = await openCloudRoute(page, server);
  await call('DELETE', '/me');
  await page.reload();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain(account.userId);
  expect(await stored(page)).not.toMatch(/Way home|Water/);
});

test('so does one that has signed out', async ({ page, server }) => {
  const { email } = await openCloudRoute(page, server);
  await signOut(page);
  await (await openAccount(server, email)).call('DELETE', '/me');
  expect(await stored(page)).toContain('Water');
  await page.reload();
  await expect.poll(() => stored(page)).not.toMatch(/Way home|Water/);
});

test('an offline sign-out warns of unsent routes, and ends the session later', async ({
  page,
  context,
  server,
}) => {
  const { call, token } = await seedSignIn(page, server);
  await seedDraft(page, { points: KILOMETRE, memos: [memoOn(1)] });
  await openHome(page);
  await context.setOffline(true);
  await saveAs(page, 'Harbour');
  await signOut(page);
  await expect(page.getByText('1 route is not synced')).toBeVisible();
  await dialogButton(page, 'Sign out').click();
  await expect(button(page, /^Sign in/)).toBeVisible();
  await call('GET', '/me');
  await context.setOffline(false);
  await expect.poll(() => stored(page)).not.toContain(token);
  await expect(call('GET', '/me')).rejects.toThrow('unauthorized');
});
