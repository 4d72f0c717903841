import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openHome, sendTouch, tap, wait } from '@/boot/testing/phone';
import { notify } from '../notices/notices';

const ancestorsOf = (node) => (node ? [node, ...ancestorsOf(node.parent)] : []);
const styleOf = (node) =>
  (typeof node.type === 'string' && StyleSheet.flatten(node.props.style)) || {};

test('touches are read on the UI thread, by a gesture that never activates', async () => {
  await openHome();
  const { config, handlers } = getByGestureTestId('map-touches');
  expect(config.manualActivation).toBe(true);
  expect(handlers.isWorklet.flat()).toEqual([true, true, true, true]);
});

test('a touch that arrives after the screen has closed does nothing', async () => {
  const { drawing } = await openHome();
  sendTouch('Down', [100, 330]);
  sendTouch('Up', [100, 330]);
  screen.unmount();
  await wait();
  expect(drawing.drafts.draft().points).toEqual([]);
});

// GestureHandlerOrchestrator.kt looks through any group with no background.
if (Platform.OS === 'android')
  test('every control over the map stands on a background', async () => {
    await openHome();
    await tap([100, 330], [300, 330]);
    const seeThrough = () =>
      screen
        .getAllByRole(/^(button|tab|radio)$/)
        .filter((control) => {
          const views = ancestorsOf(control);
          const frame = views.findIndex(({ props }) => props.role === 'main');
          return !views
            .slice(0, frame)
            .map(styleOf)
            .some((style) => style.backgroundColor && !style.pointerEvents);
        })
        .map(({ props }) => props.accessibilityLabel ?? props.testID);

    fireEvent.press(screen.getByTestId('tool-pointer'));
    const action = { label: 'Retry', run() {} };
    act(() => notify({ tone: 'info', title: 'Offline', action }));
    expect(seeThrough()).toHaveLength(0);
  });
