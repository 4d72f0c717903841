import { failureOf } from '@/core/errors/failure';
import { createTurns } from '@/core/storage/turns';
import type { AccountApi, RetiredTokens } from './ports';

/** Ends signed-out sessions on the server, now or once it can be reached. */
export function createSignOuts(api: AccountApi, retired: RetiredTokens) {
  const inTurn = createTurns();

  /** One change at a time, so that none overwrites another. */
  const change = (next: (tokens: string[]) => string[]) =>
    inTurn(async () => retired.write(next(await retired.read()))).catch(
      () => {},
    );

  async function send(token: string) {
    const failure = await api.endSession(token).catch(failureOf);
    if (!failure || failure.kind === 'unauthorized')
      await change((tokens) => tokens.filter((each) => each !== token));
  }

  return {
    /** Resolves once the token is queued; the server is not waited for. */
    async add(token: string): Promise<void> {
      await change((tokens) => [...tokens, token]);
      void send(token);
    },
    async sendAll(): Promise<void> {
      await Promise.all((await retired.read().catch(() => [])).map(send));
    },
  };
}
