/** Packages that Metro reads as they are and Jest must compile first. */
const UNCOMPILED = ['@iconify-icons', '@noble', '@shopify', 'lucide-react-native', 'saxen', 'uuid'];

module.exports = {
  testTimeout: 120_000,
  projects: ['android', 'ios'].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    const [libraries, ...others] = preset.transformIgnorePatterns;
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      // Vitest runs the plain .test.ts files under src.
      testMatch: ['<rootDir>/platform/**/*.test.ts', '<rootDir>/**/*.test.tsx'],
      transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        libraries.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
        ...others,
      ],
      clearMocks: true,
    };
  }),
};
