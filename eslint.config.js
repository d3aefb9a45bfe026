import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import phoneRuntime from './apps/mobile/scripts/phone-runtime-lint.mjs';

const SCREENS = ['apps/mobile/**/*.{js,jsx}', 'apps/console/**/*.{js,jsx}'];

export default [
  {
    ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'data/', 'test-results/', 'playwright-report/'],
  },
  js.configs.recommended,
  {
    languageOptions: { globals: globals['shared-node-browser'] },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: [
      '*.{js,cjs}',
      '{apps/server,bench,e2e,scripts}/**',
      'packages/*/test/**',
      'apps/*/*.config.{js,cjs,mjs}',
      'apps/*/{scripts,plugins}/**',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    // Browser tests hand functions to the page.
    files: ['apps/console/src/**', 'apps/mobile/**/*.web.js', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: SCREENS,
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: '19' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['apps/console/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/^(?!\\s*(Rp|Bus Ticket Running)\\s*$)[^]*[a-z]/], JSXAttribute[name.name=/^(label|title|intro|helperText|empty|done|action)$/] > Literal',
          message: 'Write it in both languages in packages/text/src/console, and use `t`.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**'],
    languageOptions: {
      globals: {
        __DEV__: 'readonly',
        process: 'readonly',
        require: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
  },
  phoneRuntime,
  {
    files: ['apps/mobile/{test,__mocks__}/**', 'apps/mobile/**/*.test.js', 'apps/mobile/jest*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
