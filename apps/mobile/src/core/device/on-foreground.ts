import { AppState } from 'react-native';

/** Calls `listener` each time the app comes to the front. */
export function onForeground(listener: () => void): void {
  AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
}
