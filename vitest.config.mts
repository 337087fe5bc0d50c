import { defineConfig } from 'vitest/config';

// Software GPU adapters take many seconds to compile a network's shaders.
const TIMEOUT_MS = 180_000;

export default defineConfig({
  test: {
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{src,scripts,test}/**/*.test.ts'], exclude: ['test/phone/**'] },
      },
      { extends: true, test: { name: 'phone', include: ['test/phone/**/*.test.ts'] } },
    ],
  },
});
