import { startServer } from './server';
import { test as base } from './test';

/** Runs a test against a stand-in of its own, whose switches it can throw. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  standIn: async ({}, use) => {
    const server = await startServer({}, 'apps/server/src/stand-in/main.ts');
    const control = `${server.url}/stand-in`;
    await use({
      ...server,
      codeFor: async (email) =>
        (await (await fetch(`${control}/codes`)).json())[email],
      /** Takes `{delayMs, offline, refuse, path}`; those left out go off. */
      switchTo: (switches) =>
        fetch(`${control}/switches`, {
          method: 'PUT',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(switches),
        }),
    });
    await server.stop();
  },
  baseURL: ({ standIn }, use) => use(standIn.url),
});
