import { askForCode, newEmail } from './support/sign-in';
import { expect, test } from './support/test';

test('the fifth wrong code calls for a new one', async ({ page, server }) => {
  await page.goto('/sign-in');
  const email = `r&d.${newEmail()}`.replace('example', 'bücher');
  const code = await askForCode(page, server, email);
  await page
    .getByLabel('Six-digit code')
    .fill(code === '000000' ? '000001' : '000000');
  for (let tries = 0; tries < 5; tries++) {
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
    const answered = page.waitForResponse('**/api/auth/session');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await answered;
  }
  const advice = page.getByText('Too many wrong tries. Send a new code.');
  await expect(advice).toBeVisible();
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(advice).toHaveCount(0);
});

test('an international domain can be typed key by key', async ({
  page,
  server,
}) => {
  await page.goto('/sign-in');
  const field = page.getByLabel('E-mail address');
  await field.pressSequentially('kim@bücher.example');
  await field.press('Enter');
  await expect
    .poll(server.output)
    .toContain('Sign-in code for kim@bücher.example:');
});
