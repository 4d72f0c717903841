import { randomUUID } from 'node:crypto';
import { openHome } from './support/home';
import { buyPremium } from './support/premium';
import { completeSignIn, loadAndCatchUp, seedSignIn } from './support/sign-in';
import { expect, test } from './support/test';

const MEMBER = 'You are a Premium member';
const press = (page, name) => page.getByRole('button', { name }).click();

test('acceptance 12: the banner goes once a purchase is confirmed, without a restart', async ({
  page,
  server,
}) => {
  await openHome(page);
  await expect(page.getByTestId('banner-ad')).toBeVisible();
  const mapHeight = async () =>
    (await page.getByTestId('open-map').boundingBox()).height;
  const before = await mapHeight();
  let loads = 0;
  page.on('load', () => loads++);

  await page.getByTestId('menu').click();
  await press(page, 'Premium');
  await press(page, 'Get Premium');
  await completeSignIn(page, server);
  await press(page, 'Succeed');
  await expect(page.getByText(MEMBER)).toBeVisible();
  await press(page, 'Open the map');

  await expect(page.getByTestId('summary')).toBeVisible();
  await expect(page.getByTestId('banner-ad')).toHaveCount(0);
  await expect.poll(mapHeight).toBe(before + 50);
  expect(loads).toBe(0);
});

test('a purchase that fails changes nothing', async ({ page, server }) => {
  const { call } = await seedSignIn(page, server);
  await page.goto('/premium');
  await buyPremium(page, 'Fail');
  await expect(page.getByTestId('toast')).toContainText('Purchase failed');
  expect((await call('GET', '/me')).premium).toBe(false);
  await press(page, 'Back');
  await expect(page.getByTestId('banner-ad')).toBeVisible();
});

test('a purchase that never reached the server waits, through a restart, for its buyer', async ({
  page,
  server,
}) => {
  const { email } = await seedSignIn(page, server);
  await page.goto('/premium');
  await page.route('**/api/premium/verify', (call) => call.abort());
  await buyPremium(page);
  await expect(page.getByTestId('toast')).toContainText('did not answer');
  await page.reload();
  await expect(page.getByText('You will not pay twice.')).toBeVisible();

  async function restoreAs(address?) {
    await page.goto('/settings');
    await press(page, 'Sign out');
    await press(page, 'Premium');
    await page.unrouteAll();
    await press(page, 'Restore purchase');
    await completeSignIn(page, server, address);
  }
  await restoreAs();
  await expect(page.getByTestId('toast')).toContainText(/another account/);
  await expect(page.getByText(MEMBER)).toHaveCount(0);
  await restoreAs(email);
  await expect(page.getByText(MEMBER)).toBeVisible();
});

for (const button of ['Get Premium', 'Restore purchase']) {
  test(`${button} finds a purchase made on another device`, async ({
    page,
    server,
  }) => {
    const { call } = await seedSignIn(page, server);
    await loadAndCatchUp(page, () => page.goto('/premium'));
    await call('POST', '/premium/verify', {
      store: 'local',
      receipt: randomUUID(),
    });
    await press(page, button);
    await expect(page.getByText(MEMBER)).toBeVisible();
  });
}

test('a session that ends during a purchase leads to Sign-in, and the purchase goes on', async ({
  page,
  server,
}) => {
  const { call, email } = await seedSignIn(page, server);
  await loadAndCatchUp(page, () => page.goto('/premium'));
  await press(page, 'Get Premium');
  await expect(page.getByRole('button', { name: 'Succeed' })).toBeVisible();
  await call('DELETE', '/auth/session');
  await press(page, 'Succeed');
  await completeSignIn(page, server, email);
  await expect(page.getByText(MEMBER)).toBeVisible();
});
