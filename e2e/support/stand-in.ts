import { startServer } from './server';
import { test as base } from './test';

/** Runs a test against the stand-in, whose switches it can throw. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startServer({}, 'apps/server/src/stand-in/main.ts');
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  standIn: async ({ server }, use) => {
    const control = `${server.url}/stand-in`;
    const codeFor = async (email) =>
      (await (await fetch(`${control}/codes`)).json())[email];
    /** Takes `{delayMs, offline, refuse, path}`; those left out go off. */
    const switchTo = (switches) =>
      fetch(`${control}/switches`, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(switches),
      });
    await use({ ...server, codeFor, switchTo });
    await switchTo({});
  },
});
