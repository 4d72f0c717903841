import { accountSchema, type Receipt } from '@route-distance/contract';
import type { ApiClient } from '@/core/http/api-client';

export const verifyReceipt = (api: ApiClient, receipt: Receipt) =>
  api.call({
    method: 'POST',
    path: '/premium/verify',
    body: receipt,
    reply: accountSchema,
  });
