import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { drag, openHome, tap, touch, wait } from '@/boot/testing/phone';
import { renderApp } from '@/boot/testing/render-app';
import { shownMap } from '@/boot/testing/shown-map';

const [WEST, MIDDLE, EAST] = [100, 200, 300].map((x) => [x, 330]);
const CROSSHAIR = [195, 330];
const ON_MAP = { includeHiddenElements: true };

test('two taps measure a leg, tick, draw it and store it', async () => {
  await openHome();
  await tap(WEST, EAST);
  expect(screen.getByTestId('distance')).toHaveTextContent('1.00 km');
  expect(screen.getByTestId('duration')).toHaveTextContent('0:13');
  expect(selectionAsync).toHaveBeenCalledTimes(2);
  expect(await AsyncStorage.getItem('draft/0')).toContain('"line"');
  await wait();
  expect(shownMap().lines).toEqual([[WEST, EAST]]);
  expect(shownMap().dots).toEqual(expect.arrayContaining([WEST, EAST]));
});

test('a drag on a handle shows its distance live, and moves the line', async () => {
  await openHome();
  await tap(WEST, MIDDLE);
  await touch('Down', MIDDLE);
  await touch('Move', [260, 330]);
  expect(screen.getByTestId('distance')).toHaveTextContent('800 m');
  await touch('Up', [260, 330]);
  await wait();
  expect(shownMap().lines).toEqual([[WEST, [260, 330]]]);
});

test('a stroke lies where it was traced, and is undone in one step', async () => {
  await openHome();
  fireEvent.press(screen.getByTestId('tool-trace'));
  const corners = [WEST, MIDDLE, [200, 430]];
  await drag(corners);
  await wait();
  expect(screen.getByTestId('distance')).toHaveTextContent('1.00 km');
  expect(shownMap().lines).toEqual([corners]);
  fireEvent.press(screen.getByTestId('undo'));
  await wait();
  expect(shownMap().lines).toEqual([]);
});

test('Add places points under the crosshair, after a drag or a nudge', async () => {
  await openHome();
  fireEvent.press(screen.getByTestId('tool-pointer'));
  fireEvent.press(screen.getByTestId('add'));
  await drag([MIDDLE, [200, 430]]);
  fireEvent.press(screen.getByTestId('add'));
  const { onAccessibilityAction } = screen.getByTestId('crosshair').props;
  act(() => onAccessibilityAction({ nativeEvent: { actionName: 'east' } }));
  fireEvent.press(screen.getByTestId('add'));
  await wait();
  expect(screen.getByTestId('distance')).toHaveTextContent('580 m');
  expect(shownMap().lines).toEqual([[[179, 430], [179, 330], CROSSHAIR]]);
});

test('a memo is a text view in any script, and follows its point', async () => {
  const text = '水 물 ماء น้ำ 🚰';
  await openHome();
  await tap(WEST);
  fireEvent.press(screen.getByTestId('memo'));
  await tap(WEST);
  fireEvent.changeText(screen.getByLabelText('Memo text'), text);
  await act(async () => fireEvent.press(screen.getByText('Save memo')));
  await wait();
  expect(screen.getByTestId('memo-pin', ON_MAP)).toHaveTextContent(text);
  expect(shownMap().pins).toEqual([WEST]);
  await drag([WEST, EAST]);
  await wait();
  expect(shownMap().pins).toEqual([EAST]);
  fireEvent.press(screen.getByTestId('clear'));
  expect(shownMap().pins).toEqual([]);
});

test('an unknown address leads back to the map', async () => {
  await renderApp({ url: '/nowhere' });
  expect(screen.getByText('Open the map')).toBeOnTheScreen();
});
