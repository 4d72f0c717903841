import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/boot/testing/render-app';
import { FailureError } from '@/core/errors/failure';
import { press, settle } from '@/features/account/testing/sign-in-steps';
import { THREE_KM } from '@/features/effort/testing/three-km';

const OFFLINE = 'Offline — try again when connected.';
const climb = ({ points }) => ({ heightsM: points.map((_, i) => 20 + i) });

async function openSheet(reply) {
  await renderApp({
    stored: { 'draft/0': { route: THREE_KM } },
    replies: { 'POST /elevation': reply },
  });
  await press('Elevation');
  return async (offline) => {
    act(() => onlineManager.setOnline(!offline));
    await settle();
  };
}

test('shows the five figures, and a screen reader can scrub', async () => {
  await openSheet(climb);
  for (const figure of [
    'Ascent 255 m',
    'Descent 0 m',
    'Lowest 20 m',
    'Highest 275 m',
    'Max gradient 8%',
  ])
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(
    screen.getByText('At 153 m · Height 33 m · Gradient ↑8%'),
  ).toBeOnTheScreen();
});

test.each([
  [31, 'Heights are approximate.'],
  [10, 'Approximate heights, 12 m apart.'],
])('with posts %d m apart it says "%s"', async (postSpacingM, note) => {
  await openSheet((request) => ({ ...climb(request), postSpacingM }));
  expect(screen.getByText(note)).toBeOnTheScreen();
});

test('shows progress while it waits', async () => {
  await openSheet(() => new Promise(() => {}));
  expect(screen.getByLabelText('Loading heights')).toBeOnTheScreen();
});

test('says so where heights are missing in part', async () => {
  await openSheet(({ points }) => ({
    heightsM: points.map((_, i) => (i < 9 ? null : 40)),
  }));
  expect(screen.getByText('Gaps have no height data')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lowest 40 m')).toBeOnTheScreen();
});

test('says so where there are none', async () => {
  await openSheet(({ points }) => ({ heightsM: points.map(() => null) }));
  expect(
    screen.getByText('There is no height data along this route.'),
  ).toBeOnTheScreen();
});

test('a failure can be retried', async () => {
  await openSheet(
    jest.fn(climb).mockRejectedValueOnce(new FailureError({ kind: 'timeout' })),
  );
  expect(screen.getByText(/over 15 seconds/)).toBeOnTheScreen();
  await press('Retry');
  expect(screen.getByRole('adjustable')).toBeOnTheScreen();
});

test('loads when the connection returns, and keeps its chart when it goes', async () => {
  const setOffline = await openSheet(
    jest.fn(climb).mockRejectedValueOnce(new FailureError({ kind: 'offline' })),
  );
  await setOffline(true);
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  await setOffline(false);
  expect(screen.queryByText(OFFLINE)).toBeNull();
  await setOffline(true);
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  expect(screen.getByRole('adjustable')).toBeOnTheScreen();
});
