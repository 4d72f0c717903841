import { expect, test } from 'vitest';
import { passTime, startTestServer } from '../testing/test-server';
import { createRoot } from './testing/certificate-chain';
import { MONTH_MS, newCustomer } from './testing/customer';
import {
  appStoreSettings,
  refunded,
  sign,
  transaction,
} from './testing/mock-app-store';

async function start() {
  const server = await startTestServer({ env: appStoreSettings() });
  return { server, ...(await newCustomer(server, 'apple')) };
}

test('premium lasts to the end of the newest period', async () => {
  const { show, isPremium } = await start();
  const first = transaction();
  expect((await show(` ${await sign(first)}\n`)).body.premiumUntil).toBe(
    new Date(first.expiresDate).toISOString(),
  );
  passTime(MONTH_MS);
  expect(await isPremium()).toBe(false);
  await show(await sign(transaction()));
  passTime(1000);
  await show(await sign(first));
  expect(await isPremium()).toBe(true);
});

test.each([
  ['refunded', refunded],
  ['upgraded', (sale) => ({ ...sale, isUpgraded: true })],
])('a transaction that was %s never grants again', async (_, end) => {
  const { server, call, show, isPremium } = await start();
  const sale = transaction();
  const paid = await sign(sale);
  await show(paid);
  passTime(1000);
  await show(await sign(end(sale)));
  expect((await show(paid)).code).toBe('receipt-refused');
  expect(await isPremium()).toBe(false);

  await call('DELETE', '/me');
  const next = await newCustomer(server, 'apple');
  expect((await next.show(paid)).code).toBe('receipt-refused');
});

test.each([
  ['APPLE_BUNDLE_ID', { bundleId: 'com.example.other' }],
  ['PREMIUM_PRODUCT_ID', { productId: 'coins' }],
])('a mismatch with %s is logged, and is not final', async (name, changes) => {
  const { server, show, isPremium } = await start();
  expect((await show(await sign(transaction(changes)))).code).toBe(
    'not-set-up',
  );
  expect(server.lines.join()).toContain(name);
  expect(await isPremium()).toBe(false);
});

test.each(
  Object.entries({
    'the sandbox': () => sign(transaction({ environment: 'Sandbox' })),
    'a past period': () => sign(transaction({ expiresDate: Date.now() })),
    'another root': async () =>
      (await createRoot()).sign(transaction({ signedDate: Date.now() })),
    'an unmarked signer': () => sign(transaction(), { signer: { oid: '' } }),
    'an unmarked intermediate': () =>
      sign(transaction(), { intermediate: { oid: '' } }),
    'an intermediate that is no authority': () =>
      sign(transaction(), { intermediate: { isCa: false } }),
    'an expired signer': () =>
      sign(transaction(), { signer: { notAfter: new Date('2021-01-01') } }),
    'an edited payload': async () => {
      const parts = (await sign(transaction())).split('.');
      const edited = await sign(transaction({ expiresDate: 4e12 }));
      return parts.with(1, edited.split('.')[1]).join('.');
    },
    'plain text': async () => 'paid',
  }),
)('refuses a receipt from %s', async (_, make) => {
  const { show, isPremium } = await start();
  expect((await show(await make())).code).toBe('receipt-refused');
  expect(await isPremium()).toBe(false);
});
