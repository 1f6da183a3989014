import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.drill.ts', '**/test/**', 'e2e/**'];

const DEV_IMPORTS = {
  regex: '^@centrespot/dev-|^(\\.\\./)+dev/',
  message: 'The product never imports dev/.',
};
const PLATFORM_IMPORTS = {
  regex: '^@/platform/',
  message: 'Only an entry imports device services.',
};
const FEATURE_IMPORTS = {
  regex: '(^|/)features/',
  message: 'Imports run from features to this layer.',
};

/** Imports run one way: entry → routes → features → shared or store → domain. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    '**/test-results',
    '**/playwright-report',
  ]),
  js.configs.recommended,
  {
    files: ['{apps/mobile,dev/app}/**'],
    extends: [expoConfig],
    rules: {
      // TypeScript checks these, in a fraction of the time.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  // Stand-ins implement asynchronous interfaces with synchronous code.
  { files: ['dev/**/*.{ts,tsx}'], rules: { '@typescript-eslint/require-await': 'off' } },
  // Vitest and Playwright require a destructuring pattern as a fixture's first parameter.
  {
    files: TEST_FILES,
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  // TypeScript's ES2023 library declares these, but Hermes, the engine on phones, lacks them.
  {
    files: ['{apps/mobile,packages/domain}/src/**'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes lacks it.',
        },
      ],
    },
  },

  restrictImports(['apps/**'], []),
  restrictImports(
    ['packages/domain/**'],
    [{ regex: '^(node:|react|expo|@centrespot/)', message: 'The domain has no I/O and no React.' }],
  ),
  restrictImports(['apps/server/src/store/**'], [FEATURE_IMPORTS]),
  restrictImports(['apps/mobile/src/{app,features}/**'], [PLATFORM_IMPORTS]),
  restrictImports(
    ['apps/mobile/src/{shared,state,providers}/**'],
    [PLATFORM_IMPORTS, FEATURE_IMPORTS],
  ),
  restrictImports(['apps/mobile/src/platform/**'], [FEATURE_IMPORTS]),
);
