import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../limits';
import { DATABASES } from '../testing/scratch';
import { passTime, startTestServer } from '../testing/test-server';
import { createRoot } from './testing/certificate-chain';
import { MONTH_MS, newCustomer } from './testing/customer';
import {
  appStoreSettings,
  notification,
  refunded,
  sign,
  transaction,
} from './testing/mock-app-store';

const iso = (ms) => new Date(ms).toISOString();

describe.each(DATABASES)('App Store notifications on %s', (database) => {
  async function start() {
    const server = await startTestServer({ database, env: appStoreSettings() });
    const post = (body) => server.call('POST', '/premium/app-store', body);
    async function notify(...event) {
      passTime(1000);
      expect((await post(await notification(...event))).status).toBe(200);
    }
    const customer = () => newCustomer(server, 'apple');
    return { post, notify, customer, ...(await customer()) };
  }

  test('follow a purchase through renewal, grace, refund and restore', async () => {
    const { notify, show, premiumUntil, call, customer } = await start();
    const first = transaction();
    await notify('SUBSCRIBED INITIAL_BUY', first);
    await show(await sign(first));
    expect(await premiumUntil()).toBe(iso(first.expiresDate));

    passTime(MONTH_MS);
    const second = transaction();
    await notify('DID_RENEW', second);
    expect(await premiumUntil()).toBe(iso(second.expiresDate));

    passTime(MONTH_MS);
    const gracePeriodExpiresDate = second.expiresDate + 16 * DAY_MS;
    await notify('DID_FAIL_TO_RENEW GRACE_PERIOD', second, {
      isInBillingRetryPeriod: true,
      gracePeriodExpiresDate,
    });
    passTime(DAY_MS);
    const restored = await show(await sign(second));
    expect(restored.body.premiumUntil).toBe(iso(gracePeriodExpiresDate));

    const third = transaction();
    const receipt = await sign(third);
    await notify('DID_RENEW BILLING_RECOVERY', third);
    expect(await premiumUntil()).toBe(iso(third.expiresDate));
    await notify('REFUND', refunded(third));
    expect(await premiumUntil()).toBeUndefined();

    await call('DELETE', '/me');
    const next = await customer();
    expect((await next.show(receipt)).code).toBe('receipt-refused');
    await notify('REFUND_REVERSED', third);
    expect((await next.show(receipt)).body.premium).toBe(true);
  });

  test('grace that runs out ends premium', async () => {
    const { notify, show, isPremium } = await start();
    const sale = transaction();
    await show(await sign(sale));
    passTime(MONTH_MS);
    await notify('DID_FAIL_TO_RENEW GRACE_PERIOD', sale, {
      gracePeriodExpiresDate: sale.expiresDate + 3 * DAY_MS,
    });
    expect(await isPremium()).toBe(true);
    passTime(3 * DAY_MS);
    expect(await isPremium()).toBe(false);
  });

  test('a refund that comes before its receipt still counts', async () => {
    const { notify, show } = await start();
    const sale = transaction();
    const receipt = await sign(sale);
    await notify('REFUND', refunded(sale));
    expect((await show(receipt)).code).toBe('receipt-refused');
  });

  test('an upgrade to another product ends the period that it replaces', async () => {
    const { notify, show, isPremium } = await start();
    const receipt = await sign(transaction());
    await show(receipt);
    passTime(DAY_MS);
    const other = transaction({ productId: 'other' });
    await notify('DID_CHANGE_RENEWAL_PREF UPGRADE', other);
    await show(receipt);
    expect(await isPremium()).toBe(false);
  });

  test('premium goes to the account that paid, with no word from its app', async () => {
    const { notify, show, userId, customer } = await start();
    const old = transaction({ appAccountToken: userId });
    await show(await sign(old));
    passTime(2 * MONTH_MS);
    const buyer = await customer();
    const sale = transaction({ appAccountToken: buyer.userId.toUpperCase() });
    await notify('SUBSCRIBED RESUBSCRIBE', sale);
    passTime(1000);
    expect((await show(await sign(sale))).code).toBe('receipt-taken');
    expect((await show(await sign(old))).code).toBe('receipt-taken');
    expect(await buyer.isPremium()).toBe(true);
  });

  test('the order and repetition of news change nothing', async () => {
    const { post, customer } = await start();
    const arrivals = fc.shuffledSubarray([0, 0, 1, 1, 2, 2, 3, 3, 4, 4], {
      minLength: 1,
    });
    const property = fc.asyncProperty(arrivals, async (order) => {
      const { userId, premiumUntil } = await customer();
      const own = { originalTransactionId: userId, appAccountToken: userId };
      const first = transaction(own);
      passTime(1000);
      const second = transaction(own);
      const history = [
        ['SUBSCRIBED INITIAL_BUY', first, iso(first.expiresDate)],
        ['REFUND', refunded(first), undefined],
        ['SUBSCRIBED RESUBSCRIBE', second, iso(second.expiresDate)],
        ['REFUND', refunded(second), undefined],
        ['REFUND_REVERSED', second, iso(second.expiresDate)],
      ];
      const bodies = [];
      // The first period's refund is signed last of all.
      for (const step of [0, 2, 3, 4, 1]) {
        passTime(1000);
        bodies[step] = await notification(...history[step].slice(0, 2));
      }
      for (const step of order) await post(bodies[step]);
      expect(await premiumUntil()).toBe(history[Math.max(...order)][2]);
    });
    await fc.assert(property, { numRuns: 12 });
  });

  test('test and sandbox news is taken and grants nothing; forged news is refused', async () => {
    const { post, notify, userId, isPremium } = await start();
    const sale = transaction({ appAccountToken: userId });
    await notify('TEST');
    await notify('SUBSCRIBED', { ...sale, environment: 'Sandbox' });

    const stranger = await createRoot();
    const forge = (payload) =>
      stranger.sign({ ...payload, signedDate: Date.now() });
    for (const [outer, inner] of [
      [forge, sign],
      [sign, forge],
    ]) {
      const data = { signedTransactionInfo: await inner(sale) };
      const reply = await post({ signedPayload: await outer({ data }) });
      expect(reply.code).toBe('receipt-refused');
    }
    expect(await isPremium()).toBe(false);
  });
});
