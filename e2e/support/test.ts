import { existsSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { createFingers } from './fingers';
import { MONACO_DIR, startServer } from './server';

export { expect };

/** Every test runs against the real server on Monaco. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      if (!existsSync(MONACO_DIR))
        throw new Error(`The browser tests need ${MONACO_DIR}`);
      const server = await startServer({ REGION_DIR: MONACO_DIR });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  fingers: async ({ page }, use) => use(await createFingers(page)),
  // No test may throw in the page, or make it call outside this machine.
  page: async ({ page }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.on('request', (request) => {
      const { protocol, hostname, href } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1')
        faults.push(href);
    });
    await use(page);
    expect(faults).toEqual([]);
  },
});
