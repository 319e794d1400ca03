// The rooms of src/, from the top. A room imports only from those below it.
const ROOMS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['contexts'],
  ['store'],
  ['services'],
  ['storage'],
  ['theme', 'text'],
  ['pace'],
];

const OFFLINE = 'Recorded data never leaves the device.';
const NOT_IN_HERMES = 'Hermes lacks this, though Node may have it.';

const banned = (key, message, names) =>
  names.map(name => ({[key]: name, message}));

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: [
        {
          name: 'date-fns',
          message: 'Import by subpath, or Metro bundles all of it.',
        },
        {
          name: 'react-native',
          importNames: [
            'Clipboard',
            'Image',
            'Linking',
            'Networking',
            'PermissionsAndroid',
            'Share',
          ],
          message: OFFLINE,
        },
      ],
      patterns: [
        {
          group: ['**/dev/**', '**/test/**', 'react-dom', 'react-native-web'],
          message: 'src/ knows nothing of the preview or the tests.',
        },
        {
          group: ['**/openPhoneDatabase', 'react-native-linear-gradient'],
          message: 'Only index.js imports this, and hands it in.',
        },
        ...patterns,
      ],
    },
  ],
});

const EXTRA_LIMITS = {
  components: [
    {group: ['**/store/**'], message: 'Shared components know no store.'},
  ],
  pace: [
    {
      group: ['/*', '!/.', '!/date-fns'],
      message: 'The engine imports only date-fns.',
    },
  ],
};

const roomRules = ROOMS.flatMap((level, index) =>
  level.map(room => ({
    files: [`src/${room}/**`],
    rules: restrictImports(
      {
        group: [
          '**/App',
          ...ROOMS.slice(0, index)
            .flat()
            .map(above => `**/${above}/**`),
        ],
        message: 'Imports run down the rooms, never up.',
      },
      ...(EXTRA_LIMITS[room] ?? []),
    ),
  })),
);

module.exports = {
  root: true,
  extends: '@react-native',
  parserOptions: {ecmaVersion: 'latest'},
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}', 'index.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...banned('name', OFFLINE, [
            'EventSource',
            'fetch',
            'global',
            'globalThis',
            'navigator',
            'self',
            'WebSocket',
            'window',
            'XMLHttpRequest',
          ]),
          ...banned('name', NOT_IN_HERMES, [
            'crypto',
            'document',
            'structuredClone',
            'TextDecoder',
          ]),
        ],
        'no-restricted-properties': [
          'error',
          ...banned('property', NOT_IN_HERMES, ['groupBy', 'toSorted']),
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['src/services/deviceClock.ts'],
      rules: {
        'no-restricted-syntax': [
          'error',
          ...banned('selector', 'Only the Clock reads the time.', [
            'MemberExpression[object.name="Date"][property.name="now"]',
            'NewExpression[callee.name="Date"][arguments.length=0]',
          ]),
          ...banned('selector', 'Hermes parses dates unlike Node.', [
            'MemberExpression[object.name="Date"][property.name="parse"]',
          ]),
          ...banned('selector', NOT_IN_HERMES, [
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
          ]),
        ],
      },
    },
    {
      files: ['{src,dev}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {files: ['src/App.tsx'], rules: restrictImports()},
    ...roomRules,
    {
      files: ['{test,bench}/**/*.js'],
      env: {browser: true, es2022: true, jest: true, node: true},
      globals: {setTimeZone: 'readonly'},
    },
  ],
};
