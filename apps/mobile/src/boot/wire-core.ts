import AsyncStorage from '@react-native-async-storage/async-storage';
import { openServerConfig } from '@/core/config/server-config';
import { watchConnection } from '@/core/device/connection';
import { reportError } from '@/core/device/crash-reports';
import { watchOtherWindows } from '@/core/device/other-windows';
import { createApiClient } from '@/core/http/api-client';
import { createQueryClient } from '@/core/http/query-client';
import { serverUrl } from '@/core/http/server-url';
import { notifyFailure } from '@/core/notices/notices';
import { createRecords } from '@/core/storage/records';
import type { CoreServices } from '@/core/wiring/core-services';

export async function wireCore(): Promise<CoreServices> {
  const connection = watchConnection();
  const services = {
    connection,
    records: createRecords(AsyncStorage, notifyFailure, watchOtherWindows),
    api: createApiClient({
      serverUrl,
      isOffline: () => connection.getState().offline,
    }),
    queryClient: createQueryClient(reportError),
  };
  return { ...services, serverConfig: await openServerConfig(services) };
}
