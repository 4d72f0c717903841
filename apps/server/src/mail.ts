import { createTransport } from 'nodemailer';
import { SERVER_LIMITS } from './limits';

export interface MailSettings {
  readonly smtpUrl: string;
  readonly from: string;
  readonly supportEmail: string;
}

export interface SupportMail {
  readonly subject: string;
  readonly text: string;
  readonly replyTo?: string;
}

/** Short enough for a refusal to reach the app within its 15 s. */
const TIMEOUT_MS = 10_000;

/** All mail is plain text, so nothing that a user writes is interpreted. */
export function createMailer({ smtpUrl, from, supportEmail }: MailSettings) {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );
  const minutes = SERVER_LIMITS.codeLifeMs / 60_000;
  return {
    sendCode: (to: string, code: string) =>
      transport.sendMail({
        to,
        subject: 'Your Route Distance sign-in code',
        text: `Your sign-in code is ${code}.\n\nIt works once, for ${minutes} minutes.\nIf you did not ask for it, ignore this message.\n`,
      }),
    sendToSupport: (mail: SupportMail) =>
      transport.sendMail({ ...mail, to: supportEmail }),
  };
}
