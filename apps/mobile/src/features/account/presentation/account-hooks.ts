import type { Account } from '@route-distance/contract';
import { useStore } from 'zustand';
import type { Session } from '../domain/session';
import { useSession } from './session-context';

export function useAccount(): Account | undefined {
  return useStore(useSession().store, ({ account }) => account);
}

/** The account whose drafts show, also after its session has ended. */
export function useViewerId(): string | undefined {
  return useStore(useSession().store, ({ viewerId }) => viewerId);
}

/** The server's last word on premium. It lapses at `premiumUntil`. */
export function useIsPremium(): boolean {
  return useStore(useSession().isPremium);
}

/** Opens Sign-in if need be, and resolves to whether the user is signed in. */
export function useRequireSignIn(): Session['requireSignIn'] {
  return useSession().requireSignIn;
}

export const useAccountActions: () => Pick<
  Session,
  'signOut' | 'deleteAccount'
> = useSession;
