const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Directories of app/. A layer may import only from itself and the layers after it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['sync'],
  ['api', 'database', 'i18n', 'services', 'stores'],
  ['domain'],
];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      target: directories.map((directory) => `./app/${directory}`),
      from: `./app/${upperDirectory}`,
      except: ['./generated'],
    })),
);

/** Chromium and Node have these, so only a phone would fail. */
const UNSUPPORTED_PROPERTIES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
  ...['formatRange', 'formatToParts', 'fromAsync', 'groupBy', 'throwIfAborted', 'toSorted'].map(
    (property) => ({ property }),
  ),
  { object: 'crypto' },
].map((restriction) => ({ ...restriction, message: 'React Native does not reliably provide it.' }));

module.exports = defineConfig([
  globalIgnores(['**/generated', '**/dist', '**/.expo', 'server', 'test-results']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>. The index loads 250 modules.' },
      ],
      // TypeScript checks the same without parsing every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    settings: { 'import/internal-regex': '^@(testing)?/' },
  },
  {
    files: ['index.tsx', 'app/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./app', './index.tsx'], from: ['./dev', './e2e', './testing'] },
            { target: './app/design-system', from: './app', except: ['./design-system'] },
            ...layerZones,
          ],
        },
      ],
    },
  },
]);
