import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

/** Outermost first. A layer may import only from itself and the layers after it. */
const LAYERS = [
  ['dev', 'e2e'],
  ['index.ts', 'registerApp.tsx', 'deviceServices.ts'],
  ['app'],
  ['components'],
  ['lib/hooks'],
  ['lib/feeds', 'lib/stores', 'lib/services'],
  ['lib/storage'],
  ['lib/domain', 'constants'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'ios', 'android']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: layerZones }],
    },
  },
  {
    files: ['{app,components,constants,lib}/**'],
    ignores: [...TEST_FILES, 'components/ui/{AppText,Touchable}.tsx'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Button', 'Pressable', 'TouchableOpacity', 'TouchableHighlight'],
          message: 'Use AppText or Touchable from components/ui.',
        },
        ...['@expo/vector-icons', 'date-fns'].map((name) => ({
          name,
          message: 'Import by subpath: the package index bundles every export.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'].map(
          (property) => ({ property, message: 'Not available on every Hermes build.' }),
        ),
      ],
    },
  },
]);
