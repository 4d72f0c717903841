import { onlineManager } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { FailureError } from '../errors/failure';
import { createQueryClient } from '../http/query-client';
import { memoryRecords } from '../storage/testing/memory-store';
import { openServerConfig } from './server-config';
import sample from './stored-samples/server-config-v1.json';

test('a config stored in format 1 serves offline, and is renewed on reconnecting', async () => {
  const { records, items } = memoryRecords(
    new Map([['server-config', JSON.stringify(sample)]]),
  );
  onlineManager.setOnline(false);
  async function call() {
    if (!onlineManager.isOnline()) throw new FailureError({ kind: 'offline' });
    return { ...sample.data, localMode: true };
  }
  const queryClient = createQueryClient();
  queryClient.mount();
  const store = await openServerConfig({
    records,
    queryClient,
    api: { call },
  });
  await expect.poll(() => queryClient.isFetching()).toBe(0);
  expect(store.getState().config).toEqual(sample.data);

  onlineManager.setOnline(true);
  await expect
    .poll(() => items.get('server-config'))
    .toContain('"localMode":true');
});
