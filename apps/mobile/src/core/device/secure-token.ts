import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

/** Where a session token is kept. Each call rejects if the device refuses. */
export interface SecureToken {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}

/** The Keychain on iOS, the Keystore on Android. Neither leaves the phone. */
export const secureToken = (key: string): SecureToken => ({
  read: () => getItemAsync(key),
  write: (token) =>
    setItemAsync(key, token, {
      keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  remove: () => deleteItemAsync(key),
});
