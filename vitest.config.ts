import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{packages,apps/server,dev}/**/*.test.ts',
            'apps/mobile/src/**/*.test.ts',
            'test/{book,contract}/**/*.test.ts',
          ],
          setupFiles: ['test/support/seed-properties.ts'],
          ...patience,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['test/{simulation,faults,access,operating}/**/*.test.ts'],
          setupFiles: ['test/support/seed-properties.ts'],
          ...patience,
        },
      },
    ],
  },
});
