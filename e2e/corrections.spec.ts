import { groundFrom, metresBetween } from './support/earth';
import { along } from './support/fingers';
import {
  chooseFromRouteMenu,
  middleOf,
  openHome,
  restingView,
  seedDraft,
  storedDraft,
  TOWN,
} from './support/home';
import { expectColour, expectRoute } from './support/route-checks';
import { button } from './support/saved-routes';
import { expect, test } from './support/test';

const place = (right, down) => groundFrom(TOWN, right, down);
const STREET = [place(-130, 0), place(130, 0)];
const DIMMED_BLUE = 'B5D5FF';

test('a variant is a copy and one stroke, and the menu compares the two', async ({
  page,
  fingers,
}) => {
  await seedDraft(page, { points: STREET }, 1);
  const { at, ground } = await openHome(page);
  await page.getByTestId('tab-b').tap();
  await page.getByTestId('tool-trace').tap();
  await chooseFromRouteMenu(page, 'Copy to A');
  const detour = [at(-70, 0), at(-70, -100), at(60, -100), at(60, 0)];
  await fingers.slide(along(detour));
  await expectColour(page, at(-30, 0), DIMMED_BLUE);
  await expectColour(page, at(110, 0), '0772FF');
  await fingers.up();
  await expectRoute(page, [STREET[0], ...detour.map(ground), STREET[1]], 4);
  await button(page, 'Route menu').tap();
  await expect(page.getByRole('dialog')).toContainText(
    /A · 79\d mWalk 0:10 · 3\d kcalB · 448 m \(−34\d\sm\)Walk 0:06 · 19 kcal/,
  );
});

test('one hand traces past the screen: lift at the edge, and go on', async ({
  page,
  fingers,
}) => {
  const { at } = await openHome(page);
  await page.getByTestId('tool-trace').tap();
  for (let screens = 1; screens <= 3; screens++) {
    await fingers.drag(along([at(screens > 1 ? -15 : 0, 0), at(170, 0)]));
    const view = await restingView(page);
    expect(metresBetween(view, place(170 * screens, 0))).toBeLessThan(2);
  }
  await expect(page.getByTestId('distance')).toHaveText(/^8(7[89]|8[01]) m$/);
});

test('the rest that a stroke replaced is restored from the menu, after a restart', async ({
  page,
  fingers,
}) => {
  await seedDraft(page, { points: STREET });
  const { at } = await openHome(page);
  await page.getByTestId('tool-trace').tap();
  await fingers.drag(along([at(-40, 0), at(-40, -100)]));
  await expectRoute(page, [STREET[0], place(-40, 0), place(-40, -100)], 2);
  await openHome(page);
  await chooseFromRouteMenu(page, /^Restore · 448 m/);
  await expectRoute(page, STREET);
});

test('Trim takes a tap on the line and a drag of a thumb; closing changes nothing', async ({
  page,
  fingers,
}) => {
  await seedDraft(page, { points: STREET });
  const { at } = await openHome(page);
  await chooseFromRouteMenu(page, 'Trim');
  await button(page, 'End earlier').tap();
  await fingers.tap(at(70, 8));
  await expect(page.getByTestId('sheet-figure')).toHaveText('345 m');
  await expectColour(page, at(100, 0), DIMMED_BLUE);
  const thumb = await middleOf(page.getByLabel('Start of the part'));
  await fingers.drag(along([thumb, { ...thumb, x: thumb.x + 71 }]));
  await expect(page.getByTestId('sheet-figure')).toHaveText('245 m');
  await button(page, 'Close').tap();
  await expectRoute(page, STREET);
  await expectColour(page, at(100, 0), '0772FF');
});

test('a screen reader trims a route to exactly 5.00 km', async ({ page }) => {
  await seedDraft(page, {
    points: [place(0, 0), place(1500, 0), place(1500, -1900)],
  });
  await openHome(page);
  await button(page, 'Route menu').press('Enter');
  await button(page, 'Trim').press('Enter');
  const end = page.getByRole('slider', { name: 'End of the part' });
  for (let i = 0; i < 5; i++) await end.press('ArrowLeft');
  await button(page, 'End later').press('Enter');
  await expect(end).toHaveAttribute('aria-valuetext', '5.01 km');
  await button(page, 'Start later').press('Enter');
  await expect(page.locator('[aria-live=polite]')).toHaveText(
    '5.00 km, from 10 m to 5.01 km',
  );
  await button(page, 'Keep this part').press('Enter');
  await expect(page.getByTestId('distance')).toHaveText('5.00 km');
  expect((await storedDraft(page)).distanceM).toBeCloseTo(5000, 0);
});
