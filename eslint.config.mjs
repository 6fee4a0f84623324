import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', 'test/**', 'bench/**', 'dev/screens/**'];

const NATIVE_ONLY_LIBRARIES = [
  '@notifee/',
  '@react-native-community/(datetimepicker|geolocation|image-editor)',
  '@swan-io/react-native-browser',
  'react-native-(background-fetch|bootsplash|device-info|haptic-feedback|keychain)',
  'react-native-(linear-gradient|localize|permissions|share|view-shot|file-access|image-picker)',
  'react-native-(change-icon|html-to-pdf|maps|nitro|vision-camera)',
  '@sbaiahmed1/',
  '@react-native-(camera-roll|clipboard|documents|ml-kit)/',
  '@nextbell/(?!contract)',
];

const TOOLING = {
  regex: '^\\..*/(dev|test|bench)/',
  message: 'Shipped code must not import tooling.',
};
const DEEP_RELATIVE = { regex: '^\\.\\./\\.\\./', message: 'Use the @/ prefix.' };
const APP = { regex: '^@/app/', message: 'Only entry points import the app layer.' };
const FEATURES = { regex: '^@/features/', message: 'Shared code must not import features.' };
const FEATURE_INTERNALS = { regex: '^@/features/[^/]+/', message: 'Import a feature’s index.ts.' };
const SIBLING_FEATURES = {
  regex: `^\\.\\./(${readdirSync('src/features').join('|')})(/|$)`,
  message: 'Import another feature as @/features/<name>.',
};
const NATIVE = {
  regex: `^(${NATIVE_ONLY_LIBRARIES.join('|')})|device/native`,
  message: 'Only src/device/native imports native-only libraries.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'dev/dist', 'functions/lib', 'test-results'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Vitest and Playwright fixtures must destructure their first parameter.
  {
    files: TEST_FILES,
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['{src,packages,functions,dev,scripts}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [ts.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', '{dev,functions}/tsconfig.json'] },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/\\S/]', message: 'Put text in the locale files.' },
        {
          selector: 'JSXExpressionContainer > Literal[value=" "]',
          message: 'A space outside <Text> crashes on a phone.',
        },
      ],
    },
  },
  restrictImports(['functions/**'], TOOLING),
  restrictImports(['packages/**'], TOOLING, { regex: '^(react|firebase|node:|@/)' }),
  restrictImports(['src/app/**'], TOOLING, DEEP_RELATIVE, NATIVE),
  restrictImports(
    ['src/features/**'],
    TOOLING,
    DEEP_RELATIVE,
    NATIVE,
    APP,
    FEATURE_INTERNALS,
    SIBLING_FEATURES,
  ),
  restrictImports(['src/{shared,device}/**'], TOOLING, DEEP_RELATIVE, NATIVE, APP, FEATURES),
  restrictImports(['src/device/native/**'], TOOLING, DEEP_RELATIVE, APP, FEATURES),
);
