import { z } from 'zod';
import { DAY_MS } from '../limits';
import { refuseReceipt, type ReadReceipt } from './store';

/** The local billing's test purchase: any UUID buys 30 days. */
export const readLocalReceipt: ReadReceipt = async (receipt) => {
  if (!z.guid().safeParse(receipt).success) {
    throw refuseReceipt('A local receipt is a UUID.');
  }
  return {
    id: receipt.toLowerCase(),
    paidUntil: new Date(Date.now() + 30 * DAY_MS),
    // Never newer than the stored statement, so restoring extends nothing.
    statedAt: new Date(0),
  };
};
