import type { SecureToken } from '@/core/device/secure-token';
import type { RetiredTokens } from '../domain/ports';

/** They still open an account, so they too stay in the secure store. */
export function createRetiredTokens(slot: SecureToken): RetiredTokens {
  return {
    read: async () => (await slot.read())?.split(' ') ?? [],
    write: (tokens) =>
      tokens.length > 0 ? slot.write(tokens.join(' ')) : slot.remove(),
  };
}
