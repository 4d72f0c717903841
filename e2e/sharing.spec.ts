import { openHome, seedDraft } from './support/home';
import {
  button,
  dialogButton,
  KILOMETRE,
  memoOn,
  namedRoute,
  row,
} from './support/saved-routes';
import {
  completeSignIn,
  loadAndCatchUp,
  openAccount,
  seedSignIn,
} from './support/sign-in';
import { expect, test } from './support/test';

const GONE = 'This route is no longer available.';

async function share(server, options?) {
  const session = await openAccount(server);
  const link = await session.call(
    'POST',
    '/share',
    namedRoute('港 <b>🏃</b>', options),
  );
  return { ...session, url: link.url };
}

test('the name survives Sign-in, and a browser with no share sheet offers to copy', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await seedDraft(page, { points: KILOMETRE });
  await openHome(page);
  await page.getByTestId('share').click();
  await page.getByLabel('Name', { exact: true }).fill('Harbour');
  await dialogButton(page, 'Create link').click();
  await button(page, 'Back').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Harbour');
  await dialogButton(page, 'Create link').click();
  const email = await completeSignIn(page, server);
  await dialogButton(page, 'Copy link').click();
  await expect(page.getByTestId('toast')).toContainText('Link copied');

  const url = await page.evaluate(() => navigator.clipboard.readText());
  const reply = page.waitForResponse(/api\/share\//);
  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'Harbour' })).toBeVisible();
  expect(await (await reply).text()).not.toContain(email);
});

test('a 401 while sharing leads to Sign-in, and the link is still made', async ({
  page,
  server,
}) => {
  const { email, call } = await seedSignIn(page, server);
  await seedDraft(page, { points: KILOMETRE });
  await loadAndCatchUp(page, () => openHome(page));
  await call('DELETE', '/auth/session');
  await page.getByTestId('share').click();
  await dialogButton(page, 'Create link').click();
  await completeSignIn(page, server, email);
  await expect(page.getByText(/\/s\/[\w-]{22}$/)).toBeVisible();
});

test('a shared route off the street map says why the map is blank', async ({
  page,
  server,
}) => {
  const points = [139.76, 139.77].map((lng) => ({ lat: 35.68, lng }));
  await page.goto((await share(server, { points })).url);
  await expect(page.getByText('No street map here')).toBeVisible();
  await expect(button(page, 'Go to the map')).toHaveCount(0);
});

test('a link opens with the punctuation that mail adds to it', async ({
  page,
  server,
}) => {
  const { url } = await share(server);
  for (const tail of ['.', ').', '%3E', '。', '?utm_source=mail']) {
    await page.goto(url + tail);
    await expect(page.getByTestId('distance')).toHaveText('1.00 km');
  }
});

test('an unknown or malformed token, or a deleted account, is no longer available', async ({
  page,
  server,
}) => {
  const { url, call } = await share(server);
  await call('DELETE', '/me');
  for (const link of [
    url,
    `/s/${'A'.repeat(22)}`,
    url.slice(0, -3),
    '/s/%25',
  ]) {
    await page.goto(link);
    await expect(page.getByText(GONE)).toBeVisible();
  }
  await button(page, 'Open the map').click();
  await expect(page.getByTestId('tool-tap')).toBeVisible();
});

test('signing in from the viewer keeps the memos of a copy', async ({
  page,
  server,
}) => {
  const { url } = await share(server, { memos: [memoOn(0)] });
  await page.goto(url);
  await button(page, 'Copy to my routes').click();
  await expect(dialogButton(page, 'Copy without memos')).toBeVisible();
  await dialogButton(page, 'Sign in to keep memos').click();
  await completeSignIn(page, server);
  await button(page, 'Open saved routes').click();
  await expect(row(page, '港 <b>🏃</b>')).toContainText('Synced');
});
