import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // In app/, *.test.ts is for services that need no React Native; *.test.tsx belongs to Jest.
    include: ['{core,server,scripts,app}/**/*.test.ts'],
    // Generous, because no test is a measure of speed and the machine may be busy.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
