import { shareTokenSchema } from '@route-distance/contract';

const TOKEN_LENGTH = 22;

/**
 * The token at the end of a link, without the punctuation that mail programs
 * take to be part of it. Undefined if it is malformed.
 */
export function readToken(text: string): string | undefined {
  if (/[a-z\d]/i.test(text.slice(TOKEN_LENGTH))) return undefined;
  return shareTokenSchema.safeParse(text.slice(0, TOKEN_LENGTH)).data;
}
