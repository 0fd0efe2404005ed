const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// From top to bottom: a directory may import only from the directories after it.
const LAYERS = ['./app', './components', './store', './api', './lib', './locales'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports run downward only: ${LAYERS.join(' > ')}.`,
}));

const developmentZone = {
  target: [...LAYERS, './index.ts', './AppRoot.tsx'],
  from: ['./dev', './test', './e2e'],
  message: 'Production code must not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores([
    'api/generated',
    'server',
    'dist',
    '**/.expo',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
