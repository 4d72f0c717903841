import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { err, ok } from 'neverthrow';
import type { Locator } from '../domain/locator';

export const deviceLocator: Locator = {
  async locate({ ask }) {
    try {
      const { granted } = await (ask
        ? requestForegroundPermissionsAsync()
        : getForegroundPermissionsAsync());
      if (!granted) return err('denied');
      const { coords } = await getCurrentPositionAsync({
        accuracy: Accuracy.Balanced,
        mayShowUserSettingsDialog: ask,
      });
      return ok({ lat: coords.latitude, lng: coords.longitude });
    } catch {
      return err('unavailable');
    }
  },
};
