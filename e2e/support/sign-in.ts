import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { seedStorage } from './home';

export const newEmail = () => `${randomUUID()}@example.com`;

/** Calls `ask`, and gives the code that the server then gives out. */
async function codeAfter(ask, server, email) {
  const seen = server.output().length;
  const printed = () =>
    server
      .output()
      .slice(seen)
      .split(`Sign-in code for ${email}: `)[1]
      ?.match(/^\d{6}/)?.[0];
  await ask();
  const read = () => server.codeFor?.(email) ?? printed();
  await expect.poll(read).toBeTruthy();
  return read();
}

/** Types an address into the open Sign-in page, and gives its code. */
export async function askForCode(page, server, email) {
  await page.getByLabel('E-mail address').fill(email);
  const send = page.getByRole('button', { name: 'Send code' });
  return codeAfter(() => send.click(), server, email);
}

/** Signs in on the open Sign-in page, as a user does. */
export async function completeSignIn(page, server, email = newEmail()) {
  const code = await askForCode(page, server, email);
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByLabel('Six-digit code').press('Enter');
  await expect(page.getByLabel('Six-digit code')).toHaveCount(0);
  return email;
}

/** Signs in over the API. `call(method, path, body)` acts in that session. */
export async function openAccount(server, email = newEmail()) {
  const request = (token) => async (method, path, body?) => {
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${text}`);
    return text && JSON.parse(text);
  };
  const post = (path, body) => request(undefined)('POST', path, body);
  const code = await codeAfter(
    () => post('/auth/code', { email }),
    server,
    email,
  );
  const { token, account } = await post('/auth/session', { email, code });
  return { email, token, account, call: request(token) };
}

/** Makes the page start signed in. Call it before the page first loads. */
export async function seedSignIn(
  page,
  server,
  { email = newEmail(), premium = false } = {},
) {
  const session = await openAccount(server, email);
  if (premium) {
    const receipt = { store: 'local', receipt: randomUUID() };
    session.account = await session.call('POST', '/premium/verify', receipt);
  }
  await seedStorage(page, {
    'session-token': session.token,
    account: JSON.stringify({ v: 1, data: session.account }),
  });
  return session;
}

/** Loads a signed-in page, and waits until it has caught up with the server. */
export function loadAndCatchUp(page, load) {
  return Promise.all([
    page.waitForResponse('**/api/me'),
    page.waitForResponse(/\/api\/routes\b/),
    load(),
  ]);
}
