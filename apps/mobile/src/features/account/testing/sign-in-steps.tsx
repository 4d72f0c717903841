import { act, fireEvent, screen } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';

export const account = {
  userId: 'ann',
  email: 'ann@example.com',
  premium: false,
};

export const signInReplies = {
  'POST /auth/code': () => {},
  'POST /auth/session': () => ({ token: 'token', account }),
};

/** The records of a device that is signed in. */
export async function storedSignIn(fields = {}) {
  await setItemAsync('session-token', 'token');
  return { account: { ...account, ...fields } };
}

export const settle = (ms = 10) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Presses the topmost button of that name. */
export async function press(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settle();
  await settle();
}

export async function signIn() {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), account.email);
  await press('Send code');
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '123456');
  await press('Sign in');
  await settle();
}
