import { expect, test, vi } from 'vitest';
import { FailureError } from '@/core/errors/failure';
import { createPurchases } from './purchases';

const receipt = (id) => ({ store: 'local', receipt: id });
const failure = (kind, code) => new FailureError({ kind, code });

function shop({
  signsIn = true,
  premium = false,
  offline = false,
  owned = [],
} = {}) {
  const purchase = vi.fn(async () => receipt('new'));
  const verify = vi.fn(async () => ({ premium: true }));
  const signIn = vi.fn(async () => signsIn);
  const purchases = createPurchases({
    billing: { purchase, restore: async () => owned.map(receipt) },
    verify,
    signIn,
    isPremium: () => premium,
    isOffline: () => offline,
  });
  return { ...purchases, purchase, verify, signIn };
}

test('a purchase counts once the server confirms its receipt', async () => {
  const { buy, verify } = shop();
  expect(await buy()).toBe('member');
  expect(verify).toHaveBeenCalledExactlyOnceWith(receipt('new'));
  verify.mockResolvedValue({ premium: false });
  expect(await buy()).toBe('nothing');
});

test.each(['declined', 'cancelled'])(
  'a %s purchase sends nothing',
  async (end) => {
    const { buy, purchase, verify } = shop();
    purchase.mockResolvedValue(end);
    expect(await buy()).toBe(end);
    expect(verify).not.toHaveBeenCalled();
  },
);

test.each([
  ['offline', { offline: true }],
  ['cancelled', { signsIn: false }],
  ['member', { premium: true }],
])('nobody pays when it can only end as %s', async (end, state) => {
  const { buy, purchase } = shop(state);
  expect(await buy().catch((error) => error.failure.kind)).toBe(end);
  expect(purchase).not.toHaveBeenCalled();
});

test.each([
  failure('timeout'),
  failure('offline'),
  failure('refused', 'unavailable'),
])(
  'an unconfirmed purchase is sent again, not paid again (%s)',
  async (error) => {
    const { buy, purchase, verify, store } = shop();
    verify.mockRejectedValueOnce(error);
    await expect(buy()).rejects.toBe(error);
    expect(store.getState().unconfirmed).toEqual(receipt('new'));
    expect(await buy()).toBe('member');
    expect(purchase).toHaveBeenCalledTimes(1);
    expect(store.getState().unconfirmed).toBeUndefined();
  },
);

test('a receipt that is refused for good does not block a new purchase', async () => {
  const { buy, purchase, verify } = shop();
  verify.mockRejectedValueOnce(failure('refused', 'receipt-refused'));
  await expect(buy()).rejects.toThrow('refused');
  await buy();
  expect(purchase).toHaveBeenCalledTimes(2);
});

test('after a 401 and a new sign-in, the purchase goes on by itself', async () => {
  const { buy, purchase, verify } = shop();
  verify.mockRejectedValueOnce(failure('unauthorized'));
  expect(await buy()).toBe('member');
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('cancelling that sign-in keeps the purchase', async () => {
  const { buy, verify, signIn, store } = shop();
  verify.mockRejectedValueOnce(failure('unauthorized'));
  signIn.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  expect(await buy()).toBe('cancelled');
  expect(store.getState().unconfirmed).toEqual(receipt('new'));
});

test('restoring passes over spent receipts to one that holds', async () => {
  const { restore, verify } = shop({
    owned: ['taken', 'expired', 'good', 'old'],
  });
  verify
    .mockRejectedValueOnce(failure('refused', 'receipt-taken'))
    .mockRejectedValueOnce(failure('refused', 'receipt-refused'));
  expect(await restore()).toBe('member');
  expect(verify).toHaveBeenLastCalledWith(receipt('good'));
});

test('restoring without receipts finds nothing', async () => {
  expect(await shop().restore()).toBe('nothing');
});

test.each([failure('refused', 'receipt-taken'), failure('timeout')])(
  'a restore that fails gives its cause, not "nothing" (%s)',
  async (error) => {
    const { restore, verify } = shop({ owned: ['one'] });
    verify.mockRejectedValue(error);
    await expect(restore()).rejects.toBe(error);
  },
);
