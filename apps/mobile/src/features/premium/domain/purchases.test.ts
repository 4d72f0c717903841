import fc from 'fast-check';
import { expect, test } from 'vitest';
import { failure, openShop, receipt } from '../testing/test-shop';

const FAULTS = [
  failure('timeout'),
  failure('offline'),
  failure('refused', 'unavailable'),
  failure('refused', 'not-set-up'),
];

test('two quick taps make one purchase, which the server confirms', async () => {
  const shop = await openShop();
  expect(await Promise.all([shop.buy(), shop.buy()])).toEqual([
    'member',
    'member',
  ]);
  expect([shop.payers, shop.owners]).toEqual([['ann'], { 0: 'ann' }]);
});

test.each(['declined', 'cancelled', 'pending'])(
  'a checkout that ends as %s sends nothing',
  async (end) => {
    const shop = await openShop({ checkout: async () => end });
    expect([await shop.buy(), shop.owners]).toEqual([end, {}]);
  },
);

test.each([
  ['offline', { offline: true }],
  ['timeout', { reachServer: () => Promise.reject(failure('timeout')) }],
  ['cancelled', { userId: undefined }],
])('nobody pays when it can only end as %s', async (end, state) => {
  const shop = await openShop(state);
  expect(await shop.buy().catch((error) => error.failure.kind)).toBe(end);
  expect(shop.payers).toEqual([]);
});

test.each(['buy', 'restore'])(
  'on a second device, %s finds the premium that the server knows',
  async (action) => {
    const shop = await openShop({ owners: { elsewhere: 'ann' } });
    expect([await shop[action](), shop.payers]).toEqual(['member', []]);
  },
);

test.each(FAULTS)(
  'after a restart, an unconfirmed purchase is sent again, not paid again (%s)',
  async (fault) => {
    const shop = await openShop({ faults: [fault], storeRemembers: false });
    await expect(shop.buy()).rejects.toBe(fault);
    await shop.restart();
    expect([await shop.buy(), shop.payers]).toEqual(['member', ['ann']]);
    await shop.restart();
    expect(shop.unconfirmed.getState()).toEqual({});
  },
);

test('a purchase that the device could not store is found in the store', async () => {
  const shop = await openShop({ faults: [failure('timeout')] });
  shop.disk.full = true;
  await expect(shop.buy()).rejects.toThrow('timeout');
  await shop.restart();
  expect([await shop.buy(), shop.payers]).toEqual(['member', ['ann']]);
});

test('a pending payment is kept, and confirmed later with no tap', async () => {
  const shop = await openShop({
    faults: [failure('refused', 'receipt-pending')],
  });
  expect(await shop.buy()).toBe('pending');
  await shop.restart();
  await shop.catchUp();
  expect(shop.owners).toEqual({ 0: 'ann' });
});

test('a receipt that is refused for good does not block a new purchase', async () => {
  const shop = await openShop({ owners: { 0: 'expired' } });
  expect([await shop.buy(), await shop.buy()]).toEqual(['refused', 'member']);
});

test.each([
  ['the buyer', ['ann'], 'member', { 0: 'ann' }],
  ['another account', ['bob'], 'cancelled', {}],
  ['nobody', [], 'cancelled', {}],
])('after a 401, %s signs in', async (_, signIns, end, owners) => {
  const shop = await openShop({ faults: [failure('unauthorized')], signIns });
  expect([await shop.buy(), shop.owners]).toEqual([end, owners]);
  shop.userId = 'ann';
  await shop.catchUp();
  expect([shop.payers, shop.owners]).toEqual([['ann'], { 0: 'ann' }]);
});

test('a session that ends behind the payment sheet leads to Sign-in', async () => {
  const shop = await openShop({ signIns: ['ann'] });
  shop.checkout = async () => (shop.userId = undefined);
  expect([await shop.buy(), shop.payers]).toEqual(['member', ['ann']]);
});

test("the next account cannot restore or be handed the last one's purchase", async () => {
  const shop = await openShop({ faults: [failure('timeout')] });
  await expect(shop.buy()).rejects.toThrow('timeout');
  shop.userId = 'bob';
  shop.checkout = async () => receipt('0');
  expect([await shop.restore(), await shop.buy()]).toEqual(['taken', 'taken']);
  shop.userId = 'ann';
  expect(await shop.restore()).toBe('member');
});

test.each([
  ['member', { 1: 'expired', 2: 'bob' }],
  ['taken', { 0: 'expired', 1: 'expired', 2: 'bob' }],
  ['nothing', { 0: 'expired', 1: 'expired', 2: 'expired' }],
])(
  'restoring passes over spent receipts, to end as %s',
  async (end, owners) => {
    const shop = await openShop({ payers: ['ann', 'ann', 'bob'], owners });
    expect(await shop.restore()).toBe(end);
  },
);

test('a restore that fails gives its cause, not "nothing"', async () => {
  const shop = await openShop({
    payers: ['ann'],
    faults: [failure('timeout')],
  });
  await expect(shop.restore()).rejects.toThrow('timeout');
});

test('through faults, restarts and account switches, each pays once and gets it', async () => {
  const step = fc.constantFrom(
    ...['buy', 'buy', 'restore', 'catchUp', 'restart', 'ann', 'bob'],
    ...FAULTS.slice(0, 2),
    failure('unauthorized'),
    failure('refused', 'receipt-pending'),
  );
  const steps = fc.array(step, { minLength: 10, maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(steps, fc.boolean(), async (steps, storeRemembers) => {
      const shop = await openShop({ storeRemembers, signIns: ['bob', 'ann'] });
      for (const step of steps) {
        if (step instanceof Error) shop.faults.push(step);
        else if (step in shop) await shop[step]().catch(() => {});
        else shop.userId = step;
      }
      shop.faults = [];
      for (shop.userId of ['bob', 'ann']) await shop.catchUp();
      expect(shop.payers).toEqual([...new Set(shop.payers)]);
      expect(shop.owners).toEqual({ ...shop.payers });
    }),
    { numRuns: 300 },
  );
});
