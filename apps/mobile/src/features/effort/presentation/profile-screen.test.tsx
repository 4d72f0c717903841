import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/boot/testing/render-app';
import { typeInto } from '../testing/type-into';

test('every change is in the profile at once', async () => {
  const { effort } = await renderApp({ url: '/profile' });
  expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('60.0');
  expect(screen.getAllByRole('radio')).toHaveLength(3 + 15);
  fireEvent.press(screen.getByLabelText('Female'));
  await typeInto('Age (years)', '４１');
  await typeInto('Weight (kg)', '57,5');
  fireEvent.press(screen.getByText('Beef curry'));
  expect(effort.getState()).toMatchObject({
    sex: 'female',
    age: 41,
    weightKg: 57.5,
    calorieUnit: 'beefCurry',
  });
  expect(screen.queryByText(/^Enter /)).toBeNull();
});

test('a rejected age says why, and does not hold up the weight', async () => {
  const { effort } = await renderApp({ url: '/profile' });
  await typeInto('Age (years)', '101');
  await typeInto('Weight (kg)', '80');
  expect(screen.getByText('Enter an age from 10 to 100.')).toBeOnTheScreen();
  expect(effort.getState()).toMatchObject({ age: 30, weightKg: 80 });
});

test('a field follows a change from elsewhere, and does not undo it', async () => {
  const { effort } = await renderApp({ url: '/profile' });
  await act(async () => effort.setState({ age: 52 }));
  await act(async () =>
    fireEvent(screen.getByLabelText('Age (years)'), 'blur'),
  );
  expect(screen.getByLabelText('Age (years)')).toHaveDisplayValue('52');
  expect(effort.getState().age).toBe(52);
});
