import type { NodemailerError } from 'nodemailer';

/** The mail server will never deliver to this recipient. */
export class RecipientRefused extends Error {}

/** A reply's code, and any enhanced code (RFC 3463) after it. */
const STATUS = /^\d{3}([ -]\d\.\d+\.\d+)?/;
const BAD_RECIPIENT = /^(501|55[0136])$|^5.*5\.(1\.([0-46]|10)|2\.[12])$/;
/** A server that objects to us may also say so when it is given the recipient. */
const OUR_FAULT =
  /\b(relaying|relay (access|not)|to relay|auth\w*|sender)\b(?!\S*@)/i;

/** Rethrows without the mail server's words, which may quote an address. */
export function throwMailFailure(error: NodemailerError): never {
  const { command, response } = error;
  if (!response) throw new Error(error.message.replace(/\S*@\S*/g, '…'));
  const status = STATUS.exec(response)?.[0] ?? 'no status';
  const isRecipientRefused =
    command === 'RCPT TO' &&
    BAD_RECIPIENT.test(status) &&
    !OUR_FAULT.test(response);
  const message = `The mail server answered ${command} with ${status}`;
  throw isRecipientRefused ? new RecipientRefused(message) : new Error(message);
}
