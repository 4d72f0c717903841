import { LANDSCAPE } from './support/browser';
import { groundFrom, metresBetween } from './support/earth';
import { along, timed } from './support/fingers';
import {
  middleOf,
  openHome,
  restingView,
  seedDraft,
  storedDraft,
  TOWN,
} from './support/home';
import { expectColour, expectRoute } from './support/route-checks';
import { expect, test } from './support/test';

const place = (right, down) => groundFrom(TOWN, right, down);

async function openPointer(page) {
  const home = await openHome(page);
  await page.getByTestId('tool-pointer').tap();
  return home;
}

test('Add follows the crosshair through a slow pan, which does not drift', async ({
  page,
  fingers,
}) => {
  const { at } = await openPointer(page);
  expect(await middleOf(page.getByTestId('crosshair'))).toEqual(at(0, 0));
  await page.getByTestId('add').tap();
  await page.getByTestId('add').tap();
  await expectRoute(page, [TOWN]);

  await fingers.slide(along([at(60, 60), at(0, 60)]));
  for (let right = -2; right >= -20; right -= 2) {
    await page.waitForTimeout(30);
    await fingers.move(at(right, 60));
  }
  await fingers.up();
  expect(metresBetween(await restingView(page), place(80, 0))).toBeLessThan(
    1.7,
  );
  await expect(page.getByText('+138 m would make 138 m')).toBeVisible();
  await expect(page.getByTestId('distance')).toHaveText('—');
  await page.getByTestId('add').tap();
  await expectRoute(page, [TOWN, place(80, 0)], 1.7);
  await expectColour(page, at(-80, 0), '53C46C');
});

test('a drag of 4 pt aims, and a still tap brings its spot under the crosshair', async ({
  page,
  fingers,
}) => {
  const { at } = await openPointer(page);
  await fingers.play(timed(along([at(60, 60), at(56, 60)], 1), 0, 100));
  expect(metresBetween(await restingView(page), place(4, 0))).toBeLessThan(0.1);
  await fingers.doubleTap(at(-80, -60));
  await page.getByTestId('add').tap();
  await expectRoute(page, [place(-76, -60)]);
});

test('turning the phone during Move leaves the point under the crosshair', async ({
  page,
}) => {
  const points = [place(-100, 0), place(0, 0), place(100, 50)];
  await seedDraft(page, { points });
  await openPointer(page);
  await expect(page.getByText('172 m from start')).toBeVisible();
  await page.getByRole('button', { name: 'Move', exact: true }).tap();
  await page.setViewportSize(LANDSCAPE);
  await page.getByRole('button', { name: 'Place' }).tap();
  await expectRoute(page, points);
  const { x, y } = await middleOf(page.getByTestId('crosshair'));
  await expectColour(page, { x: x - 100, y }, '53C46C');
});

test('Add while the map glides lands under the crosshair', async ({
  page,
  fingers,
}) => {
  const { at } = await openPointer(page);
  const add = await middleOf(page.getByTestId('add'));
  await fingers.play(timed(along([at(110, 0), at(-130, 0)], 40), 0, 150));
  await fingers.tap(add);
  await expectRoute(page, [await restingView(page)], 1.7);
});

test('zoom buttons and a pinch keep the spot under the crosshair', async ({
  page,
  fingers,
}) => {
  const { at } = await openPointer(page);
  await page.getByRole('button', { name: 'Zoom in' }).tap();
  await page.getByRole('button', { name: 'Zoom in' }).tap();
  expect((await restingView(page)).zoom).toBeCloseTo(TOWN.zoom + 2);
  await fingers.pinch(at(-40, 100), 160, 80, { x: 30, y: 20 });
  expect((await restingView(page)).zoom).toBeCloseTo(TOWN.zoom + 1);
  await page.getByTestId('add').tap();
  await expectRoute(page, [TOWN]);
});

test('near the start, Add closes the loop', async ({ page }) => {
  const points = [place(6, 6), place(100, -80), place(-100, -80)];
  await seedDraft(page, { points });
  await openPointer(page);
  await page.getByRole('button', { name: 'Add and close the loop' }).tap();
  await expectRoute(page, [...points, points[0]]);
});

test('a screen reader can nudge, move, place and delete, and hears the distance', async ({
  page,
}) => {
  await seedDraft(page, {
    points: [place(-100, 0), place(0, 0), place(100, 0)],
  });
  await openPointer(page);
  const press = (name) =>
    page.getByRole('button', { name, exact: true }).press('Enter');
  await press('Move');
  for (const direction of ['north', 'north', 'east', 'east', 'west', 'south'])
    await press(`Move ${direction}`);
  await press('Place');
  await expectRoute(page, [place(-100, 0), place(16, -16), place(100, 0)]);
  await press('Next point');
  await expect(page.locator('[aria-live=polite]')).toContainText(
    'Point 3 of 3',
  );
  await press('Previous point');
  await press('Delete');
  expect((await storedDraft(page)).points).toHaveLength(2);
  await expect(page.locator('[aria-live=polite]')).toHaveText(
    '345 m, 2 points',
  );
});
