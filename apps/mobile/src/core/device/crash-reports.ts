import Constants from 'expo-constants';
import { scrubError } from '../errors/scrub-error';

type Firebase = typeof import('@react-native-firebase/crashlytics');

let record: ((error: Error) => void) | undefined;

/** Sends crashes to Crashlytics, if the app was built with Firebase files. */
export function startCrashReports(): void {
  if (!Constants.expoConfig?.extra?.crashReports) return;
  // Without those files the native module is not linked, and this would throw.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const firebase: Firebase = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  record = (error) => firebase.recordError(crashlytics, error);

  // Crashlytics has just set its handler, which must see no message either.
  const handler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) =>
    handler(__DEV__ ? error : scrubError(error), fatal),
  );
}

/** Reports an error that the app has survived. */
export function reportError(error: unknown): void {
  record?.(scrubError(error));
}
