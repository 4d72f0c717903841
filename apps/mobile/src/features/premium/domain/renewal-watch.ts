/** Timers cannot span much over 24 days. */
const LONGEST_WAIT_MS = 24 * 60 * 60_000;
const RETRY_MS = 60_000;

/**
 * Asks the server again as the paid period ends, and until it answers, so that
 * an open app follows a renewal. Gives what to call when the account changes.
 */
export function createRenewalWatch(services: {
  /** Undefined unless the server's last word was premium. */
  leftMs(): number | undefined;
  refresh(): Promise<void>;
}) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return function watch(): void {
    clearTimeout(timer);
    const leftMs = services.leftMs();
    if (leftMs === undefined) return;
    timer = setTimeout(
      () => void services.refresh().then(watch),
      Math.min(leftMs || RETRY_MS, LONGEST_WAIT_MS),
    );
  };
}
