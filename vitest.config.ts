import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/src/**/*.test.ts', 'apps/{server,console}/{src,dev,test}/**/*.test.ts'],
    // These need more services than `npm test` does, and have their own commands.
    exclude: ['**/node_modules/**', 'apps/server/test/{webrtc,faults}/**'],
    globalSetup: 'apps/server/test/global-setup.ts',
    maxWorkers: '100%',
    // Each file has its own server and database, so the files of a worker can share its loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
