import { screen } from '@testing-library/react-native';
import { renderApp } from '@/boot/testing/render-app';
import { FailureError } from '@/core/errors/failure';
import {
  press,
  settle,
  signIn,
  signInReplies,
} from '@/features/account/testing/sign-in-steps';
import { markedRoute } from '@/features/library/testing/sample-routes';

const TOKEN = 'A'.repeat(22);
const GONE = 'This route is no longer available.';
const snapshot = () => ({
  name: 'Harbour',
  route: markedRoute(9, { memo: true }),
  speedKmh: 2,
});

async function openLink(reply, token = TOKEN) {
  const replies = { ...signInReplies, [`GET /share/${TOKEN}`]: reply };
  const { library } = await renderApp({ url: `/s/${token}`, replies });
  await settle();
  return () => [...library.store.getState().entries.values()];
}

test('shows the distance, and the time at the saved speed', async () => {
  await openLink(async () => snapshot());
  expect(screen.getByTestId('distance')).toHaveTextContent('1.00 km');
  expect(screen.getByTestId('duration')).toHaveTextContent('0:30');
});

test('signed out, memos are dropped only by choice', async () => {
  const saved = await openLink(async () => snapshot());
  await press('Copy to my routes');
  await press('Copy without memos');
  expect(saved()).toMatchObject([
    { name: 'Harbour', speedKmh: 2, route: { memos: [] }, sync: undefined },
  ]);
});

test('signing in keeps the memos', async () => {
  const saved = await openLink(async () => snapshot());
  await press('Copy to my routes');
  await press('Sign in to keep memos');
  await signIn();
  expect(saved()[0].route.memos).toHaveLength(1);
  expect(screen.getByText('Open saved routes')).toBeOnTheScreen();
});

test.each([
  [{ kind: 'refused', code: 'not-found' }, GONE],
  [{ kind: 'refused', code: 'internal' }, /^The server had a fault/],
  [{ kind: 'offline' }, 'Offline — try again when connected.'],
  [{ kind: 'timeout' }, /over 15 seconds/],
])('%j has its own message', async (failure, message) => {
  await openLink(() => Promise.reject(new FailureError(failure)));
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a malformed token is no longer available', async () => {
  await openLink(undefined, 'short');
  expect(screen.getByText(GONE)).toBeOnTheScreen();
});

test('progress shows while the link loads', async () => {
  await openLink(() => new Promise(() => {}));
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});
