import { groundFrom, metresBetween } from './support/earth';
import { openHome, seedDraft, seedStorage, TOWN } from './support/home';
import { expect, test } from './support/test';

const METRES_A_POINT = metresBetween(TOWN, groundFrom(TOWN, 1, 0));
const THREE_KM = [TOWN, groundFrom(TOWN, 3000 / METRES_A_POINT, 0)];
const button = (page, name) => page.getByRole('button', { name });

test('acceptance 2: a 3 km walk is 127 kcal, or 0.7 rice balls', async ({
  page,
  fingers,
}) => {
  const { at } = await openHome(page, { ...TOWN, zoom: TOWN.zoom - 3 });
  const half = 1500 / (8 * METRES_A_POINT);
  await fingers.taps(at(-half, 0), at(half, 0));
  await expect(page.getByTestId('distance')).toHaveText('3.00 km');
  await expect(page.getByTestId('duration')).toHaveText('0:38');
  await expect(page.getByTestId('calories')).toHaveText('127 kcal');

  await page.getByTestId('menu').click();
  await button(page, 'Units').click();
  await page.getByRole('radio', { name: 'Rice ball' }).click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('calories')).toHaveText('0.7 rice balls');
});

test('acceptance 3: 60.01 is rejected, and the stepper goes from 4.80 to 4.81', async ({
  page,
}) => {
  await openHome(page);
  await page.getByTestId('summary').click();
  const speed = page.getByLabel('Walk speed (km/h)');
  const message = page.getByText('Enter a speed from 1.00 to 60.00 km/h.');
  await expect(speed).toHaveValue('4.80');
  await speed.clear();
  await speed.pressSequentially('60.01');
  await expect(message).toBeVisible();
  await expect(page.getByTestId('summary')).toContainText('4.80 km/h');

  await button(page, 'Faster by 0.01 km/h').click();
  await expect(speed).toHaveValue('4.81');
  await expect(page.getByTestId('summary')).toContainText('4.81 km/h');
  await page.waitForTimeout(1000);
  await expect(message).toHaveCount(0);
});

test('a typed speed outlives its sheet and a restart, and each tab keeps its mode', async ({
  page,
}) => {
  for (const tab of [0, 1]) await seedDraft(page, { points: THREE_KM }, tab);
  await openHome(page);
  await page.getByTestId('summary').click();
  await page.getByRole('radio', { name: 'Jog' }).click();
  await page.getByLabel('Jog speed (km/h)').fill(' １２，０ ');
  await page.getByLabel('Jog speed (km/h)').press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(page.getByTestId('summary')).toContainText('0:15 · Jog 12.00');
  await page.getByTestId('tab-b').click();
  await expect(page.getByTestId('summary')).toContainText('0:38 · Walk 4.80');
});

test('going back keeps a changed profile, and tells of a rejected number', async ({
  page,
}) => {
  await seedDraft(page, { points: THREE_KM });
  await openHome(page);
  await page.getByTestId('menu').click();
  await button(page, 'Profile').click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByLabel('Age (years)').fill('300');
  await page.getByLabel('Weight (kg)').fill('80,5');
  await page.goBack();
  await expect(page.getByTestId('toast')).toContainText('Age not changed');
  await openHome(page);
  const kcal = Math.round(3.5 * 80.5 * 0.625 * 0.93);
  await expect(page.getByTestId('calories')).toHaveText(`${kcal} kcal`);
});

test('a damaged profile is set aside, and the route is still measured', async ({
  page,
}) => {
  await seedDraft(page, { points: THREE_KM });
  await seedStorage(page, { profile: '{"v":1,"data":{"age":' });
  await openHome(page);
  await expect(page.getByTestId('toast')).toContainText(
    'Your profile could not be read',
  );
  await expect(page.getByTestId('calories')).toHaveText('127 kcal');
});
