import { expect, test } from 'vitest';
import { memoryRecords } from '@/core/storage/testing/memory-store';
import sample from './stored-samples/unconfirmed-purchase-v1.json';
import { openUnconfirmedPurchases } from './unconfirmed-purchases';

const open = (items) => openUnconfirmedPurchases(memoryRecords(items).records);

test('opens the stored sample', async () => {
  const items = new Map([['unconfirmed-purchase/ann', JSON.stringify(sample)]]);
  expect((await open(items)).store.getState()).toEqual({ ann: sample.data });
});

test("follows another window's purchase and its confirmation", async () => {
  const items = new Map();
  const [first, second] = [await open(items), await open(items)];
  for (const receipt of [sample.data, undefined]) {
    await first.set('ann', receipt);
    await expect.poll(() => second.store.getState().ann).toEqual(receipt);
  }
  expect(items.size).toBe(0);
});
