import { openHome } from './support/home';
import { buyPremium } from './support/premium';
import { completeSignIn, seedSignIn } from './support/sign-in';
import { expect, test } from './support/test';

const MEMBER = 'You are a Premium member';
const press = (page, name) => page.getByRole('button', { name }).click();

test('acceptance check 12: the banner goes once a purchase is confirmed, without a restart', async ({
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

test('a purchase that never reached the server is restored after a restart, for one account only', async ({
  page,
  server,
}) => {
  await seedSignIn(page, server);
  await page.goto('/premium');
  await page.route('**/api/premium/verify', (call) => call.abort(), {
    times: 1,
  });
  await buyPremium(page);
  await expect(page.getByText('You will not pay twice.')).toBeVisible();
  await page.reload();
  await press(page, 'Restore purchase');
  await expect(page.getByText(MEMBER)).toBeVisible();

  await page.goto('/settings');
  await press(page, 'Sign out');
  await press(page, 'Premium');
  await press(page, 'Restore purchase');
  await completeSignIn(page, server);
  await expect(page.getByTestId('toast')).toContainText(/another account/);
  await expect(page.getByText(MEMBER)).toHaveCount(0);
});

test('a session that ends during a purchase leads to Sign-in, and the purchase goes on', async ({
  page,
  server,
}) => {
  const { call, email } = await seedSignIn(page, server);
  await page.goto('/premium');
  await press(page, 'Get Premium');
  await call('DELETE', '/auth/session');
  await press(page, 'Succeed');
  await completeSignIn(page, server, email);
  await expect(page.getByText(MEMBER)).toBeVisible();
});
