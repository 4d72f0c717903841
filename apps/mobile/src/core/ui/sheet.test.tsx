import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard, Platform } from 'react-native';
import {
  hideKeyboard,
  openHome,
  pressBack,
  showKeyboard,
  tap,
  wait,
} from '@/boot/testing/phone';
import { shownMap } from '@/boot/testing/shown-map';

const LOW_SPOT = [100, 500];
const [CONTENT_PT, KEYBOARD_PT] = [230, 336];

async function openMemoEditor() {
  await openHome();
  await tap(LOW_SPOT);
  fireEvent.press(screen.getByTestId('memo'));
  await tap(LOW_SPOT);
}

afterEach(hideKeyboard);

if (Platform.OS === 'android')
  test('Back leaves a page first, then closes the sheet behind it', async () => {
    await openHome();
    fireEvent.press(screen.getByTestId('route-menu'));
    fireEvent.press(screen.getByTestId('menu'));
    await wait();
    expect(router.canGoBack()).toBe(true);
    pressBack();
    await wait();
    expect(router.canGoBack()).toBe(false);
    expect(screen.getByText('Out and back')).toBeOnTheScreen();
    pressBack();
    expect(screen.queryByText('Out and back')).toBeNull();
  });

test('a memo’s spot stays in view as its sheet rises with the keyboard', async () => {
  await openMemoEditor();
  const content = screen.UNSAFE_getAllByType(BottomSheetScrollView).at(-1);
  fireEvent(content, 'contentSizeChange', 390, CONTENT_PT);
  await wait();
  expect(shownMap().dots).toContainEqual(LOW_SPOT);
  showKeyboard(KEYBOARD_PT);
  await wait();
  const [[, y]] = shownMap().dots;
  expect(y).toBeGreaterThan(100);
  expect(y).toBeLessThan(844 - KEYBOARD_PT - CONTENT_PT);
});

test('a sheet or dialog puts away a keyboard that would cover it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  showKeyboard(KEYBOARD_PT);
  await openMemoEditor();
  expect(dismiss).toHaveBeenCalledTimes(1);
  fireEvent.changeText(screen.getByLabelText('Memo text'), 'Water');
  await act(async () => {});
  fireEvent.press(screen.getByLabelText('Close'));
  expect(dismiss).toHaveBeenCalledTimes(2);
});
