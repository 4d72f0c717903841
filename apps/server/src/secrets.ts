import { createHash, randomBytes } from 'node:crypto';

/** Sixteen bytes give 22 characters. */
export function randomToken(bytes: number): string {
  return randomBytes(bytes).toString('base64url');
}

/** The form in which a token or code is stored. */
export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
