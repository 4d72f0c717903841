const EVERY_MS = 60_000;

export interface RepeatingJob {
  /** Does the work once more, after any run in progress. Never rejects. */
  flush(): Promise<void>;
  /** Aborts the run in progress, and resolves when it has ended. */
  close(): Promise<void>;
}

/** Does `work` now and every minute, one run at a time. */
export function startRepeatingJob(
  work: (closed: AbortSignal) => Promise<void>,
  report: (error: Error) => void,
): RepeatingJob {
  const closing = new AbortController();
  let running = Promise.resolve();
  const flush = () =>
    (running = running.then(() => work(closing.signal)).catch(report));
  const timer = setInterval(flush, EVERY_MS).unref();
  void flush();

  return {
    flush,
    close() {
      closing.abort();
      clearInterval(timer);
      return running;
    },
  };
}
