import { accountSchema } from '@route-distance/contract';
import type { SecureToken } from '@/core/device/secure-token';
import { notifyFailure } from '@/core/notices/notices';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';
import type { SessionStorage } from '../domain/ports';

export const TOKEN_KEY = 'session-token';
const KEY = 'account';
const format = {
  version: 1,
  schema: accountSchema,
  what: strings.account.stored,
};

/**
 * A sign-in counts only if both token and account are there. So a token that
 * the Keychain kept through a reinstall signs nobody in.
 */
export function createSessionStorage(
  records: Records,
  secureToken: SecureToken,
): SessionStorage {
  const dropToken = () => secureToken.remove().catch(() => {});
  return {
    dropToken,
    async read() {
      const [account, token] = await Promise.all([
        records.read(KEY, format),
        secureToken.read().catch(() => null),
      ]);
      return account && { account, token: token ?? undefined };
    },
    async write({ token, account }) {
      // In this order, no interruption pairs a token with another's account.
      if (!(await records.remove(KEY))) return;
      await secureToken.write(token).then(
        () => records.write(KEY, format, account),
        () => notifyFailure({ kind: 'write-failed' }),
      );
    },
    async writeAccount(account) {
      await records.write(KEY, format, account);
    },
    async clear() {
      const removed = await records.remove(KEY);
      if (removed) await dropToken();
      return removed;
    },
    watch(onChange) {
      for (const key of [KEY, TOKEN_KEY]) records.watch(key, onChange);
    },
  };
}
