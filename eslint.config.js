const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'contexts', 'lib', 'constants'];
const UI_LAYERS = LAYERS.slice(0, LAYERS.indexOf('lib'));

const getLayerPath = (layer) => `./src/${layer}`;

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: getLayerPath(layer),
    from: LAYERS.slice(0, index + 1).map(getLayerPath),
  })),
  {
    target: ['./App.js', ...LAYERS.map(getLayerPath)],
    from: ['./src/platform', './modules'],
    message: 'Only entry points import adapters. Call useServices() instead.',
  },
  { target: './src/platform', from: UI_LAYERS.map(getLayerPath) },
  { target: ['./src', './modules', './App.js', './index.js'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Use [...array].sort().' },
      ],
    },
  },
  {
    files: ['src/lib/**', 'src/constants/**'],
    rules: {
      'import/extensions': ['error', 'ignorePackages'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)($|[-/])',
              message: 'src/lib and src/constants import no React, React Native or Expo module.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
