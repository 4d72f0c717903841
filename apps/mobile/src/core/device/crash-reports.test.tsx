import { recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
const { startCrashReports, reportError } =
  jest.requireActual('./crash-reports');

test('errors are reported only in a build with Firebase, and without app data', () => {
  startCrashReports();
  reportError(new Error('Route home'));
  expect(recordError).not.toHaveBeenCalled();

  Constants.expoConfig.extra.crashReports = true;
  startCrashReports();
  reportError(new RangeError('Route home'));
  const [[, sent]] = recordError.mock.calls;
  expect(String(sent)).toBe('RangeError: Message withheld');
});
