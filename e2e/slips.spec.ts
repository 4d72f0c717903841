import { SMALL } from './support/browser';
import { groundFrom, metresBetween } from './support/earth';
import { chartOf } from './support/elevation';
import { along, timed } from './support/fingers';
import {
  chooseFromRouteMenu,
  middleOf,
  openHome,
  restingView,
  seedDraft,
  TOWN,
} from './support/home';
import { expectColour, expectRoute } from './support/route-checks';
import { button, dialogButton } from './support/saved-routes';
import { expect, test } from './support/test';

const place = (right, down) => groundFrom(TOWN, right, down);
const ROUTE = [place(-100, -60), place(0, 0), place(60, -80)];

test.beforeEach(({ page }) => seedDraft(page, { points: ROUTE }));

async function doubleTap(fingers, target) {
  await target.tap({ trial: true });
  await fingers.doubleTap(await middleOf(target));
  await target.page().waitForTimeout(600);
}

test('a double tap on a dialog’s or a sheet’s button reaches nothing behind it', async ({
  page,
  fingers,
}) => {
  await page.setViewportSize(SMALL);
  await openHome(page);
  await page.getByTestId('save').tap();
  await doubleTap(fingers, dialogButton(page, 'Save'));
  for (const name of ['Fit on screen', 'Close', 'Copy to B']) {
    await doubleTap(fingers, button(page, 'Route menu'));
    await doubleTap(fingers, button(page, name));
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expectRoute(page, ROUTE);
});

test('a double tap on Back does not switch the tab', async ({
  page,
  fingers,
}) => {
  await openHome(page);
  await page.getByTestId('tab-b').tap();
  await page.getByTestId('menu').tap();
  await doubleTap(fingers, button(page, 'Back'));
  await expect(page.getByTestId('tab-b')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a tap lands right after a quick drag of a thumb, the chart or a sheet', async ({
  page,
  fingers,
}) => {
  await openHome(page);
  const sheet = page.getByRole('dialog');
  async function flickThenTap(dragged, by, target) {
    await dragged.waitFor();
    await page.waitForTimeout(1000);
    const from = await middleOf(dragged);
    const start = { x: from.x, y: from.y + by.fromY };
    const path = along([start, { x: start.x + by.x, y: start.y + by.y }]);
    await fingers.play(
      timed(path, 0, 120),
      timed(Array(2).fill(await middleOf(target)), 500, 550),
    );
  }
  const close = button(page, 'Close');
  const sideways = { x: 100, y: 0, fromY: 0 };
  await chooseFromRouteMenu(page, 'Trim');
  await flickThenTap(page.getByLabel('Start of the part'), sideways, close);
  await expect(sheet).toHaveCount(0);
  await page.getByTestId('elevation').tap();
  await flickThenTap(chartOf(page), sideways, close);
  await expect(sheet).toHaveCount(0);
  await page.getByTestId('route-menu').tap();
  await flickThenTap(
    close,
    { x: 0, y: 200, fromY: -32 },
    page.getByTestId('tab-b'),
  );
  await expect(page.getByTestId('tab-b')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(sheet).toHaveCount(0);
});

test('a double tap on Place or Cancel neither adds nor deletes', async ({
  page,
  fingers,
}) => {
  await openHome(page);
  await page.getByTestId('tool-pointer').tap();
  for (const name of ['Place', 'Cancel']) {
    await doubleTap(fingers, button(page, 'Move'));
    await doubleTap(fingers, button(page, name));
    await expectRoute(page, ROUTE);
  }
});

test('a dimmed Redo, and the seams and rims of the map’s buttons, add nothing', async ({
  page,
  fingers,
}) => {
  const { at } = await openHome(page);
  const { x, y, width } = await button(page, 'Zoom out').boundingBox();
  await fingers.taps(
    await middleOf(page.getByTestId('redo')),
    { x: x - 6, y },
    { x: x + width + 4, y },
    { x: x + width / 2, y },
  );
  await expectRoute(page, ROUTE);
  await fingers.tap(at(-60, 80));
  await expect(page.getByTestId('point-count')).toHaveText('4 points');
});

test('the map shows what the finger holds, and a fling glides on', async ({
  page,
  fingers,
}) => {
  const { at } = await openHome(page);
  await fingers.slide(along([at(-100, 60), at(-20, 120)]));
  await expectColour(page, at(-20, 0), '53C46C');
  await page.waitForTimeout(150);
  await fingers.up();
  const view = await restingView(page);
  expect(metresBetween(view, place(-80, -60))).toBeLessThan(0.1);
  await fingers.play(timed(along([at(-120, 130), at(0, 130)], 20), 0, 100));
  expect((await restingView(page)).lng).toBeLessThan(place(-400, 0).lng);
  await expectRoute(page, ROUTE);
});

test('a tool’s hint shows until it has been used, also after a restart', async ({
  page,
  fingers,
}) => {
  const hint = page.getByText('Tap the map to place points');
  await openHome(page);
  await fingers.tap(await middleOf(hint));
  await expect(page.getByText('Drag a point to move it')).toBeVisible();
  await openHome(page);
  await expect(page.getByTestId('point-count')).toHaveText('4 points');
  await expect(hint).toHaveCount(0);
  await page.getByTestId('clear').tap();
  await expect(hint).toBeVisible();
});
