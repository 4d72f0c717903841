import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Where the session token is kept. Each call rejects if the device refuses. */
export interface SecureToken {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}

const KEY = 'session-token';

/** The Keychain on iOS, the Keystore on Android. */
export const secureToken: SecureToken = {
  read: () => getItemAsync(KEY),
  write: (token) => setItemAsync(KEY, token),
  remove: () => deleteItemAsync(KEY),
};
