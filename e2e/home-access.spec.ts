import {
  doubleText,
  expectAccessible,
  expectNothingClipped,
} from './support/access';
import { LANDSCAPE, PHONE, SMALL } from './support/browser';
import { groundFrom } from './support/earth';
import { openHome, seedDraft, TOWN } from './support/home';
import { expect, test } from './support/test';

for (const [name, viewport, large] of [
  ['a small phone', SMALL],
  ['landscape', LANDSCAPE],
  ['a small phone with text at 200%', SMALL, true],
]) {
  test(`the home screen and its sheets are accessible and whole on ${name}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    if (large) await doubleText(page);
    for (const tab of [0, 1, 2])
      await seedDraft(
        page,
        { points: [groundFrom(TOWN, 71_500, 0), TOWN] },
        tab,
      );
    await openHome(page);
    const press = (label) =>
      page.getByRole('button', { name: label, exact: true }).click();
    for (const step of [
      () => page.getByTestId('tool-pointer').click(),
      () => press('Credits'),
      () => press('Close').then(() => press('Route menu')),
      () => press('Trim'),
      () =>
        press('Close')
          .then(() => press('Memo'))
          .then(() => press('Pin here')),
      () =>
        page
          .goto('/gestures')
          .then(() => page.getByText('Redraw a part').waitFor()),
    ]) {
      await step();
      await expectNothingClipped(page);
      await expectAccessible(page);
    }
  });
}

test('a sheet stays in reach as the phone turns, also where it fills the side', async ({
  page,
}) => {
  await openHome(page);
  await page.getByTestId('route-menu').tap();
  const close = page.getByRole('button', { name: 'Close', exact: true });
  for (const viewport of [PHONE.viewport, LANDSCAPE, SMALL, LANDSCAPE]) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(1000);
    await expect(close).toBeInViewport({ ratio: 1 });
  }
});
