import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { err, ok } from 'neverthrow';
import { Platform } from 'react-native';
import type { Locator } from '../domain/locator';

const BROWSER_REFUSAL_CODE = 1;

/** Left alone, the library lets a browser answer with a fix of any age. */
const FRESH_IN_BROWSER = { maximumAge: 0 };

export const deviceLocator: Locator = {
  async isAllowed({ ask }) {
    // A browser asks as it looks for the position.
    if (ask && Platform.OS === 'web') return true;
    const permission = ask
      ? requestForegroundPermissionsAsync()
      : getForegroundPermissionsAsync();
    return permission.then(
      ({ granted }) => granted,
      () => false,
    );
  },
  async findPosition({ ask }) {
    try {
      const { coords } = await getCurrentPositionAsync({
        // Offline and out of town, only satellites give a position.
        accuracy: ask ? Accuracy.High : Accuracy.Balanced,
        mayShowUserSettingsDialog: ask,
        ...FRESH_IN_BROWSER,
      });
      return ok({ lat: coords.latitude, lng: coords.longitude });
    } catch (error) {
      const { code } = error as { code?: unknown };
      return err(code === BROWSER_REFUSAL_CODE ? 'denied' : 'unavailable');
    }
  },
};
