import {
  doubleText,
  expectAccessible,
  expectNothingClipped,
} from './support/access';
import { LANDSCAPE, SMALL } from './support/browser';
import { chartOf, openClimb } from './support/elevation';
import { seedSignIn } from './support/sign-in';
import { expect, test } from './support/test';

const MESSAGE = '地図が遅い 🗺️ <b>since</b> Monday & "today"';
const press = (page, name) => page.getByRole('button', { name }).last().click();

test('a message waits through going back, a restart and being offline', async ({
  page,
  context,
}) => {
  await page.goto('/settings');
  await press(page, 'Contact support');
  await page.getByRole('radio', { name: 'Problem' }).click();
  await page.getByRole('textbox').fill(MESSAGE);
  await press(page, 'Back');
  await page.reload();
  await press(page, 'Contact support');
  await expect(page.getByRole('textbox')).toHaveValue(MESSAGE);
  await context.setOffline(true);
  await press(page, 'Send');
  await expect(page.getByTestId('toast')).toContainText(
    'Offline — try again when connected.',
  );

  await context.setOffline(false);
  const request = page.waitForRequest('**/api/contact');
  await press(page, 'Send');
  expect((await request).postDataJSON()).toMatchObject({
    category: 'problem',
    body: MESSAGE,
    appVersion: expect.stringMatching(/^\d+\.\d+\.\d+/),
  });
  await expect(page.getByTestId('toast')).toContainText('Message sent');
  await press(page, 'Contact support');
  await expect(page.getByRole('textbox')).toHaveValue('');
});

test('the message and its button stay in view in the room that a keyboard leaves', async ({
  page,
}) => {
  await page.setViewportSize(SMALL);
  await page.goto('/contact');
  await page.getByRole('textbox').click();
  const categories = await page.getByRole('radiogroup').boundingBox();
  expect(categories.height).toBe(44);
  await page.setViewportSize({ ...SMALL, height: SMALL.height - 260 });
  await expect(page.getByRole('button', { name: 'Send' })).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
});

test('deleting the account ends it on the server, and the banner returns', async ({
  page,
  server,
}) => {
  const { call } = await seedSignIn(page, server, { premium: true });
  await page.goto('/settings');
  await press(page, 'Delete account');
  await press(page, /^Delete$/);
  await expect(page.getByTestId('toast')).toContainText('Account deleted');
  await expect(call('GET', '/me')).rejects.toThrow('unauthorized');
  await press(page, 'Back');
  await expect(page.getByTestId('banner-ad')).toBeVisible();
});

for (const [name, viewport, large] of [
  ['a small phone', SMALL],
  ['landscape', LANDSCAPE],
  ['a small phone with text at 200%', SMALL, true],
]) {
  test(`speed, elevation, premium and settings are accessible and whole on ${name}`, async ({
    page,
    server,
    fingers,
  }) => {
    test.slow();
    await page.setViewportSize(viewport);
    if (large) await doubleText(page);
    await seedSignIn(page, server);
    const { at } = await openClimb(page);
    /** Presses each button in turn, then checks what is on screen. */
    async function check(...names) {
      for (const each of names) await press(page, each);
      await page.waitForTimeout(700);
      await expectNothingClipped(page);
      await expectAccessible(page);
    }

    await page.getByTestId('summary').click();
    await page.getByRole('textbox').fill('60.01');
    await check();
    await page.getByRole('textbox').fill('5');
    await check('Close', 'Elevation');
    await chartOf(page).press('End');
    await check();
    await press(page, 'Close');
    await page.getByTestId('tool-road').click();
    await fingers.tap(at(0, -20));
    await check();
    await check('See Premium');
    await check('Get Premium');
    await check('Succeed');
    await page.goto('/settings');
    await check('Units');
    await check('Close');
    await check('Delete account');
    await check('Cancel', 'Profile');
    await check('Back', 'Contact support', 'Send');
  });
}
