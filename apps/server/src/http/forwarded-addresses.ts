import { isIP } from 'node:net';
import type { FastifyRequest } from 'fastify';

/**
 * An `onRequest` hook that leaves bare addresses in `X-Forwarded-For`. Some
 * proxies add the port, which would make each connection another client.
 */
export async function tidyForwardedAddresses({ raw }: FastifyRequest) {
  const forwarded = raw.headers['x-forwarded-for'];
  if (!forwarded) return;
  raw.headers['x-forwarded-for'] = String(forwarded)
    .split(',')
    .map((entry) => addressIn(entry.trim()))
    .join();
}

function addressIn(entry: string): string {
  const withoutPort = entry.replace(/:\d+$/, '').replace(/^\[(.*)\]$/, '$1');
  return [entry, withoutPort].find((text) => isIP(text)) ?? 'unknown';
}
