import { encodeRoute } from '@route-distance/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/boot/testing/render-app';
import {
  press,
  signIn,
  signInReplies,
} from '@/features/account/testing/sign-in-steps';
import { markedRoute } from '../../testing/sample-routes';

async function openDialog(options?) {
  const stored = { 'draft/0': { route: encodeRoute(markedRoute(9, options)) } };
  const { library } = await renderApp({ stored, replies: signInReplies });
  await press('Save');
  return () => [...library.shelf.getState().entries.values()];
}
const typeName = (name) =>
  fireEvent.changeText(screen.getByLabelText('Name'), name);

test('a name is 1 to 40 code points, and starts as the date and time', async () => {
  const saved = await openDialog();
  expect(
    screen.getByDisplayValue(/^\d+ \w+ \d{4}, \d\d:\d\d$/),
  ).toBeOnTheScreen();
  for (const wrong of ['  ', '🏃'.repeat(41)]) {
    typeName(wrong);
    await press('Save');
    expect(screen.getByText('Use 1 to 40 characters.')).toBeOnTheScreen();
  }
  typeName('🏃'.repeat(40));
  await press('Save');
  expect(saved()).toMatchObject([{ name: '🏃'.repeat(40), speedKmh: 4.8 }]);
});

test('saving again offers Update or Save as new', async () => {
  const saved = await openDialog();
  await press('Save');
  await press('Save');
  await press('Update');
  expect(saved()).toHaveLength(1);
  await press('Save');
  await press('Save as new');
  expect(saved()).toHaveLength(2);
});

test('the name survives Sign-in, and the save then goes on by itself', async () => {
  const saved = await openDialog({ memo: true });
  typeName('Harbour');
  await press('Save');
  expect(screen).toHavePathname('/sign-in');
  await press('Back');
  expect(screen.getByDisplayValue('Harbour')).toBeOnTheScreen();
  expect(saved()).toEqual([]);

  await press('Save');
  await signIn();
  expect(saved()).toMatchObject([
    { name: 'Harbour', sync: { ownerId: 'ann' } },
  ]);
});
