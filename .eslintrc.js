const FEATURES = [
  'backup',
  'calendarExport',
  'import',
  'interview',
  'reminders',
  'schedule',
  'settings',
];

/** From top to bottom. A directory imports only from its own layer and the layers below it. */
const LAYERS = [
  ['./src/features'],
  ['./src/components', './src/hooks', './src/contexts'],
  ['./src/store', './src/storage', './src/api', './src/services'],
  ['./src/domain'],
  ['./contract'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const featureZones = FEATURES.map(feature => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`, ...FEATURES.map(otherFeature => `./${otherFeature}/index.ts`)],
  message: "Import another feature through that feature's index.ts.",
}));

const releaseZone = {
  target: ['./App.tsx', './index.js', './src', './contract'],
  from: ['./dev', './test', './server', './bench', './e2e', './scripts'],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'build/', 'storybook.requires.ts', '!.rnstorybook', '!.*.js'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { zones: [...layerZones, ...featureZones, releaseZone] },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: ['**/services/native/*'] }] },
    },
    {
      files: ['**/__tests__/**', '*.stories.tsx'],
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
