const reactNativeConfig = require('@react-native/eslint-config/flat');

const developmentImports = {
  regex: '(^|/)(dev|test|e2e)/',
  message: 'src/ must not import development code.',
};
const nativeImports = {
  regex: '(^|/)services/native',
  message: 'Only index.js imports the native adapters.',
};
const serverImports = {
  regex: '/server/(?!content/rules/)',
  message: 'The app takes only the rules JSON from server/.',
};
const sceneImports = {regex: '(^|/)scenes/', message: 'Only navigation imports a scene.'};
const componentImports = {
  regex: '(^|/)components/',
  message: 'This layer is below the components.',
};

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: [developmentImports, nativeImports, serverImports, ...patterns]},
    ],
  },
});

module.exports = [
  {ignores: ['server/', 'android/', 'ios/', '**/build/', '**/dist/', 'src/data/api/schema.d.ts']},
  // The Flow plugin does not support ESLint 9, and the project has no Flow code.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'no-void': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'TextDecoder',
        'structuredClone',
        'document',
        'window',
        'localStorage',
      ],
      'react-native/no-color-literals': 'error',
    },
  },
  restrictImports(['src/**']),
  restrictImports(['src/{scenes,components}/**'], sceneImports),
  restrictImports(
    ['src/{data,forms,hooks,i18n,services,theme}/**'],
    sceneImports,
    componentImports,
  ),
];
