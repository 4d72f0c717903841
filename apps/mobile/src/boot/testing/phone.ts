import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FRAME_MS } from './fake-map-view';
import { renderApp } from './render-app';

/** At this zoom on the equator, a kilometre is 200 points. */
const ZOOM = Math.log2((2 * Math.PI * 6_371_008) / 5 / 512);

/** The crosshair is at 195, 330. */
export const PORTRAIT = {
  size: { width: 390, height: 844 },
  openArea: { x: 0, y: 100, width: 390, height: 460 },
};
/** The crosshair is at 220, 195. */
export const LANDSCAPE = {
  size: { width: 844, height: 390 },
  openArea: { x: 0, y: 0, width: 440, height: 390 },
};

/** By default, long enough for a style to load and a move to end. */
export const wait = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));

function setWindow(size) {
  const window = { ...size, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));
}

export function hold({ size, openArea }) {
  const lay = (element, layout) =>
    fireEvent(element, 'layout', { nativeEvent: { layout } });
  setWindow(size);
  lay(screen.UNSAFE_getAllByProps({ role: 'main' })[0], size);
  lay(screen.getByTestId('open-map'), openArea);
}

/** Opens the home screen. Its map has no style until after a `wait`. */
export async function startHome({ zoom = ZOOM, lng = 0, ...options } = {}) {
  setWindow(PORTRAIT.size);
  const url = `/?lat=0&lng=${lng}&zoom=${zoom}`;
  const services = await renderApp({ url, ...options });
  hold(PORTRAIT);
  return services;
}

export async function openHome(options) {
  const services = await startHome(options);
  await wait();
  return services;
}

/** Hands the map's gesture one event, with a finger at each `[x, y]`. */
export function sendTouch(phase, ...fingers) {
  getByGestureTestId('map-touches').handlers[`onTouches${phase}`]({
    changedTouches: fingers.map(([x, y], id) => ({ id, x, y })),
  });
}

export const touch = (phase, ...fingers) =>
  act(() => {
    sendTouch(phase, ...fingers);
    return jest.advanceTimersByTimeAsync(FRAME_MS);
  });

export async function tap(...places) {
  for (const at of places) {
    await touch('Down', at);
    await touch('Up', at);
  }
}

/** Moves a finger through `corners`, 10 points a frame, and rests before it lifts. */
export async function drag(corners, afterMove = () => {}) {
  let [[x, y]] = corners;
  await touch('Down', [x, y]);
  for (const [toX, toY] of corners.slice(1)) {
    let steps = Math.ceil(Math.hypot(toX - x, toY - y) / 10);
    for (; steps > 0; steps--) {
      x += (toX - x) / steps;
      y += (toY - y) / steps;
      await touch('Move', [x, y]);
      afterMove();
    }
  }
  await wait(150);
  await touch('Up', [x, y]);
}

const emit = (event, data) => act(() => DeviceEventEmitter.emit(event, data));

export const pressBack = () => emit('hardwareBackPress');

export function showKeyboard(height) {
  const screenY = Dimensions.get('screen').height - height;
  emit('keyboardDidShow', { endCoordinates: { screenY, height } });
}

export const hideKeyboard = () => emit('keyboardDidHide');
