module.exports = {
  testTimeout: 60_000,
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Vitest runs the plain .test.ts files under src.
    testMatch: ['<rootDir>/platform/**/*.test.ts', '<rootDir>/**/*.test.tsx'],
    clearMocks: true,
  })),
};
