const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const envFilePath = path.join(__dirname, '.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}
const serverUrl = process.env.EXTRACTION_SERVER_URL ?? '';

/** Both systems block plain HTTP in a release build, so every extraction would fail. */
function assertHttpsServerUrl() {
  if (!serverUrl.startsWith('https://') || !URL.canParse(serverUrl)) {
    throw new Error(
      `EXTRACTION_SERVER_URL must be an https URL in a release build, but is "${serverUrl}". ` +
        'Set it in .env or in the environment.',
    );
  }
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the URL, so files that were transformed with another URL are stale.
  cacheVersion: `server-url:${serverUrl}`,
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertHttpsServerUrl();
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
