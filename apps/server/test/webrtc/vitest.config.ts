import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['apps/server/test/webrtc/*.test.ts'],
    globalSetup: fileURLToPath(new URL('../global-setup.ts', import.meta.url)),
    // Each file runs its own Janus servers, and they share one range of media ports.
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 250 } },
  },
});
