import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/boot/testing/render-app';
import { FailureError } from '@/core/errors/failure';
import {
  press,
  settle,
  signIn,
  signInReplies,
  storedSignIn,
} from '@/features/account/testing/sign-in-steps';

const MESSAGE = 'The map is slow today.';

async function write(send, stored = {}) {
  const services = await renderApp({
    url: '/settings',
    stored,
    replies: { ...signInReplies, 'POST /contact': send },
  });
  await press('Contact support');
  await settle();
  fireEvent.changeText(screen.getByLabelText('Message'), MESSAGE);
  return services;
}

test('a form that is opened again during a slow send waits for it, then empties', async () => {
  let arrive;
  const send = jest.fn(() => new Promise((resolve) => (arrive = resolve)));
  await write(send);
  await press('Send');
  await press('Back');
  await press('Contact support');
  await settle();
  await press('Send');
  expect(send).toHaveBeenCalledTimes(1);
  await act(async () => arrive());
  await settle();
  await settle();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

async function sendInEndedSession() {
  const send = jest.fn();
  const { account } = await write(send, await storedSignIn());
  send.mockImplementationOnce(() => {
    account.onUnauthorized(account.token());
    throw new FailureError({ kind: 'unauthorized' });
  });
  await press('Send');
  return send;
}

test('an ended session leads to Sign-in, and the message then goes by itself', async () => {
  const send = await sendInEndedSession();
  await signIn();
  await settle();
  const [[first], [second]] = send.mock.calls;
  expect(second).toMatchObject({ id: first.id, body: MESSAGE });
  expect(screen).toHavePathname('/settings');
});

test('leaving that Sign-in keeps the message, and promises no reply', async () => {
  const send = await sendInEndedSession();
  await press('Back');
  await settle();
  expect(send).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  expect(screen.getByText(/^For a reply, put/)).toBeOnTheScreen();
});

test("the next person does not see an account's unsent message", async () => {
  const { account } = await write(jest.fn(), await storedSignIn());
  await act(() => account.signOut());
  await settle();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await act(() => account.signIn('ann@example.com', '123456'));
  await settle();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});
