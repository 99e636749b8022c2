const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Each top-level directory, and the other top-level directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'context', 'store', 'services', 'constants', 'domain', 'assets'],
  components: ['hooks', 'context', 'store', 'services', 'constants', 'domain', 'assets'],
  // A hook may show a toast or return a sheet.
  hooks: ['components', 'context', 'store', 'services', 'constants', 'domain', 'assets'],
  context: ['store', 'services', 'constants', 'domain'],
  store: ['services', 'domain'],
  services: ['domain'],
  constants: ['domain', 'assets'],
  content: ['domain'],
  webviews: ['domain'],
  functions: ['domain'],
  scripts: ['functions', 'content', 'webviews', 'constants', 'domain', 'assets'],
  domain: [],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'tests', 'benchmarks'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
  target: directory,
  from: DIRECTORIES.filter((other) => other !== directory && !allowed.includes(other)),
  message: `${directory}/ may import only: ${allowed.join(', ') || 'itself'}.`,
}));

const featureZones = readdirSync(path.join(__dirname, 'app'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== 'navigation')
  .map(({ name }) => ({
    target: `app/${name}`,
    from: 'app',
    except: [name],
    message: 'A feature does not import another; move shared code to components/ or hooks/.',
  }));

function restrictPackages(files, group, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['dist', 'functions/lib', 'dev/.data', '**/.expo', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      // TypeScript checks these, and each parses every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, { target: 'index.ts', from: 'dev' }] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: the index adds 300 modules to a bundle.' },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictPackages(
    ['{app,components,constants,context,hooks,store}/**'],
    ['/firebase', '/firebase/*'],
    'Only services/ and the entry points import Firebase.',
  ),
  restrictPackages(
    ['domain/**'],
    ['react*', 'expo*', 'firebase*', 'node:*'],
    'domain/ is pure TypeScript shared by the app and the server.',
  ),
  {
    files: ['{app,components}/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{6,8}$|rgba?\\()/]', message: 'Use a theme color.' },
      ],
    },
  },
]);
