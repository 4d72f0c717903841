import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from '@/boot/testing/render-app';

/** At this zoom on the equator, a kilometre is 200 points. */
const ZOOM = Math.log2((2 * Math.PI * 6_371_008) / 5 / 512);

async function openHome() {
  const services = await renderApp({ url: `/?lat=0&lng=0&zoom=${ZOOM}` });
  const lay = (element, layout) =>
    fireEvent(element, 'layout', { nativeEvent: { layout } });
  lay(screen.UNSAFE_getAllByProps({ role: 'main' })[0], {
    x: 0,
    y: 0,
    width: 390,
    height: 844,
  });
  lay(screen.getByTestId('open-map'), {
    x: 0,
    y: 100,
    width: 390,
    height: 460,
  });
  return services;
}

const touch = (phase, x, y) =>
  act(async () => {
    const { handlers } = getByGestureTestId('map-touches');
    handlers[`onTouches${phase}`](
      { changedTouches: [{ id: 0, x, y }] },
      { activate() {} },
    );
    await jest.advanceTimersByTimeAsync(16);
  });

async function tap(x, y) {
  await touch('Down', x, y);
  await touch('Up', x, y);
}

const features = (id) =>
  screen
    .UNSAFE_getAllByType('NativeSource')
    .find((source) => source.props.id === id).props.data.features;

test('two taps measure a leg, tick, draw it and store it', async () => {
  await openHome();
  await tap(100, 330);
  await tap(300, 330);
  expect(screen.getByTestId('distance')).toHaveTextContent('1.00 km');
  expect(screen.getByTestId('duration')).toHaveTextContent('0:13');
  expect(selectionAsync).toHaveBeenCalledTimes(2);
  expect(features('route-tail')[0].geometry.coordinates).toHaveLength(2);
  expect(await AsyncStorage.getItem('draft/0')).toContain('"line"');
});

test('a drag on a handle shows its distance live', async () => {
  await openHome();
  await tap(100, 330);
  await tap(200, 330);
  await touch('Down', 200, 330);
  await touch('Move', 260, 330);
  expect(screen.getByTestId('distance')).toHaveTextContent('800 m');
});

test('a stroke is traced, and undone in one step', async () => {
  await openHome();
  fireEvent.press(screen.getByTestId('tool-trace'));
  await touch('Down', 100, 330);
  for (let x = 105; x <= 300; x += 5) await touch('Move', x, 330);
  await touch('Up', 300, 330);
  expect(screen.getByTestId('distance')).toHaveTextContent(
    /^(1\.00 km|99\d m)$/,
  );
  fireEvent.press(screen.getByTestId('undo'));
  expect(screen.getByTestId('point-count')).toHaveTextContent('0 points');
});

test('the crosshair has nudge actions, and Add places points under it', async () => {
  await openHome();
  fireEvent.press(screen.getByTestId('tool-pointer'));
  fireEvent.press(screen.getByTestId('add'));
  const { onAccessibilityAction } = screen.getByTestId('crosshair').props;
  act(() => onAccessibilityAction({ nativeEvent: { actionName: 'east' } }));
  fireEvent.press(screen.getByTestId('add'));
  expect(screen.getByTestId('distance')).toHaveTextContent('80 m');
});

test('a memo is pinned, and the route menu opens', async () => {
  await openHome();
  await tap(100, 330);
  fireEvent.press(screen.getByTestId('memo'));
  await tap(200, 200);
  fireEvent.changeText(screen.getByLabelText('Memo text'), 'Water');
  await act(async () => fireEvent.press(screen.getByText('Save memo')));
  expect(screen.UNSAFE_getAllByType('NativeMarker')).toHaveLength(1);
  fireEvent.press(screen.getByLabelText('Route menu'));
  expect(screen.getByText('Out and back')).toBeOnTheScreen();
});

test('an unknown address leads back to the map', async () => {
  await renderApp({ url: '/nowhere' });
  expect(screen.getByText('Open the map')).toBeOnTheScreen();
});
