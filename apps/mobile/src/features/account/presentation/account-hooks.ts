import type { Account } from '@route-distance/contract';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { premiumLeftMs } from '../domain/premium-time';
import type { Session } from '../domain/session';
import { useSession } from './session-context';

/** Timers cannot span much over 24 days, so a long wait goes in steps. */
const LONGEST_WAIT_MS = 24 * 60 * 60 * 1000;

export function useAccount(): Account | undefined {
  return useStore(useSession().store, ({ account }) => account);
}

/** The account whose drafts show, also after its session has ended. */
export function useViewerId(): string | undefined {
  return useStore(useSession().store, ({ viewerId }) => viewerId);
}

/** The server's last word on premium. It lapses at `premiumUntil`. */
export function useIsPremium(): boolean {
  const account = useAccount();
  const [checks, checkAgain] = useReducer((count: number) => count + 1, 0);
  const premium = premiumLeftMs(account, Date.now()) > 0;
  useEffect(() => {
    if (!premium || !account?.premiumUntil) return;
    const leftMs = premiumLeftMs(account, Date.now());
    const timer = setTimeout(checkAgain, Math.min(leftMs, LONGEST_WAIT_MS));
    return () => clearTimeout(timer);
  }, [account, premium, checks]);
  return premium;
}

/** Opens Sign-in if need be, and resolves to whether the user is signed in. */
export function useRequireSignIn(): Session['requireSignIn'] {
  return useSession().requireSignIn;
}

export const useAccountActions: () => Pick<
  Session,
  'signOut' | 'deleteAccount' | 'confirm' | 'refresh'
> = useSession;
