import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/boot/testing/render-app';
import { THREE_KM } from '../testing/three-km';
import { typeInto } from '../testing/type-into';

const WALK = 'Walk speed (km/h)';
const RANGE = 'Enter a speed from 1.00 to 60.00 km/h.';
const press = (name) =>
  act(async () => fireEvent.press(screen.getByLabelText(name)));

async function openSheet() {
  const { effort } = await renderApp({
    stored: { 'draft/0': { route: THREE_KM } },
  });
  await act(async () => fireEvent.press(screen.getByTestId('summary')));
  return () => effort.getState().speeds;
}

test('an empty tab shows one dash and the mode', async () => {
  await renderApp();
  expect(screen.getByTestId('summary')).toHaveTextContent(
    '—0 pointsWalk 4.80 km/h',
  );
});

test('the steppers move by a hundredth, from what was typed, and stop at the limit', async () => {
  const speeds = await openSheet();
  await press('Faster by 0.01 km/h');
  expect(screen.getByLabelText(WALK)).toHaveDisplayValue('4.81');
  await typeInto(WALK, '1,01');
  await press('Slower by 0.01 km/h');
  expect(speeds().walk).toBe(1);
  expect(screen.getByLabelText('Slower by 0.01 km/h')).toBeDisabled();
});

test('a typed speed is kept when the sheet closes', async () => {
  await openSheet();
  await typeInto(WALK, '６');
  await press('Close');
  expect(screen.getByTestId('duration')).toHaveTextContent('0:30');
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('60.01 is rejected, and leaves no speed that it passed through', async () => {
  const speeds = await openSheet();
  await typeInto(WALK, '60.01');
  expect(screen.getByText(RANGE)).toBeOnTheScreen();
  expect(speeds().walk).toBe(4.8);
  await press('Close');
  expect(screen.getByTestId('toast')).toHaveTextContent(/not changed/);
});

test('each mode has a speed of its own', async () => {
  const speeds = await openSheet();
  await typeInto(WALK, '5');
  await press('Bike');
  expect(screen.getByLabelText('Bike speed (km/h)')).toHaveDisplayValue(
    '15.00',
  );
  await press('Close');
  expect(speeds()).toEqual({ walk: 5, jog: 8, bike: 15 });
  expect(screen.getByTestId('duration')).toHaveTextContent('0:12');
  expect(screen.getByTestId('calories')).toHaveTextContent('79 kcal');
});
