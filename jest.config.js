const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  setupFiles: ['<rootDir>/test/setup.ts'],
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  clearMocks: true,
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // Jest's default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  // The first test of a run also pays for transforming React Native.
  testTimeout: 120_000,
};
