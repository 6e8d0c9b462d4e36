module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which Metro does not transform by default.
    '@babel/plugin-transform-export-namespace-from',
    ['module:react-native-dotenv', { quiet: true }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
