import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import { createLocalBilling } from './local-billing';
import sample from './stored-samples/test-receipts-v1.json';

const billing = ({
  items = new Map(),
  accepted = true,
  command = 'approved',
} = {}) =>
  createLocalBilling({
    records: memoryRecords(items).records,
    isAccepted: async () => accepted,
    askCommand: async () => command,
    newId: randomUUID,
  });

test('offers a test purchase only where the server takes it', async () => {
  expect((await billing().getOffer()).title).toBe('Test purchase');
  expect(await billing({ accepted: false }).getOffer()).toBeUndefined();
});

test('fails on command, and leaves no receipt', async () => {
  const declining = billing({ command: 'declined' });
  expect(await declining.purchase()).toBe('declined');
  expect(await declining.restore()).toEqual([]);
});

test('after a restart it restores a purchase, then the stored sample', async () => {
  const items = new Map([['test-receipts', JSON.stringify(sample)]]);
  const bought = await billing({ items }).purchase();
  expect(await billing({ items }).restore()).toEqual([
    bought,
    { store: 'local', receipt: sample.data[0] },
  ]);
});
