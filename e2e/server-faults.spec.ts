import { chartOf, openClimb } from './support/elevation';
import { buyPremium } from './support/premium';
import { seedSignIn } from './support/sign-in';
import { test } from './support/stand-in';
import { expect } from './support/test';

const press = (page, name) => page.getByRole('button', { name }).click();

test('slow heights show progress, end after 15 seconds, and can be retried', async ({
  page,
  standIn,
}) => {
  await openClimb(page);
  await standIn.switchTo({ delayMs: 60_000, path: '/api/elevation' });
  await page.getByTestId('elevation').click();
  await expect(page.getByLabel('Loading heights')).toBeVisible();
  await expect(page.getByText('over 15 seconds')).toBeVisible({
    timeout: 20_000,
  });

  await standIn.switchTo({ delayMs: 2000, path: '/api/elevation' });
  await press(page, 'Retry');
  await expect(page.getByLabel('Loading heights')).toBeVisible();
  // The stand-in's ground climbs 5% over the 222 m that the route goes north.
  await expect(page.getByLabel('Ascent 11 m')).toBeVisible();
});

for (const [name, fault, message] of [
  ['drops the call', { offline: true }, 'The server did not answer.'],
  ['refuses', { refuse: 'unavailable' }, 'The server cannot do this just now.'],
]) {
  test(`when the server ${name}, heights say so and come on a retry`, async ({
    page,
    standIn,
  }) => {
    await openClimb(page);
    await standIn.switchTo(fault);
    await page.getByTestId('elevation').click();
    await expect(page.getByRole('dialog')).toContainText(message);
    await standIn.switchTo({});
    await press(page, 'Retry');
    await expect(chartOf(page)).toBeVisible();
  });

  test(`when the server ${name}, a purchase waits and is not paid twice`, async ({
    page,
    standIn,
  }) => {
    await seedSignIn(page, standIn);
    await page.goto('/premium');
    await standIn.switchTo({ ...fault, path: '/api/premium' });
    await buyPremium(page);
    await expect(page.getByTestId('toast')).toContainText(message);

    await standIn.switchTo({ delayMs: 1500 });
    await press(page, 'Confirm purchase');
    await expect(page.locator('[aria-busy=true]')).toBeVisible();
    await expect(page.getByText('You are a Premium member')).toBeVisible();
  });

  test(`when the server ${name}, a message to support is kept`, async ({
    page,
    standIn,
  }) => {
    await page.goto('/contact');
    await page.getByRole('textbox').fill('The map is slow today.');
    await standIn.switchTo(fault);
    await press(page, 'Send');
    await expect(page.getByTestId('toast')).toContainText(message);

    await standIn.switchTo({ delayMs: 1500 });
    await press(page, 'Send');
    await expect(page.locator('[aria-busy=true]')).toBeVisible();
    await expect(page.getByTestId('toast')).toContainText('Message sent');
  });
}
