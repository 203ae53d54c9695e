// Each layer may import only from those after it.
const LAYERS = [
  'components',
  'Hooks',
  'Services',
  'Locales',
  'Rules',
  'Helpers',
  'types',
];

const NATIVE = {
  group: [
    'react-native-*',
    '!react-native-calendars',
    '@react-native*/*',
    '@fortawesome/react-native-*',
  ],
  message: 'Only lib/Compat touches a native module.',
};
const PLATFORM = {
  name: 'react-native',
  importNames: [
    'Platform',
    'AppState',
    'BackHandler',
    'Linking',
    'NativeModules',
    'Vibration',
  ],
  message: 'Only lib/Compat knows the platform.',
};
const USER_INTERFACE = {
  group: ['react', 'react-native', '**/Compat/**', '**/styles/**'],
  message: 'This layer reaches the outside through ports.',
};

const REAL_CLOCK = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length!=1]",
  'MemberExpression[property.name=/^((get|set)(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale.*String)$/]',
  "Identifier[name='Intl']",
].map(selector => ({
  selector,
  message: 'Local time comes from the clock port.',
}));

const above = layers => ({
  group: layers.map(layer => `**/${layer}/**`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
});

const layerRules = LAYERS.map((layer, index) => ({
  files: [`{,lib/}${layer}/**`],
  rules: {
    'no-restricted-syntax': ['error', ...REAL_CLOCK],
    'no-restricted-imports': [
      'error',
      {
        paths: [PLATFORM],
        patterns: [
          NATIVE,
          ...(index > 0 ? [above(LAYERS.slice(0, index))] : []),
          ...(['components', 'Hooks', 'types'].includes(layer)
            ? []
            : [USER_INTERFACE]),
        ],
      },
    ],
  },
}));

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build', 'dist', 'test-results'],
  rules: {
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['App.tsx', '{components,lib,styles,types,web}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    ...layerRules,
    {
      files: ['lib/Compat/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [above(LAYERS.slice(0, 4))]},
        ],
      },
    },
    {
      files: ['*.mjs', '*.cjs'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 2022, sourceType: 'module'},
      env: {node: true},
    },
    {files: ['tests/**'], env: {jest: true, node: true}},
  ],
};
