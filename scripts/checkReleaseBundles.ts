import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/bundles';

/** These bundles are never installed, and a release build accepts any https URL. */
const EXAMPLE_SERVER_URL = 'https://extract.example.com';

/** Matched against paths relative to the repository root. */
const DEVELOPMENT_SOURCE_PATTERNS = [
  /^(dev|test|server|bench|e2e|scripts|\.rnstorybook)\//,
  /^(src|contract)\/.*(__tests__\/|\.stories\.)/,
  /node_modules\/(react-native-web|@?storybook)\//,
];

function buildReleaseBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${OUTPUT_DIRECTORY}`,
      // Forwards this script's own options, such as --max-workers=2.
      ...process.argv.slice(2),
    ],
    {
      env: { ...process.env, EXTRACTION_SERVER_URL: EXAMPLE_SERVER_URL },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function readSourcePaths(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

function isDevelopmentSource(sourcePath: string): boolean {
  return DEVELOPMENT_SOURCE_PATTERNS.some(pattern => pattern.test(sourcePath));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  buildReleaseBundle(platform, bundlePath, sourceMapPath);

  const sourcePaths = readSourcePaths(sourceMapPath);
  const sizeMb = statSync(bundlePath).size / 1_000_000;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sourcePaths.length} modules`);

  for (const sourcePath of sourcePaths.filter(isDevelopmentSource)) {
    console.error(`The ${platform} release bundle contains the development file ${sourcePath}`);
    process.exitCode = 1;
  }
}
