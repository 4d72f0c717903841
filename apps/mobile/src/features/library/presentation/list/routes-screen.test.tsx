import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/boot/testing/render-app';
import {
  press,
  settle,
  storedSignIn,
} from '@/features/account/testing/sign-in-steps';
import sample from '../../data/stored-samples/routes-v1.json';

// Nothing is laid out here, so the list is told its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

async function openList() {
  const routes = Object.entries(sample).map(([key, text]) => [
    key,
    JSON.parse(text).data,
  ]);
  const stored = { ...Object.fromEntries(routes), ...(await storedSignIn()) };
  const services = await renderApp({ url: '/routes', stored });
  await settle();
  return services;
}

test('an empty list says what to do', async () => {
  await renderApp({ url: '/routes' });
  expect(
    screen.getByText('No saved routes yet — draw one and tap Save.'),
  ).toBeOnTheScreen();
});

test('rows show distance and sync state, and search narrows them', async () => {
  await openList();
  expect(screen.getByText('川沿い 🏃 · 111 m')).toBeOnTheScreen();
  expect(screen.getByText(/· Synced$/)).toBeOnTheScreen();
  expect(screen.getByText(/· Waiting to sync$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Retry syncing Route 4')).toBeOnTheScreen();
  fireEvent.changeText(
    screen.getByLabelText('Search by name'),
    'ｒｏｕｔｅ ２',
  );
  await settle();
  expect(screen.getByText('Route 2 · 222 m')).toBeOnTheScreen();
  expect(screen.queryByText(/川沿い/)).toBeNull();
});

test('a route is renamed, and deleted only after a question', async () => {
  await openList();
  await press(/川沿い/);
  await press('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), 'River');
  await press('Rename');
  await press(/^River/);
  await press('Delete');
  expect(screen.getByText('4 of 100 saved')).toBeOnTheScreen();
  await press('Delete');
  expect(screen.getByText('3 of 100 saved')).toBeOnTheScreen();
});

test('a route opens into the chosen tab', async () => {
  await openList();
  await press(/Route 2 ·/);
  await press(/Open in tab B/);
  expect(screen.getByTestId('tab-b')).toBeSelected();
  expect(screen.getByTestId('distance')).toHaveTextContent('222 m');
});

test('opening a route saved at another speed says so, and keeps mine', async () => {
  const { effort } = await openList();
  const speeds = { walk: 5.5, jog: 8, bike: 15 };
  act(() => effort.setState({ speeds }));
  await press(/Route 2 ·/);
  await press(/Open in tab A/);
  expect(screen.getByTestId('toast')).toHaveTextContent(
    /saved at 4.80 km\/h.*your 5.50 km\/h/,
  );
  expect(effort.getState().speeds).toEqual(speeds);
});

test('an opened cloud route leaves the map at sign-out', async () => {
  const { account } = await openList();
  await press(/Route 2 ·/);
  await press(/Open in tab A/);
  await act(account.signOut);
  expect(screen.getByTestId('point-count')).toHaveTextContent('0 points');
});
