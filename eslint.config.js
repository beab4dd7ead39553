const { defineConfig, globalIgnores } = require('eslint/config');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const prettier = require('eslint-plugin-prettier/recommended');
const reactHooks = require('eslint-plugin-react-hooks');
const importSort = require('eslint-plugin-simple-import-sort');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** Each layer imports only the layers after it. `api` and `services` are peers. */
const APP_LAYERS = [['app'], ['components'], ['hooks'], ['stores'], ['api', 'services'], ['lib']];

const layerZones = APP_LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: APP_LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'Imports run app > components > hooks > stores > api, services > lib > domain.',
}));

const packageZones = [
  { target: './src', from: './server', message: 'The app and the server share only domain.' },
  { target: './server', from: './src', message: 'The app and the server share only domain.' },
  { target: './domain', from: ['./src', './server'], message: 'domain imports neither side.' },
  {
    target: ['./src', './server', './domain', './index.ts'],
    from: ['./dev', './test', './bench'],
    message: 'Shipped code imports no development or test code.',
  },
  {
    target: ['app', 'components', 'hooks', 'stores', 'api', 'lib'].map((name) => `./src/${name}`),
    from: './src/services/device',
    message: 'Only entry points choose adapters.',
  },
];

const DEVICE_LIBRARIES = {
  group: [
    '@react-native-community/netinfo',
    '@rnmapbox/maps',
    'expo-audio',
    'expo-clipboard',
    'expo-crypto',
    'expo-haptics',
    'expo-keep-awake',
    'expo-linking',
    'expo-localization',
    'expo-location',
    'expo-notifications',
    'expo-secure-store',
    'expo-sms',
    'expo-task-manager',
    'mapbox-gl',
    'react-native-mmkv',
  ],
  message: 'Only the adapters in src/services/device import device libraries.',
};

const DEVICE_MODULES = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'Linking', 'Share', 'Vibration'],
  message: 'Use the services that the entry point hands in.',
};

const PARENT_DIRECTORIES = { group: ['../*'], message: 'Import from another directory with @/.' };

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME: Metro bundles every icon of the barrel.',
};

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test-results/', 'coverage/']),
  typescript.configs.strict,
  prettier,
  {
    plugins: { 'import-x': importX, 'simple-import-sort': importSort },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.json' })],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', { max: 350 }],
      'import-x/no-cycle': 'error',
      'import-x/no-duplicates': 'error',
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, ...packageZones] }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [PARENT_DIRECTORIES] }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/services/device/**', 'src/lib/theme/**'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [DEVICE_MODULES, ICON_BARREL], patterns: [DEVICE_LIBRARIES] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXElement > JSXExpressionContainer > LogicalExpression[operator='&&']",
          message: 'Use a ternary: React Native crashes on a rendered 0 or empty string.',
        },
        {
          selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]',
          message: 'Use a colour token from src/lib/theme.',
        },
      ],
    },
  },
  {
    files: ['**/*.js', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
