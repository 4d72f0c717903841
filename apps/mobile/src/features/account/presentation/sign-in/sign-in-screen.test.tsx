import { fireEvent, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { renderApp } from '@/boot/testing/render-app';
import { FailureError } from '@/core/errors/failure';
import { press, signIn, signInReplies } from '../../testing/sign-in-steps';

const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

test('signing in puts the token in the secure store and leaves the page', async () => {
  await renderApp({ url: '/sign-in', replies: signInReplies });
  await signIn();
  expect(await getItemAsync('session-token')).toBe('token');
  expect(screen).toHavePathname('/');
});

test('typed input is cleaned, and each mistake is told beside its field', async () => {
  const refuse = jest.fn(() => {
    throw new FailureError({ kind: 'refused', code: 'wrong-code' });
  });
  await renderApp({
    url: '/sign-in',
    replies: { ...signInReplies, 'POST /auth/session': refuse },
  });
  type('E-mail address', 'ann');
  await press('Send code');
  expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();

  type('E-mail address', ' Ann@Example.com ');
  await press('Send code');
  type('Six-digit code', '１２３ ４５６');
  await press('Sign in');
  expect(refuse).toHaveBeenCalledWith({
    email: 'ann@example.com',
    code: '123456',
  });
  expect(screen.getByText(/^That code is wrong/)).toBeOnTheScreen();
});

test('a server that is down is told of, and the address stays', async () => {
  await renderApp({ url: '/sign-in' });
  type('E-mail address', 'ann@example.com');
  await press('Send code');
  expect(screen.getByText('Server not reached')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ann@example.com')).toBeOnTheScreen();
});

test('an address that mail cannot reach is told beside its field', async () => {
  const refuse = jest.fn(() => {
    throw new FailureError({ kind: 'refused', code: 'address-refused' });
  });
  await renderApp({ url: '/sign-in', replies: { 'POST /auth/code': refuse } });
  type('E-mail address', 'R&D@Bücher.example');
  await press('Send code');
  expect(refuse).toHaveBeenCalledWith({ email: 'r&d@bücher.example' });
  expect(screen.getByText(/Check its spelling/)).toBeOnTheScreen();
  expect(screen.queryByTestId('toast')).toBeNull();
});
