import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

/** A server folder may import only from the rows above its own. */
const SERVER_LAYERS = [
  ['db'],
  ['http'],
  ['network'],
  ['realtime'],
  ['devices'],
  ['notices'],
  ['status'],
  ['operations'],
  ['express', 'trains', 'routing'],
];

const serverZones = SERVER_LAYERS.flatMap((row, depth) =>
  row.map((folder) => ({
    target: `server/src/${folder}`,
    from: SERVER_LAYERS.slice(depth)
      .flat()
      .filter((other) => other !== folder)
      .map((other) => `server/src/${other}`),
  })),
);

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results']),
  expo,
  {
    settings: {
      react: { version: '19' },
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'mobile/tsconfig.json', 'dev/mobile/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      // The compiler and the test runners already report these.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // A Playwright fixture must destructure its first parameter, and its `use` callback is not a React hook.
  { files: ['test/browser/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: ['mobile', 'server', 'contract'], from: ['dev', 'test', 'bench'] },
            { target: ['mobile', 'contract'], from: 'server' },
            { target: ['server', 'contract'], from: 'mobile' },
            ...serverZones,
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@noriba/contract/schemas', message: 'zod is too large for the app: import types only.' },
        { name: '@expo/vector-icons', message: 'Import one icon set by its subpath.' },
      ],
    },
  },
]);
