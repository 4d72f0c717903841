import { onReturn } from '@/core/device/on-return';
import { secureToken } from '@/core/device/secure-token';
import type { CoreServices } from '@/core/wiring/core-services';
import { createAccountApi } from '@/features/account/data/account-api';
import { createRetiredTokens } from '@/features/account/data/retired-tokens';
import {
  createSessionStorage,
  TOKEN_KEY,
} from '@/features/account/data/session-storage';
import { openSession, type Session } from '@/features/account/domain/session';

export async function wireAccount(core: CoreServices): Promise<Session> {
  const session = await openSession(
    createAccountApi(core.api, core.queryClient),
    createSessionStorage(core.records, secureToken(TOKEN_KEY)),
    createRetiredTokens(secureToken('retired-tokens')),
  );
  core.api.signWith(session);
  onReturn(core.connection, session.catchUp);
  return session;
}
