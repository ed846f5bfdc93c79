module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/mobile'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/mobile/nativeModules.ts'],
    // The phone presets pick uuid's ES module build, which Jest cannot load.
    moduleNameMapper: { '^uuid$': require.resolve('uuid', { paths: ['./mobile'] }) },
  })),
};
