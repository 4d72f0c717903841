import type { Account } from '@route-distance/contract';
import { createStore } from 'zustand/vanilla';

/** Timers cannot span much over 24 days, so a long wait goes in steps. */
const LONGEST_WAIT_MS = 24 * 60 * 60_000;
const RETRY_MS = 60_000;

/**
 * Holds whether the user is premium now: the server's last word, until
 * `premiumUntil`. From then it asks the server until that answers, so that an
 * open app follows a renewal.
 */
export function createPremiumWatch(
  account: () => Account | undefined,
  refresh: () => Promise<void>,
) {
  const isPremium = createStore(() => false);
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Call it when the account changes, or timers may have stood still. */
  function check(): void {
    clearTimeout(timer);
    const { premium = false, premiumUntil } = account() ?? {};
    const leftMs = premiumUntil
      ? Date.parse(premiumUntil) - Date.now()
      : Infinity;
    isPremium.setState(premium && leftMs > 0);
    if (!premium) return;
    timer = setTimeout(
      () => {
        check();
        void refresh();
      },
      leftMs > 0 ? Math.min(leftMs, LONGEST_WAIT_MS) : RETRY_MS,
    );
  }

  return { isPremium, check };
}
