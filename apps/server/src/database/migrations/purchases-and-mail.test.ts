import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../limits';
import { newCustomer } from '../../premium/testing/customer';
import {
  appStoreSettings,
  notification,
  refunded,
  sign,
  transaction,
} from '../../premium/testing/mock-app-store';
import {
  mockGooglePlay,
  subscription,
} from '../../premium/testing/mock-google-play';
import { digest } from '../../secrets';
import { openMailbox } from '../../testing/mailbox';
import { deployment } from '../../testing/samples';
import { DATABASES, scratchStorage } from '../../testing/scratch';
import { passTime, startTestServer } from '../../testing/test-server';
import { now, timeIn } from '../../time';
import { MIGRATIONS } from '.';

const kim = { id: 'kim', email: 'kim@example.com', changed_at: now() };
const purchase = (store, id, paid_until) => ({
  store,
  id_hash: digest(id),
  account_id: kim.id,
  paid_until,
  stated_at: now(),
});

describe.each(DATABASES)('the rows of release 0.1 on %s', (database) => {
  async function upgrade(tables, { env = {}, swap = {} } = {}) {
    const storage = await scratchStorage(database);
    const { DATABASE_URL: connectionString, DATA_DIR } = storage;
    const db = new Kysely({
      dialect: connectionString
        ? new PostgresDialect({ pool: new pg.Pool({ connectionString }) })
        : new SqliteDialect({
            database: new Sqlite(join(DATA_DIR, 'route-distance.sqlite')),
          }),
    });
    const provider = { getMigrations: async () => MIGRATIONS };
    await new Migrator({ db, provider }).migrateTo('001-tables');
    for (const [table, rows] of Object.entries({ accounts: kim, ...tables })) {
      await db.insertInto(table).values(rows).execute();
    }
    await db.destroy();
    passTime(1000);
    return startTestServer({ env: { ...storage, ...env }, swap });
  }

  test('an App Store purchase holds until its own period is refunded', async () => {
    const sale = transaction();
    const until = new Date(sale.expiresDate).toISOString();
    const server = await upgrade(
      { purchases: purchase('apple', 'Production 1000', until) },
      { env: appStoreSettings() },
    );
    const { premiumUntil } = await newCustomer(server, 'apple', kim.email);
    const refund = async (period) =>
      server.call(
        'POST',
        '/premium/app-store',
        await notification('REFUND', refunded(period)),
      );
    await refund(
      transaction({ purchaseDate: 1, expiresDate: sale.purchaseDate }),
    );
    expect(await premiumUntil()).toBe(until);
    await refund(sale);
    expect(await premiumUntil()).toBeUndefined();
  });

  test('a refunded one stays refunded, and can be bought anew', async () => {
    const receipt = await sign(transaction());
    passTime(1000);
    const server = await upgrade(
      {
        purchases: purchase(
          'apple',
          'Production 1000',
          new Date(0).toISOString(),
        ),
      },
      { env: appStoreSettings() },
    );
    const { show } = await newCustomer(server, 'apple', kim.email);
    expect((await show(receipt)).code).toBe('receipt-refused');
    expect((await show(await sign(transaction()))).body.premium).toBe(true);
  });

  test('a Google Play purchase holds, and renews once it has been restored', async () => {
    const sales = { token: subscription() };
    const google = (await mockGooglePlay(sales)).store();
    const until = timeIn(DAY_MS);
    const server = await upgrade(
      { purchases: purchase('google', 'token', until) },
      { swap: { stores: { google } } },
    );
    const customer = await newCustomer(server, 'google', kim.email);
    expect(await customer.premiumUntil()).toBe(until);
    await customer.show('token');
    passTime(40 * DAY_MS);
    sales.token = subscription();
    expect(await customer.isPremium()).toBe(true);
  });

  test('an account at an xn-- domain is still the same account', async () => {
    const { signIn } = await upgrade({
      accounts: { ...kim, email: 'kim@xn--bcher-kva.example' },
    });
    expect((await signIn('kim@bücher.example')).account.userId).toBe(kim.id);
  });

  test('a waiting contact message is mailed, and a mailed one is pruned', async () => {
    const mailbox = await openMailbox();
    const message = {
      category: 'problem',
      app_version: '0.1.0',
      sent_at: now(),
    };
    const { outbox, db } = await upgrade(
      {
        contact_messages: [
          { ...message, id: 'a', body: 'Waiting', mail_due_at: now() },
          { ...message, id: 'b', body: 'Mailed', mail_due_at: null },
        ],
      },
      { env: deployment(mailbox.url) },
    );
    async function kept() {
      await outbox.flush();
      return db.selectFrom('contact_messages').selectAll().execute();
    }
    expect(await kept()).toHaveLength(2);
    expect(mailbox.mails).toMatchObject([
      { raw: expect.stringContaining('Waiting') },
    ]);
    passTime(30 * DAY_MS);
    expect(await kept()).toEqual([]);
  });
});

test('on SQLite, a migration that was cut off before its record can run again', async () => {
  const { db, signInPremium } = await startTestServer();
  const { call } = await signInPremium();
  await MIGRATIONS['002-store-statements'].up(db);
  await MIGRATIONS['003-mail'].up(db);
  expect((await call('GET', '/me')).body.premium).toBe(true);
});
