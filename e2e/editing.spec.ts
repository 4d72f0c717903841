import { DESKTOP } from './support/browser';
import { groundFrom, metresBetween } from './support/earth';
import { along, timed } from './support/fingers';
import {
  chooseFromRouteMenu,
  openHome,
  restingView,
  seedDraft,
  shownMetres,
  storedDraft,
  TOWN,
} from './support/home';
import { expectColour, expectRoute } from './support/route-checks';
import { expect, test } from './support/test';

const place = (right, down) => groundFrom(TOWN, right, down);
const [A, B, C] = [place(-100, -100), place(100, -100), place(100, 60)];

test.beforeEach(({ page }) => seedDraft(page, { points: [A, B, C] }));

test('a drag keeps its offset on a still map, with a live distance', async ({
  page,
  fingers,
}) => {
  const { at } = await openHome(page);
  await fingers.slide(along([at(108, -92), at(58, -142)]));
  await expect.poll(() => shownMetres(page)).toBe(645);
  await expect(page.getByTestId('tab-a')).toHaveText('A 645 m');
  expect(metresBetween((await storedDraft(page)).points[1], B)).toBeLessThan(
    0.1,
  );
  await fingers.up();
  await expectRoute(page, [A, place(50, -150), C]);
  expect(metresBetween(await restingView(page), TOWN)).toBeLessThan(0.1);
});

test('a midpoint inserts, a long press deletes, and Undo and Redo step through', async ({
  page,
  fingers,
}) => {
  const { at } = await openHome(page);
  await fingers.drag(along([at(0, -100), at(0, -40)]));
  await expectRoute(page, [A, place(0, -40), B, C]);
  await fingers.longPress(at(100, 60));
  await expect(page.getByTestId('point-count')).toHaveText('4 points');
  await fingers.up();
  await expectRoute(page, [A, place(0, -40), B]);
  await expect(page.getByTestId('change')).toHaveText('−276 m');
  await expect(page.getByTestId('toast')).toHaveCount(0);
  await page.getByTestId('undo').tap();
  await page.getByTestId('undo').tap();
  await expectRoute(page, [A, B, C]);
  await page.getByTestId('redo').tap();
  await expectRoute(page, [A, place(0, -40), B, C]);
});

test('a slow nudge of 6 pt moves a point', async ({ page, fingers }) => {
  const { at } = await openHome(page);
  await fingers.play(timed(along([at(100, -100), at(106, -100)], 1), 0, 800));
  await expectRoute(page, [A, place(106, -100), C]);
});

test('a second finger or a cancelled touch puts the vertex back', async ({
  page,
  fingers,
}) => {
  const { at } = await openHome(page);
  await fingers.slide(along([at(100, 60), at(40, 100)]));
  await fingers.down(at(40, 100), at(-80, 40));
  await fingers.up();
  await fingers.slide(along([at(100, 60), at(40, 100)]));
  await fingers.cancel();
  await fingers.tap(at(-60, 60));
  await expectRoute(page, [A, B, C, place(-60, 60)]);
});

test('in Pointer a long press and a move drag a vertex', async ({
  page,
  fingers,
}) => {
  const { at } = await openHome(page);
  await page.getByTestId('tool-pointer').tap();
  await fingers.longPress(at(100, 60));
  for (const step of along([at(100, 60), at(40, 100)]))
    await fingers.move(step);
  await fingers.up();
  await expectRoute(page, [A, B, place(40, 100)]);
});

test('the route menu reverses, goes out and back, closes and fits', async ({
  page,
}) => {
  await openHome(page, { ...TOWN, lat: 30.512, zoom: 12 });
  await chooseFromRouteMenu(page, 'Reverse');
  await chooseFromRouteMenu(page, 'Out and back');
  await expectRoute(page, [C, B, A, B, C]);
  await page.getByTestId('undo').tap();
  await chooseFromRouteMenu(page, 'Close loop');
  await expectRoute(page, [C, B, A, C]);
  await chooseFromRouteMenu(page, 'Fit on screen');
  expect(metresBetween(await restingView(page), place(0, -20))).toBeLessThan(1);
});

test('Clear asks nothing, and is undone after a restart', async ({ page }) => {
  await openHome(page);
  await page.getByTestId('clear').tap();
  await expectRoute(page, []);
  await page.reload();
  await page.getByTestId('undo').tap();
  await expectRoute(page, [A, B, C]);
});

test('start, end and the other tabs’ routes are told apart on the map', async ({
  page,
}) => {
  await seedDraft(page, { points: [place(-100, 100), place(100, 100)] }, 1);
  await seedDraft(page, { points: [place(-100, 130), place(100, 130)] }, 2);
  const { at } = await openHome(page);
  await expectColour(page, at(-100, -100), '53C46C');
  await expectColour(page, at(106, 60), '000000');
  await expectColour(page, at(-50, -100), '0772FF');
  await expectColour(page, at(0, 100), '9C27B0');
  await expectColour(page, at(0, 130), 'C75000');
  await expect(page.getByTestId('summary')).toContainText('last 276 m');
});

test('a memo keeps markup, Japanese and emoji as text, and is not lost unasked', async ({
  page,
  fingers,
}) => {
  const { at } = await openHome(page);
  const text = '<b>水飲み場</b> 🚰';
  await page.getByTestId('memo').tap();
  await fingers.tap(at(90, -85));
  await page.getByLabel('Memo text').fill('x'.repeat(201));
  await page.getByRole('button', { name: 'Save memo' }).tap();
  await expect(page.getByText('Use 1 to 200 characters.')).toBeVisible();
  await page.getByLabel('Memo text').fill(text);
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Keep writing' }).tap();
  await page.getByRole('button', { name: 'Save memo' }).tap();
  await expectColour(page, at(106, -128), 'FED11D');
  await expect(page.getByTestId('memo-pin')).toHaveText(text);
  await openHome(page);
  await fingers.tap(at(100, -128));
  await expect(page.getByLabel('Memo text')).toHaveValue(text);
});

test.describe('with a mouse', () => {
  test.use({ viewport: DESKTOP, hasTouch: false, isMobile: false });

  test('click, drag, wheel and the undo keys work', async ({ page }) => {
    const { at } = await openHome(page);
    const moveTo = (right, down) =>
      page.mouse.move(at(right, down).x, at(right, down).y, { steps: 4 });
    await page.mouse.click(at(-50, 100).x, at(-50, 100).y);
    await moveTo(100, 60);
    await page.mouse.down();
    await moveTo(160, 60);
    await page.mouse.up();
    const edited = [A, B, place(160, 60), place(-50, 100)];
    await expectRoute(page, edited);
    await page.keyboard.press('Control+z');
    await page.keyboard.press('Meta+z');
    await expectRoute(page, [A, B, C]);
    await page.keyboard.press('Control+Shift+z');
    await page.keyboard.press('Control+y');
    await expectRoute(page, edited);

    await moveTo(0, 0);
    await page.mouse.wheel(0, -200);
    const view = await restingView(page);
    expect(view.zoom).toBeCloseTo(TOWN.zoom + 1);
    expect(metresBetween(view, TOWN)).toBeLessThan(1);
    await page.mouse.down();
    await moveTo(-120, 0);
    await page.mouse.up();
    expect((await restingView(page)).lng).toBeGreaterThan(TOWN.lng + 0.0005);
    await expectRoute(page, edited);
  });
});
