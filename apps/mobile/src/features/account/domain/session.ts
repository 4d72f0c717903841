import type { Account } from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { FailureError } from '@/core/errors/failure';
import { strings } from '@/core/strings';
import { createAccountData } from './account-data';
import type {
  AccountApi,
  RetiredTokens,
  SessionStorage,
  SignedIn,
} from './ports';
import { createPremiumWatch } from './premium-watch';
import { createSignOuts } from './sign-outs';

interface SessionState {
  account?: Account;
  /** Whose drafts show. It outlasts a session that ends without a sign-out. */
  viewerId?: string;
  /** Set while the user is being asked to sign in. */
  prompt?: { reason: string; email?: string };
}

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Who is signed in on this device, and every way in which that changes. */
export async function openSession(
  api: AccountApi,
  storage: SessionStorage,
  retired: RetiredTokens,
) {
  let token: string | undefined;
  const store = createStore<SessionState>(() => ({}));
  const waiting: (() => void)[] = [];
  const signOuts = createSignOuts(api, retired);
  const data = createAccountData(api);
  const userId = () => store.getState().account?.userId;
  const premium = createPremiumWatch(() => store.getState().account, refresh);
  store.subscribe(premium.check);

  function become({ account, token: next }: Partial<SignedIn> = {}) {
    token = next;
    const viewerId = account?.userId;
    store.setState({ account: token ? account : undefined, viewerId });
  }

  function ask(reason: string, email?: string) {
    if (!store.getState().prompt) store.setState({ prompt: { reason, email } });
  }

  /** Takes the server's latest word on the account that is signed in. */
  function confirm(account: Account): void {
    const before = store.getState().account;
    if (account.userId !== before?.userId) return;
    store.setState({ account });
    if (!shallow(account, before)) void storage.updateAccount(account);
  }

  /** Never rejects: without an answer, the last confirmed account holds. */
  async function refresh(): Promise<void> {
    const before = store.getState().account;
    if (!before) return;
    const account = await api.fetchAccount().catch(() => undefined);
    // A purchase confirmed meanwhile is newer than this reply.
    if (account && store.getState().account === before) confirm(account);
  }

  async function forgetSignIn(deletedId: string) {
    const { viewerId, prompt } = store.getState();
    if (viewerId !== deletedId) return;
    if (prompt) store.setState({ prompt: { reason: strings.account.deleted } });
    become();
    await storage.clear();
  }

  /** The signed-in account is left out: a 401 tells of its deletion. */
  async function eraseDeleted() {
    const deleted = await data.findDeleted(userId());
    await Promise.all(deleted.map(data.erase));
  }

  const follow = async () => become(await storage.read());
  storage.watch(follow);
  await follow();
  data.register(forgetSignIn, async () => [store.getState().viewerId]);

  return {
    store,
    userId,
    isPremium: premium.isPremium,
    confirm,
    refresh,
    token: () => token,
    sendCode: api.sendCode,

    async signIn(email: string, code: string): Promise<void> {
      const signedIn = await api.createSession(email, code);
      await storage.write(signedIn);
      become(signedIn);
    },

    /**
     * Resolves, once Sign-in has closed, to whether the user is signed in; with
     * `ownerId`, to that account.
     */
    async requireSignIn(reason: string, ownerId?: string): Promise<boolean> {
      if (!token) {
        ask(reason);
        await new Promise<void>((resolve) => waiting.push(resolve));
      }
      return ownerId ? userId() === ownerId : Boolean(userId());
    },

    closePrompt(): void {
      store.setState({ prompt: undefined });
      for (const resolve of waiting.splice(0)) resolve();
    },

    /** A 401 for a token that has since been replaced means nothing. */
    onUnauthorized(refusedToken: string | undefined): void {
      if (refusedToken !== token) return;
      const { account } = store.getState();
      ask(strings.account.expired, account?.email);
      if (!account) return;
      become({ account });
      void storage.dropToken();
      void eraseDeleted();
    },

    onPremiumRefused: refresh,

    /** Does what had to wait for the server. Never rejects. */
    async catchUp(): Promise<void> {
      premium.check();
      await Promise.all([refresh(), signOuts.sendAll(), eraseDeleted()]);
    },

    /** Works offline too: the server is told as soon as it can be. */
    async signOut(): Promise<void> {
      const ended = token;
      if (!(await storage.clear())) {
        throw new FailureError({ kind: 'write-failed' });
      }
      become();
      if (ended) await signOuts.add(ended);
    },

    async deleteAccount(): Promise<void> {
      const { account } = store.getState();
      await api.deleteAccount();
      if (account) await data.erase(account.userId);
    },

    /**
     * Registers what must leave the device with a deleted account, and which
     * accounts to ask the server about, in case another device deleted them.
     */
    onAccountDeleted: data.register,
  };
}
