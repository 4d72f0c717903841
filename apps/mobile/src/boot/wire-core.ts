import AsyncStorage from '@react-native-async-storage/async-storage';
import { openServerConfig } from '@/core/config/server-config';
import { watchConnection } from '@/core/device/connection';
import { reportError } from '@/core/device/crash-reports';
import { watchOtherWindows } from '@/core/device/other-windows';
import { secureToken } from '@/core/device/secure-token';
import { sendUnexpectedErrorsTo } from '@/core/errors/unexpected-errors';
import { createApiClient } from '@/core/http/api-client';
import { isOffline } from '@/core/http/online';
import { createQueryClient } from '@/core/http/query-client';
import { serverUrl } from '@/core/http/server-url';
import { notifyFailure } from '@/core/notices/notices';
import { createRecords } from '@/core/storage/records';
import type { CoreServices } from '@/core/wiring/core-services';
import { createAccountApi } from '@/features/account/data/account-api';
import { createRetiredTokens } from '@/features/account/data/retired-tokens';
import {
  createSessionStorage,
  TOKEN_KEY,
} from '@/features/account/data/session-storage';
import { openSession, type Session } from '@/features/account/domain/session';

export async function wireCore(): Promise<CoreServices> {
  sendUnexpectedErrorsTo(reportError);
  watchConnection();
  const services = {
    records: createRecords(AsyncStorage, notifyFailure, watchOtherWindows),
    api: createApiClient({ serverUrl, isOffline }),
    queryClient: createQueryClient(),
  };
  return { ...services, serverConfig: await openServerConfig(services) };
}

/** Opens the stored sign-in, with which calls are signed from then on. */
export async function wireSession(core: CoreServices): Promise<Session> {
  const session = await openSession(
    createAccountApi(core.api),
    createSessionStorage(core.records, secureToken(TOKEN_KEY)),
    createRetiredTokens(secureToken('retired-tokens')),
  );
  core.api.signWith(session);
  return session;
}
