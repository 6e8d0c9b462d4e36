// No test uses this zone as its reference zone, so code that reads local Date fields fails.
process.env.TZ = 'Pacific/Chatham';

module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  transform: { '\\.ts$': '<rootDir>/testing/transformTypeScript.js' },
  testTimeout: 60_000,
};
