import { receiptSchema } from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import type { Records } from '@/core/storage/records';
import { strings } from '@/core/strings';
import type { UnconfirmedPurchases } from '../domain/ports';

const PREFIX = 'unconfirmed-purchase/';
const format = {
  version: 1,
  schema: receiptSchema,
  what: strings.premium.stored,
};

export async function openUnconfirmedPurchases(
  records: Records,
): Promise<UnconfirmedPurchases> {
  const store: UnconfirmedPurchases['store'] = createStore(() => ({}));
  async function load(key: string) {
    const receipt = await records.read(key, format);
    store.setState({ [key.slice(PREFIX.length)]: receipt });
  }
  records.watch(PREFIX, load);
  await Promise.all((await records.keys(PREFIX)).map(load));

  return {
    store,
    async set(userId, receipt) {
      store.setState({ [userId]: receipt });
      const key = PREFIX + userId;
      await (receipt
        ? records.write(key, format, receipt)
        : records.remove(key));
    },
  };
}
