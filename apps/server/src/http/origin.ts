import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings/settings';

/** This server's address for links. Local mode has vetted the Host header. */
export function originOf(request: FastifyRequest, { publicUrl }: Settings) {
  return publicUrl ?? new URL(`http://${request.headers.host}`).origin;
}
