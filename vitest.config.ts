import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend', import.meta.url)) } },
  test: {
    include: ['core/test/**/*.test.ts', 'backend/test/**/*.test.ts', 'frontend/test/engine/**/*.test.ts'],
    provide: { histories: mode === 'long' ? 10_000 : 300 },
    testTimeout: 120_000,
    hookTimeout: 300_000,
  },
}));
