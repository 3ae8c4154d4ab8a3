import js from '@eslint/js';
import expo from 'eslint-plugin-expo';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TYPESCRIPT = ['**/*.{ts,tsx}'];
const TESTS_AND_CONFIG = ['**/*.{test,spec}.{ts,tsx}', '**/test/**', '**/*.config.ts'];
const APP = ['apps/mobile/**/*.{ts,tsx}', 'dev/{app,demo}/**/*.{ts,tsx}'];

const TEXT_AND_NUMBERS = { allowAny: false, allowBoolean: false, allowNullish: false };

const onHermes = { message: 'Hermes, which runs the app on phones, lacks this.' };

export default defineConfig(
  globalIgnores([
    '**/{dist,dist-phone,.expo,test-results,playwright-report}/',
    '**/public/sqlite/',
    'apps/mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  { rules: { eqeqeq: ['error', 'smart'] } },
  {
    name: 'build scripts',
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    name: 'source',
    files: TYPESCRIPT,
    ignores: TESTS_AND_CONFIG,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', TEXT_AND_NUMBERS],
    },
  },
  {
    name: 'tests',
    files: TESTS_AND_CONFIG.map((pattern) => [pattern, ...TYPESCRIPT]),
    extends: [tseslint.configs.recommended],
  },
  {
    files: TYPESCRIPT,
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    name: 'React and Expo',
    files: APP,
    extends: [reactHooks.configs.flat.recommended],
    plugins: { expo },
    rules: { 'expo/no-dynamic-env-var': 'error', 'expo/no-env-var-destructuring': 'error' },
  },
  {
    name: 'design system',
    files: ['apps/mobile/{src,platform}/**/*.{ts,tsx}'],
    ignores: ['apps/mobile/src/ui/**', ...TESTS_AND_CONFIG],
    rules: {
      'no-restricted-imports': [
        'error',
        ...['react-native', 'react-native-gesture-handler'].map((name) => ({
          name,
          importNames: ['Button', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
          message: 'Use the part from src/ui.',
        })),
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'This bundles every icon. Import from lucide-react-native/icons/NAME.',
        },
      ],
    },
  },
  {
    // The type checker rejects what is newer than ES2022. These are the gaps that it cannot see.
    name: 'Hermes',
    files: ['apps/mobile/{src,platform}/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: ['apps/mobile/platform/browser/**', '**/*.web.{ts,tsx}', ...TESTS_AND_CONFIG],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'localStorage', 'WebAssembly', 'Worker'].map(
          (name) => ({ name, ...onHermes }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', ...onHermes },
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', ...onHermes })),
        ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, ...onHermes }),
        ),
      ],
    },
  },
);
