import type { Account } from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';
import { FailureError } from '@/core/errors/failure';
import { strings } from '@/core/strings';
import type { AccountApi, SessionStorage, SignedIn } from './ports';

interface SessionState {
  account?: Account;
  /** Set while the user is being asked to sign in. */
  prompt?: { reason: string; email?: string };
}

export type Session = Awaited<ReturnType<typeof openSession>>;

/** Who is signed in on this device, and every way in which that changes. */
export async function openSession(api: AccountApi, storage: SessionStorage) {
  const stored = await storage.read();
  let token = stored?.token;
  const store = createStore<SessionState>(() => ({ account: stored?.account }));
  const waiting: ((signedIn: boolean) => void)[] = [];
  const cleanUps: ((userId: string) => Promise<void>)[] = [];

  function become(signedIn: SignedIn | undefined) {
    token = signedIn?.token;
    store.setState({ account: signedIn?.account });
  }

  function ask(reason: string, email?: string) {
    if (!store.getState().prompt) store.setState({ prompt: { reason, email } });
  }

  /** Takes the server's latest word on the account that is signed in. */
  function confirm(account: Account): void {
    if (account.userId !== store.getState().account?.userId) return;
    store.setState({ account });
    void storage.writeAccount(account);
  }

  return {
    store,
    confirm,
    token: () => token,
    sendCode: api.sendCode,

    async signIn(email: string, code: string): Promise<void> {
      const signedIn = await api.openSession(email, code);
      await storage.write(signedIn);
      become(signedIn);
    },

    /** Resolves, once Sign-in has closed, to whether the user signed in. */
    async requireSignIn(reason: string): Promise<boolean> {
      if (token) return true;
      ask(reason);
      return new Promise((resolve) => waiting.push(resolve));
    },

    closePrompt(): void {
      store.setState({ prompt: undefined });
      for (const resolve of waiting.splice(0)) resolve(Boolean(token));
    },

    /** A 401 for a token that has since been replaced means nothing. */
    onUnauthorized(refusedToken: string | undefined): void {
      if (refusedToken !== token) return;
      const { account } = store.getState();
      become(undefined);
      void storage.clear();
      ask(strings.account.expired, account?.email);
    },

    /** Never rejects: without an answer, the last confirmed account holds. */
    async refresh(): Promise<void> {
      const before = store.getState().account;
      if (!before) return;
      const account = await api.fetchAccount().catch(() => undefined);
      // A purchase confirmed meanwhile is newer than this reply.
      if (account && store.getState().account === before) confirm(account);
    },

    /** Works offline too: the server is told, but not waited for. */
    async signOut(): Promise<void> {
      if (!(await storage.clear())) {
        throw new FailureError({ kind: 'write-failed' });
      }
      if (token) api.closeSession().catch(() => {});
      become(undefined);
    },

    async deleteAccount(): Promise<void> {
      const { account } = store.getState();
      await api.deleteAccount();
      become(undefined);
      if (account)
        await Promise.all(cleanUps.map((run) => run(account.userId)));
      await storage.clear();
    },

    /** Registers what must leave the device with a deleted account. */
    onAccountDeleted(cleanUp: (userId: string) => Promise<void>): void {
      cleanUps.push(cleanUp);
    },
  };
}
