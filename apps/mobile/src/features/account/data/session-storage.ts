import { accountSchema } from '@route-distance/contract';
import type { SecureToken } from '@/core/device/secure-token';
import { notifyFailure } from '@/core/notices/notices';
import type { Records } from '@/core/storage/records';
import { createTurns } from '@/core/storage/turns';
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
  const inTurn = createTurns();
  return {
    dropToken,
    async read() {
      const [account, token] = await Promise.all([
        records.read(KEY, format),
        secureToken.read().catch(() => null),
      ]);
      return account && { account, token: token ?? undefined };
    },
    write: ({ token, account }) =>
      inTurn(async () => {
        // In this order, no interruption pairs a token with another's account.
        if (!(await records.remove(KEY))) return;
        await secureToken.write(token).then(
          () => records.write(KEY, format, account),
          () => notifyFailure({ kind: 'write-failed' }),
        );
      }),
    updateAccount: (account) =>
      inTurn(async () => {
        const stored = await records.read(KEY, format);
        if (stored?.userId === account.userId)
          await records.write(KEY, format, account);
      }),
    clear: () =>
      inTurn(async () => {
        const removed = await records.remove(KEY);
        if (removed) await dropToken();
        return removed;
      }),
    watch(onChange) {
      for (const key of [KEY, TOKEN_KEY]) records.watch(key, onChange);
    },
  };
}
