const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// A directory imports from its own layer and from the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['providers'],
  ['services'],
  ['store'],
  ['gateways'],
  ['schema', 'utils', 'config', 'locales'],
  ['types'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

function createImportRules(directories) {
  const patterns = [
    {
      regex: `^@/(${[...directories, 'dev', 'tests'].join('|')})(/|$)`,
      message: 'This import runs against the order of LAYERS in eslint.config.js.',
    },
    {
      regex: '^(@expo/vector-icons|@expo-google-fonts/[^/]+)$',
      message: 'Import by subpath: the package root bundles every font file.',
    },
  ];
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'server/target/',
    'types/generated/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign(
        {},
        ...typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => rules),
      ),
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      curly: ['error', 'multi-line'],
      'no-console': 'error',
      'no-duplicate-imports': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXElement[openingElement.name.name!='Text'] > * > Literal[value=' ']",
          message: 'React Native accepts a string only inside <Text>.',
        },
      ],
      'sort-imports': ['error', { ignoreCase: true, ignoreDeclarationSort: true }],
      // The compiler checks these, and the plugin would parse every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  LAYERS.map((layer, index) => ({
    files: layer.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: createImportRules([...LAYERS.slice(0, index).flat(), 'gateways']),
  })),
  { files: ['index.tsx'], rules: createImportRules([]) },
  {
    // Jest's matchers and mock records are typed `any`.
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    // A stand-in implements an asynchronous interface without waiting for anything.
    files: ['dev/**', ...TEST_FILES],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  { files: ['dev/**'], rules: { 'no-console': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
