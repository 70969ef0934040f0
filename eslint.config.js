const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const typescript = require('typescript-eslint');

/** Libraries that need the phone. Only `src/adapters` imports them. */
const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-community/*',
  '@react-native-documents/picker',
  'react-native-biometrics',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
  'react-native-view-shot',
  'react-native-vision-camera',
  'react-native-zip-archive',
];
const UI_LIBRARIES = ['react', 'react-*', '@react-navigation/*', '@tanstack/*', 'jotai'];

/** Each directory of `src` with the directories that it must not import. */
const FORBIDDEN_DIRECTORIES = {
  app: ['adapters'],
  navigation: ['adapters', 'app'],
  features: ['adapters', 'app', 'navigation'],
  '{components,hooks,atoms,theme}': ['adapters', 'app', 'navigation', 'features'],
  core: ['adapters', 'app', 'navigation', 'features', 'components', 'hooks', 'atoms', 'theme'],
  models: ['adapters', 'app', 'navigation', 'features', 'components', 'hooks', 'theme', 'core'],
  adapters: ['app', 'navigation', 'features', 'atoms'],
};

function createImportRules([directory, forbiddenDirectories]) {
  const patterns = [
    {
      regex: `^(\\.\\./)+(dev|${forbiddenDirectories.join('|')})/`,
      message: 'Imports run one way. See docs/architecture.md.',
    },
  ];
  if (directory !== 'adapters') {
    patterns.push({ group: NATIVE_LIBRARIES, message: 'Import native libraries in an adapter.' });
  }
  if (directory === 'core' || directory === 'models') {
    patterns.push({ group: UI_LIBRARIES, message: `src/${directory} is plain TypeScript.` });
  }
  return {
    files: [`src/${directory}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = typescript.config(
  { ignores: ['build/', 'coverage/', 'ios/', 'vendor/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks, 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.config.js', '__tests__/**/*.js'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,scripts,benchmarks}/**/*.{ts,tsx}'],
    // The `Scene` type annotates the methods of a scene.
    ignores: ['scripts/screenshots/*.scenes.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  ...Object.entries(FORBIDDEN_DIRECTORIES).map(createImportRules),
  {
    files: ['src/**'],
    ignores: ['src/adapters/createNativeClock.ts'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'fetch'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Read the time from TimeService.',
        },
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Read the time from TimeService.',
        },
        {
          selector: "MemberExpression[object.name='Platform'][property.name=/^(OS|select)$/]",
          message: 'src has one platform. Inject whatever differs in the preview.',
        },
      ],
    },
  },
);
