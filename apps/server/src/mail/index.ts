import { domainToASCII } from 'node:url';
import { createTransport } from 'nodemailer';
import { SERVER_LIMITS } from '../limits';
import { throwMailFailure } from './mail-failure';
import { needsTls } from './needs-tls';

export interface MailSettings {
  readonly smtpUrl: string;
  readonly from: string;
  readonly supportEmail: string;
}

export interface SupportMail {
  /** The same at each try, so that a mailbox can tell a repeat. */
  readonly id: string;
  readonly subject: string;
  readonly text: string;
  readonly replyTo?: string;
  readonly signal: AbortSignal;
}

/** For the whole exchange, so that a refusal reaches the app within its 15 s. */
const CODE_TIMEOUT_MS = 10_000;
/** Long, since giving up on a mail that was in fact taken sends it twice. */
const SILENCE_TIMEOUT_MS = 60_000;

/** All mail is plain text, so nothing that a user writes is interpreted. */
export function createMailer({ smtpUrl, from, supportEmail }: MailSettings) {
  const transport = createTransport(
    {
      url: smtpUrl,
      socketTimeout: SILENCE_TIMEOUT_MS,
      ...(needsTls(smtpUrl) && { requireTLS: true }),
    },
    { from },
  );
  const minutes = SERVER_LIMITS.codeLifeMs / 60_000;
  return {
    sendCode: (to: string, code: string) =>
      transport
        .sendMail({
          to,
          subject: 'Your Route Distance sign-in code',
          text: `Your sign-in code is ${code}.\n\nIt works once, for ${minutes} minutes.\nIf you did not ask for it, ignore this message.\n`,
          signal: AbortSignal.timeout(CODE_TIMEOUT_MS),
        })
        .catch(throwMailFailure),
    sendToSupport: ({ id, ...mail }: SupportMail) =>
      transport
        .sendMail({
          ...mail,
          to: supportEmail,
          messageId: `<${id}@${domainToASCII(from.split('@')[1]!)}>`,
        })
        .catch(throwMailFailure),
  };
}
