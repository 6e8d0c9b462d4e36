const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withStorybook } = require('@storybook/react-native/metro/withStorybook');

// A debug build loads `index` from Metro's projectRoot, so the installed app shows Storybook
// without a native rebuild.
const config = mergeConfig(getDefaultConfig(__dirname), {
  projectRoot: __dirname,
  watchFolders: [path.dirname(__dirname)],
});

module.exports = withStorybook(config, { configPath: __dirname });
