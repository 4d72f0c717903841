import { encodeRoute } from '@route-distance/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { deleteItemAsync } from 'expo-secure-store';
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
  return () => [...library.store.getState().entries.values()];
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
  expect(
    screen.getByText('It will be saved on this device.'),
  ).toBeOnTheScreen();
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

test.each([
  ['Save', 'Save'],
  ['Share', 'Create link'],
])(
  "%s stops if the route's owner is not who signs in",
  async (open, submit) => {
    const share = jest.fn();
    // Bob's session has ended, so his draft still shows.
    await deleteItemAsync('session-token');
    const { drawing, library } = await renderApp({
      stored: {
        account: { userId: 'bob', email: 'b@example.com', premium: false },
      },
      replies: { ...signInReplies, 'POST /share': share },
    });
    const route = { ...markedRoute(9, { memo: true }), ownerId: 'bob' };
    await act(async () => drawing.drafts.replace(0, route));
    await press(open);
    await press(submit);
    await signIn();
    expect(library.store.getState().entries.size).toBe(0);
    expect(share).not.toHaveBeenCalled();
    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(screen.getByTestId('point-count')).toHaveTextContent('0 points');
  },
);
