export const account = {
  title: 'Sign in',
  purpose: 'An account keeps routes with memos and makes share links.',
  expired: 'Your session has ended. Sign in again to go on.',
  deleted:
    'Your account was deleted on another device. Its routes are now erased from this one too.',
  stored: 'Your sign-in',
  email: 'E-mail address',
  emailHint:
    'We send you a six-digit code. A new address gets a new account; there is no password.',
  sendCode: 'Send code',
  code: 'Six-digit code',
  codeSent: (email: string) => `Enter the code that we sent to ${email}.`,
  codePrinted: (email: string) =>
    `This server sends no mail. It printed the code for ${email} in its terminal.`,
  submit: 'Sign in',
  resend: 'Send a new code',
  resent: 'New code sent',
  changeEmail: 'Use another address',
};
