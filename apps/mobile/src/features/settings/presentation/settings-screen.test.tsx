import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/boot/testing/render-app';
import {
  account,
  press,
  settle,
  storedSignIn,
} from '@/features/account/testing/sign-in-steps';
import { markedRoute } from '@/features/library/testing/sample-routes';

async function openSignedIn(replies = {}) {
  return renderApp({ url: '/settings', stored: await storedSignIn(), replies });
}

test('Units sets the calorie unit', async () => {
  await renderApp({ url: '/settings' });
  await press(/^Units/);
  fireEvent.press(screen.getByText('Cookie'));
  expect(screen.getByText('Metric · Cookie')).toBeOnTheScreen();
});

test('signing out leaves only Sign in', async () => {
  await openSignedIn();
  expect(screen.getByText(account.email)).toBeOnTheScreen();
  await press('Sign out');
  expect(screen.getByText('Sign in')).toBeOnTheScreen();
  expect(screen.queryByText('Delete account')).toBeNull();
});

test('signing out first warns of routes that the server lacks', async () => {
  const { library } = await openSignedIn();
  const route = markedRoute(1, { memo: true });
  await act(() => library.save({ name: 'Loop', route, speedKmh: 4.8 }));
  await press('Sign out');
  expect(screen.getByText('1 route is not synced')).toBeOnTheScreen();
  await press('Cancel');
  expect(screen.getByText(account.email)).toBeOnTheScreen();
  await press('Sign out');
  await press('Sign out');
  expect(screen.queryByText(account.email)).toBeNull();
});

test('the account is deleted only after a confirmation', async () => {
  const remove = jest.fn();
  await openSignedIn({ 'DELETE /me': remove });
  await press('Delete account');
  await press('Cancel');
  expect(remove).not.toHaveBeenCalled();
  await press('Delete account');
  await press('Delete');
  expect(remove).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Sign in')).toBeOnTheScreen();
});

test('a deletion that fails says why, and keeps the account', async () => {
  await openSignedIn();
  await press('Delete account');
  await press('Delete');
  expect(screen.getByTestId('toast')).toHaveTextContent(/did not answer/);
  expect(screen.getByText(account.email)).toBeOnTheScreen();
});

test('the contact form needs no sign-in, and counts code points', async () => {
  const send = jest.fn();
  await renderApp({ url: '/settings', replies: { 'POST /contact': send } });
  await press('Contact support');
  await settle();
  fireEvent.press(screen.getByText('Billing'));
  for (const count of [9, 2001, 2000]) {
    expect(send).not.toHaveBeenCalled();
    fireEvent.changeText(screen.getByLabelText('Message'), '🏃'.repeat(count));
    await press('Send');
    if (count !== 2000)
      expect(screen.getByText('Use 10 to 2,000 characters.')).toBeOnTheScreen();
  }
  expect(send.mock.calls).toMatchObject([
    [{ category: 'billing', body: '🏃'.repeat(2000) }],
  ]);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Message sent/);
});
