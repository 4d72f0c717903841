import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../limits';
import { DATABASES } from '../testing/scratch';
import { passTime, startTestServer } from '../testing/test-server';
import { timeIn } from '../time';
import { MONTH_MS, newCustomer } from './testing/customer';
import {
  mockGooglePlay,
  playError,
  subscription,
} from './testing/mock-google-play';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const endOf = (sale) => sale.lineItems[0].expiryTime;

describe.each(DATABASES)('Google Play on %s', (database) => {
  async function start(sales, options = {}) {
    const play = await mockGooglePlay(sales);
    const swap = { stores: { google: play.store(options) } };
    const server = await startTestServer({ database, swap });
    const customer = () => newCustomer(server, 'google');
    const restart = () => startTestServer({ env: server.storage, swap });
    return {
      play,
      lines: server.lines,
      customer,
      restart,
      ...(await customer()),
    };
  }

  test('follows a purchase through renewal, grace, hold, restore and refund', async () => {
    const sales = { token: subscription() };
    const { show, premiumUntil, call, customer } = await start(sales);
    await show('token');
    passTime(MONTH_MS);
    sales.token = subscription();
    expect(await premiumUntil()).toBe(endOf(sales.token));

    passTime(MONTH_MS + DAY_MS);
    const expiryTime = timeIn(6 * DAY_MS);
    sales.token = subscription('IN_GRACE_PERIOD', { expiryTime });
    expect(await premiumUntil()).toBe(expiryTime);
    passTime(6 * DAY_MS);
    sales.token = subscription('ON_HOLD', { expiryTime });
    expect(await premiumUntil()).toBeUndefined();
    passTime(MINUTE_MS);
    sales.token = subscription();
    expect(await premiumUntil()).toBe(endOf(sales.token));

    await call('DELETE', '/me');
    const next = await customer();
    expect((await next.show('token')).body.premium).toBe(true);
    sales.token = subscription('EXPIRED', { expiryTime: timeIn(0) });
    passTime(HOUR_MS);
    const spot = { lat: 0, lng: 0 };
    const road = await next.call('POST', '/route/road', {
      from: spot,
      to: spot,
    });
    expect(road.code).toBe('premium-required');
    expect((await next.show('token')).code).toBe('receipt-refused');
  });

  test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'accepts and acknowledges a subscription that is %s',
    async (state) => {
      const paid = subscription(state);
      const { show, play } = await start({ 'a.b': paid });
      expect((await show('a.b')).body.premiumUntil).toBe(endOf(paid));
      expect(play.acknowledged).toEqual(['a.b']);
    },
  );

  test('refuses unpaid, expired and unknown purchases', async () => {
    const sales = {
      dropped: subscription('PENDING_PURCHASE_CANCELED'),
      held: subscription('ON_HOLD'),
      over: subscription('CANCELED', { expiryTime: timeIn(-1) }),
      gone: playError(410, 'subscriptionPurchaseNoLongerAvailable'),
      lost: playError(404, 'purchaseTokenNotFound'),
    };
    const { show, isPremium } = await start(sales);
    for (const token of [...Object.keys(sales), 'unknown', '..', 'a/b']) {
      expect((await show(token)).code).toBe('receipt-refused');
    }
    expect(await isPremium()).toBe(false);
  });

  test.each([
    ['ANDROID_PACKAGE', { packageName: 'com.example.typo' }],
    ['ANDROID_PACKAGE', { packageName: 'com.example.sibling' }],
    ['PREMIUM_PRODUCT_ID', { productId: 'typo' }],
  ])('a wrong %s is logged, and is not final', async (name, options) => {
    const { show, lines, isPremium } = await start(
      { token: subscription() },
      options,
    );
    expect((await show('token')).code).toBe('not-set-up');
    expect(lines.join()).toContain(name);
    expect(await isPremium()).toBe(false);
  });

  test('asks once an hour, and not at all once a subscription is over', async () => {
    const sales = { token: subscription() };
    const { show, isPremium, play } = await start(sales);
    await show('token');
    async function readsAfter(ms) {
      passTime(ms);
      const before = play.reads;
      await Promise.all([isPremium(), isPremium(), isPremium()]);
      return play.reads - before;
    }
    expect(await readsAfter(HOUR_MS)).toBe(1);
    expect(await readsAfter(HOUR_MS - MINUTE_MS)).toBe(0);
    sales.token = subscription('EXPIRED');
    expect(await readsAfter(MINUTE_MS)).toBe(1);
    expect(await readsAfter(MONTH_MS)).toBe(0);
  });

  test('an outage at renewal holds premium for a day, and logs no token', async () => {
    const sales = { secret: subscription() };
    const { show, isPremium, lines } = await start(sales);
    await show('secret');
    sales.secret = playError(500, 'backendError');
    passTime(MONTH_MS);
    expect((await show('secret')).code).toBe('unavailable');
    expect(await isPremium()).toBe(true);
    passTime(DAY_MS);
    expect(await isPremium()).toBe(false);
    sales.secret = subscription();
    passTime(MINUTE_MS);
    expect(await isPremium()).toBe(true);
    expect(lines.join()).not.toContain('secret');
  });

  test('when Google is silent, one call waits for it and the next does not', async () => {
    const sales = { token: subscription() };
    const { show, isPremium, play } = await start(sales);
    await show('token');
    sales.token = new Promise(() => {});
    passTime(HOUR_MS);
    expect([await isPremium(), await isPremium()]).toEqual([true, true]);
    expect(play.reads).toBe(2);
  });

  test('a purchase counts before it is acknowledged, which is tried again', async () => {
    const { show, play, restart } = await start({ token: subscription() });
    play.failsToAcknowledge = true;
    expect((await show('token')).body.premium).toBe(true);
    play.failsToAcknowledge = false;
    passTime(MINUTE_MS);
    await restart();
    await expect
      .poll(() => play.acknowledged, { timeout: 20_000 })
      .toEqual(['token']);
  });

  test('a pending purchase is acknowledged and granted once paid, with the app closed', async () => {
    const sales = { token: subscription('PENDING') };
    const { show, isPremium, play, restart, customer } = await start(sales);
    expect((await show('token')).code).toBe('receipt-pending');
    expect((await (await customer()).show('token')).code).toBe('receipt-taken');
    expect([await isPremium(), play.acknowledged]).toEqual([false, []]);
    passTime(DAY_MS);
    sales.token = subscription();
    await restart();
    await expect
      .poll(() => play.acknowledged, { timeout: 20_000 })
      .toEqual(['token']);
    expect(await isPremium()).toBe(true);
  });

  test('a replaced token never grants again, on any account', async () => {
    const replacing = (state) => ({
      ...subscription(state),
      linkedPurchaseToken: 'old',
    });
    const sales = { old: subscription(), new: replacing('PENDING') };
    const { show, isPremium, call, customer } = await start(sales);
    const second = await customer();
    await show('old');
    await second.show('new');
    expect(await isPremium()).toBe(true);

    passTime(1000);
    sales.new = replacing('ACTIVE');
    expect((await second.show('new')).body.premium).toBe(true);
    passTime(HOUR_MS);
    expect((await show('old')).code).toBe('receipt-refused');
    expect(await isPremium()).toBe(false);
    await call('DELETE', '/me');
    await second.call('DELETE', '/me');
    expect((await (await customer()).show('old')).code).toBe('receipt-refused');
  });

  test('a purchase goes to the account that paid, whoever shows it', async () => {
    const sales = {};
    const { userId, isPremium, customer } = await start(sales);
    sales.token = {
      ...subscription(),
      externalAccountIdentifiers: { obfuscatedExternalAccountId: userId },
    };
    expect((await (await customer()).show('token')).code).toBe('receipt-taken');
    expect(await isPremium()).toBe(true);
  });
});
