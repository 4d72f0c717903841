import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { SERVER_LIMITS } from '../limits';

/**
 * Reads and drops the rest of a refused request. A proxy that is still sending
 * when the connection closes loses the refusal, and reports 502 in its place.
 */
export async function drainBody(request: IncomingMessage): Promise<void> {
  if (request.complete) return;
  const signal = AbortSignal.timeout(SERVER_LIMITS.drainMs);
  await finished(request.resume(), { signal }).catch(() => {});
}
