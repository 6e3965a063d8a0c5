const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{app,components,lib}/**/*.test.{ts,tsx}'],
  resolver: '<rootDir>/test/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

// The first test of a file also compiles React Native, which is slow on a cold cache.
module.exports = { projects: [phone('android'), phone('ios')], testTimeout: 60_000 };
