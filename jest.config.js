// No test uses this zone as its display zone, so code that reads local Date fields fails.
process.env.TZ = 'Pacific/Chatham';

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@notifee',
  '@?storybook',
  'lucide-react-native',
  'react-error-boundary',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/{src,test,contract}/**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  // The CommonJS builds of these packages lose their worklets and load native modules eagerly.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  testTimeout: 60_000,
};
