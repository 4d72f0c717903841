import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. A page on plain http has no `randomUUID`, only random bytes. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
