import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Plain TypeScript is tested here. Screens (*.test.tsx) run under jest-expo.
export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) },
  },
  test: {
    include: ['{apps,packages}/*/src/**/*.test.ts'],
    setupFiles: ['vitest.setup.mjs'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
