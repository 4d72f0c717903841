import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// The default reporter only counts them.
const nameSkippedTests = {
  onInit({ config }) {
    this.isFiltered = Boolean(config.testNamePattern);
  },
  onTestRunEnd(files) {
    if (this.isFiltered) return;
    for (const { children, relativeModuleId } of files) {
      for (const { fullName } of children.allTests('skipped'))
        console.log(`Skipped: ${relativeModuleId} > ${fullName}`);
    }
  },
};

// Plain TypeScript is tested here. Screens (*.test.tsx) run under jest-expo.
export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) },
  },
  test: {
    include: ['{apps,packages}/*/src/**/*.test.ts'],
    setupFiles: ['vitest.setup.mjs'],
    reporters: [nameSkippedTests, 'default'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
