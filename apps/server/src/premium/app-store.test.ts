import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DAY_MS } from '../limits';
import { scratchDir } from '../testing/scratch';
import { passTime, startTestServer } from '../testing/test-server';
import { createRoot } from './testing/certificate-chain';

const root = await createRoot();
const sale = (changes = {}) => ({
  originalTransactionId: '1000',
  bundleId: 'com.example.app',
  productId: 'premium',
  environment: 'Production',
  signedDate: Date.now(),
  expiresDate: Date.now() + DAY_MS,
  ...changes,
});

async function start() {
  const APPLE_ROOT_CERT = join(scratchDir(), 'root.pem');
  writeFileSync(APPLE_ROOT_CERT, root.pem);
  const env = {
    APPLE_ROOT_CERT,
    APPLE_BUNDLE_ID: 'com.example.app',
    PREMIUM_PRODUCT_ID: 'premium',
  };
  const { call } = await (await startTestServer({ env })).signIn();
  return {
    show: (receipt) =>
      call('POST', '/premium/verify', { store: 'apple', receipt }),
    isPremium: async () => (await call('GET', '/me')).body.premium,
  };
}

test('premium lasts to the end of the newest period', async () => {
  const { show, isPremium } = await start();
  const first = sale();
  expect((await show(await root.sign(first))).body.premiumUntil).toBe(
    new Date(first.expiresDate).toISOString(),
  );
  passTime(DAY_MS);
  expect(await isPremium()).toBe(false);
  await show(await root.sign(sale()));
  await show(await root.sign({ ...first, signedDate: Date.now() + 1 }));
  expect(await isPremium()).toBe(true);
});

test('a refund ends premium, and the older receipt does not restore it', async () => {
  const { show, isPremium } = await start();
  const paid = await root.sign(sale());
  await show(paid);
  passTime(1000);
  await show(await root.sign(sale({ revocationDate: Date.now() })));
  expect((await show(paid)).code).toBe('receipt-refused');
  expect(await isPremium()).toBe(false);
});

test.each(
  Object.entries({
    'another app': () => root.sign(sale({ bundleId: 'com.example.other' })),
    'another product': () => root.sign(sale({ productId: 'coins' })),
    'the sandbox': () => root.sign(sale({ environment: 'Sandbox' })),
    'a past period': () => root.sign(sale({ expiresDate: Date.now() })),
    'another root': async () => (await createRoot()).sign(sale()),
    'an unmarked signer': () => root.sign(sale(), { signer: { oid: '' } }),
    'an unmarked intermediate': () =>
      root.sign(sale(), { intermediate: { oid: '' } }),
    'an intermediate that is no authority': () =>
      root.sign(sale(), { intermediate: { isCa: false } }),
    'an expired signer': () =>
      root.sign(sale(), { signer: { notAfter: new Date('2021-01-01') } }),
    'an edited payload': async () => {
      const parts = (await root.sign(sale())).split('.');
      const edited = JSON.stringify(sale({ expiresDate: 4e12 }));
      return parts.with(1, Buffer.from(edited).toString('base64url')).join('.');
    },
    'plain text': async () => 'paid',
  }),
)('refuses a receipt from %s', async (_, make) => {
  const { show, isPremium } = await start();
  expect((await show(await make())).code).toBe('receipt-refused');
  expect(await isPremium()).toBe(false);
});
