const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it.
const layers = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'providers',
  'auth',
  'sync',
  'stores',
  'api',
  'services',
];

/** @param {string} layer @param {string[]} forbiddenLayers */
function createZone(layer, forbiddenLayers) {
  return { target: `src/${layer}`, from: forbiddenLayers.map((name) => `src/${name}`) };
}

const zones = [
  ...layers.slice(1).map((layer, index) => createZone(layer, layers.slice(0, index + 1))),
  createZone('ui', layers),
  createZone('theme', [...layers, 'ui']),
  createZone('lib', [...layers, 'ui', 'theme']),
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'e2e'] },
];

const barrelImports = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the submodule: Metro bundles every export of a barrel file.',
  }),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', 'src/api/schema.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc reports the same errors, and these rules parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { project: 'tsconfig.json' } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports }],
    },
  },
  {
    // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
