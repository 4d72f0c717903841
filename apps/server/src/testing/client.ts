import { randomUUID } from 'node:crypto';

/** Calls the API over HTTP. `code` is the error's, if the reply is one. */
export function connect(url, token?) {
  return async (method, path, body?, headers = {}) => {
    const reply = await fetch(`${url}/api${path}`, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await reply.text();
    const json = text ? JSON.parse(text) : undefined;
    return { status: reply.status, body: json, code: json?.error?.code };
  };
}

/** A client for a server whose sign-in codes `codeFor` can read. */
export function clientOf(url, codeFor) {
  const call = connect(url);
  async function signIn(email = `${randomUUID()}@example.com`) {
    await call('POST', '/auth/code', { email });
    const code = await codeFor(email);
    const { body } = await call('POST', '/auth/session', { email, code });
    return { ...body, email, call: connect(url, body.token) };
  }
  async function signInPremium() {
    const user = await signIn();
    await user.call('POST', '/premium/verify', localReceipt());
    return user;
  }
  return { url, call, codeFor, signIn, signInPremium };
}

export const localReceipt = () => ({ store: 'local', receipt: randomUUID() });

export const printedCode = (lines, email) =>
  lines
    .findLast((line) => line.startsWith(`Sign-in code for ${email}: `))
    ?.slice(-6);
