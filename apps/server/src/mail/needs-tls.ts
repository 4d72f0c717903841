const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Whether an SMTP URL holds credentials that would leave this machine. */
export function needsTls(smtpUrl: string): boolean {
  const { hostname, username, password } = new URL(smtpUrl);
  return Boolean(username || password) && !LOOPBACK.test(hostname);
}
