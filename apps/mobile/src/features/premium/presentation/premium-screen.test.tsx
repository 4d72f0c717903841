import { act, screen } from '@testing-library/react-native';
import { renderApp } from '@/boot/testing/render-app';
import {
  account,
  press,
  settle,
  storedSignIn,
} from '@/features/account/testing/sign-in-steps';

const premiumUntil = '2999-03-15T12:00:00.000Z';
const config = (localMode) => ({
  localMode,
  map: { style: 'style.json', credit: '', center: { lat: 0, lng: 0, zoom: 9 } },
});

async function open({ url = '/premium', localMode = true } = {}) {
  const verify = jest.fn(() => ({ ...account, premium: true, premiumUntil }));
  const services = await renderApp({
    url,
    stored: { ...(await storedSignIn()), 'server-config': config(localMode) },
    replies: { 'GET /me': () => account, 'POST /premium/verify': verify },
  });
  await settle();
  return { ...services, verify };
}

test('the upsell leads to a test purchase, and the banner goes', async () => {
  const { drawing, verify } = await open({ url: '/' });
  expect(screen.getByTestId('banner-ad')).toBeOnTheScreen();
  act(() => void drawing.roads.admit());
  await press('See Premium');
  await settle();
  expect(screen.getByText('Test purchase')).toBeOnTheScreen();
  await press('Get Premium');
  await press('Succeed');
  expect(verify).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Until March 15, 2999')).toBeOnTheScreen();
  await press('Open the map');
  expect(screen.getByTestId('summary')).toBeOnTheScreen();
  expect(screen.queryByTestId('banner-ad')).toBeNull();
});

test('a purchase fails on command, and leaves nothing to restore', async () => {
  const { verify } = await open();
  await press('Get Premium');
  await press('Fail');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Purchase failed/);
  await press('Restore purchase');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Nothing to restore/);
  expect(verify).not.toHaveBeenCalled();
});

test('a deployment offers no test purchase', async () => {
  await open({ localMode: false });
  expect(screen.getByText('Purchases are not set up.')).toBeOnTheScreen();
  expect(screen.queryByText('Get Premium')).toBeNull();
});

test('a server that has never answered is named as the cause', async () => {
  await renderApp({ url: '/premium' });
  await settle();
  expect(screen.getByText('Retry')).toBeOnTheScreen();
  expect(screen.queryByText('Purchases are not set up.')).toBeNull();
});

test('a purchase that was left unconfirmed is confirmed at the next start', async () => {
  const receipt = { store: 'google', receipt: 'token' };
  const verify = jest.fn(() => ({ ...account, premium: true, premiumUntil }));
  await renderApp({
    url: '/premium',
    stored: { ...(await storedSignIn()), 'unconfirmed-purchase/ann': receipt },
    replies: { 'POST /premium/verify': verify },
  });
  await settle();
  expect(verify.mock.calls).toEqual([[receipt]]);
  expect(screen.getByText('You are a Premium member')).toBeOnTheScreen();
});

test('an open app follows a renewal, also if the server misses the moment', async () => {
  const replies = {};
  const stored = await storedSignIn();
  const services = await renderApp({ url: '/premium', stored, replies });
  const soon = new Date(Date.now() + 3_600_000).toISOString();
  act(() =>
    services.account.confirm({ ...account, premium: true, premiumUntil: soon }),
  );
  await settle(3_601_000);
  expect(screen.queryByText('You are a Premium member')).toBeNull();
  replies['GET /me'] = () => ({ ...account, premium: true, premiumUntil });
  await settle(60_000);
  expect(screen.getByText('Until March 15, 2999')).toBeOnTheScreen();
});
