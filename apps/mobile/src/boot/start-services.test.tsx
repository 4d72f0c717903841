import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { FailureError } from '@/core/errors/failure';
import { mapLoading } from '@/core/map/map-loading';
import { settle, storedSignIn } from '@/features/account/testing/sign-in-steps';
import { renderApp } from './testing/render-app';

const WAITING = [
  'GET /config',
  'GET /me',
  'GET /routes',
  'POST /premium/verify',
];

test('all that waits for the server is tried once at the start, and once on reconnecting', async () => {
  const asked = [];
  const fail = (call) => () => {
    asked.push(call);
    throw new FailureError({ kind: 'offline' });
  };
  const receipt = { store: 'google', receipt: 'token' };
  await renderApp({
    url: '/settings',
    stored: { ...(await storedSignIn()), 'unconfirmed-purchase/ann': receipt },
    replies: Object.fromEntries(WAITING.map((call) => [call, fail(call)])),
  });
  mapLoading.setState({ styleFailed: true });
  for (const online of [false, true]) {
    act(() => onlineManager.setOnline(online));
    await settle();
    expect(asked.splice(0).sort()).toEqual(WAITING);
  }
  expect(mapLoading.getState().styleFailed).toBeUndefined();
});
