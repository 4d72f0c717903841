import { AppState } from 'react-native';
import type { Connection } from './connection';

/** Calls `catchUp` when the connection returns, or the app to the front. */
export function onReturn(connection: Connection, catchUp: () => void): void {
  connection.subscribe(({ offline }) => offline || catchUp());
  AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUp();
  });
}
