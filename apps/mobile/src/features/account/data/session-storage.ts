import { accountSchema } from '@route-distance/contract';
import type { SecureToken } from '@/core/device/secure-token';
import { notifyFailure } from '@/core/notices/notices';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';
import type { SessionStorage } from '../domain/ports';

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
  return {
    async read() {
      const [account, token] = await Promise.all([
        records.read(KEY, format),
        secureToken.read().catch(() => null),
      ]);
      return account && token ? { account, token } : undefined;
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
      const removed = await Promise.all([
        records.remove(KEY),
        secureToken.remove().then(
          () => true,
          () => false,
        ),
      ]);
      return removed.includes(true);
    },
  };
}
