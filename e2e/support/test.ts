import { test as base, expect } from '@playwright/test';
import { createFingers } from './fingers';
import { SAMPLE_DIR, startServer } from './server';

export { expect };

/** Every test runs against the real server, by default on the sample town. */
export const test = base.extend({
  regionDir: [SAMPLE_DIR, { scope: 'worker', option: true }],
  server: [
    async ({ regionDir }, use) => {
      const server = await startServer({ REGION_DIR: regionDir });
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
