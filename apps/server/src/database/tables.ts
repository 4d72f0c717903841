import type { Receipt } from '@route-distance/contract';
import type { Kysely } from 'kysely';

/** Times are ISO text, and `content` is a `NamedRoute` as JSON. */
export interface Tables {
  accounts: { id: string; email: string; changed_at: string };
  deleted_accounts: { id_hash: string };
  sign_in_codes: {
    email_hash: string;
    code_hash: string;
    expires_at: string;
    tries: number;
    sent: number;
    window_ends_at: string;
  };
  sessions: { token_hash: string; account_id: string; expires_at: string };
  routes: {
    account_id: string;
    id: string;
    content: string;
    distance_m: number;
    updated_at: string;
    revision: number;
    edit_id: string;
  };
  deleted_routes: { account_id: string; id: string; deleted_at: string };
  shares: {
    token_hash: string;
    account_id: string;
    content: string;
    distance_m: number;
    created_at: string;
  };
  purchases: {
    store: Receipt['store'];
    id_hash: string;
    account_id: string;
    /** Kept only while the store is to be asked about it again. */
    receipt: string | null;
    stale_at: string | null;
    /** When to ask even if its user is away; null once nothing is awaited. */
    settle_at: string | null;
  };
  /** Tied to no account, so that a refund outlives one, or precedes it. */
  store_statements: {
    store: Receipt['store'];
    id_hash: string;
    kind: 'paid' | 'grace';
    ends_at: string;
    period_from: string;
    stated_at: string;
  };
  contact_messages: {
    id: string;
    account_id: string | null;
    category: string;
    body: string;
    app_version: string;
    sent_at: string;
    /** When to try mailing it next; null once it has been mailed. */
    mail_due_at: string | null;
    mailed_at: string | null;
  };
  /** A health check writes a row here, and deletes it. */
  health_probes: { filler: string };
}

export type Database = Kysely<Tables>;
