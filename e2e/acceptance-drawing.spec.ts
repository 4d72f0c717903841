import { groundFrom, metresBetween } from './support/earth';
import { openHome, seedDraft, storedDraft, TOWN } from './support/home';
import { expectRoute } from './support/route-checks';
import { expect, test } from './support/test';

test('acceptance 1: two taps 1 km apart show 1.00 km and 0:13', async ({
  page,
  fingers,
}) => {
  const spot = { ...TOWN, zoom: 14 };
  const { at } = await openHome(page, spot);
  await expect(page.getByTestId('distance')).toHaveText('—');
  const half = 500 / metresBetween(spot, groundFrom(spot, 1, 0));
  await fingers.tap(at(-half, -60));
  await expect(page.getByTestId('point-count')).toHaveText('1 point');
  await expect(page.getByTestId('distance')).toHaveText('—');
  await fingers.tap(at(half, -60));
  await expect(page.getByTestId('distance')).toHaveText('1.00 km');
  await expect(page.getByTestId('duration')).toHaveText('0:13');
});

test('acceptance 4: drafts in A, B and C outlast a restart, and there is no fourth tab', async ({
  page,
  fingers,
}) => {
  const { at } = await openHome(page);
  const tabs = ['tab-a', 'tab-b', 'tab-c'];
  for (const [i, tab] of tabs.entries()) {
    await page.getByTestId(tab).tap();
    await fingers.taps(at(-100, -100 + 50 * i), at(50 * i, -100 + 50 * i));
  }
  const shown = await page.getByRole('tab').allInnerTexts();
  expect(shown).toEqual(['A 172 m', 'B 259 m', 'C 345 m']);
  await page.goto('/');
  await expect(page.getByRole('tab')).toHaveText(shown);
  await expect(page.getByTestId('tab-c')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('acceptance 7: at 20 memos the memo button is disabled', async ({
  page,
  fingers,
}) => {
  const memos = Array.from({ length: 19 }, (_, i) => ({
    id: crypto.randomUUID(),
    pointIdx: 0,
    text: `Memo ${i}`,
    createdAt: new Date().toISOString(),
  }));
  await seedDraft(page, {
    points: [groundFrom(TOWN, -100, 0), groundFrom(TOWN, 100, 0)],
    memos,
  });
  const { at } = await openHome(page);
  await page.getByTestId('memo').tap();
  await fingers.tap(at(60, 40));
  await page.getByLabel('Memo text').fill('The twentieth');
  await page.getByRole('button', { name: 'Save memo' }).tap();
  await expect(page.getByTestId('memo')).toBeDisabled();
  expect((await storedDraft(page)).memos.at(-1)).toMatchObject({
    pointIdx: 1,
    text: 'The twentieth',
  });
  await expectRoute(
    page,
    [-100, 60, 100].map((right) => groundFrom(TOWN, right, 0)),
  );

  await fingers.tap(at(60, -28));
  await page.getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByTestId('memo')).toBeEnabled();
});
