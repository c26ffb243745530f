import { readdirSync } from 'node:fs';
import reactNativeConfig from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const NATIVE_ONLY_LIBRARIES = {
  group: [
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-device-info',
    'react-native-file-viewer',
    'react-native-fs',
    'react-native-geolocation-service',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-maps',
    'react-native-permissions',
    'react-native-vision-camera',
  ],
  message: 'Only mobile/src/native imports native-only libraries.',
};
const NATIVE_IMPLEMENTATIONS = {
  regex: '^\\.{1,2}/(.*/)?native/',
  message: 'Only mobile/index.js imports mobile/src/native. Use useServices().',
};
const WEB_LIBRARIES = {
  group: ['react-dom', 'react-dom/*', 'react-native-web'],
  message: 'The app has no web dependency.',
};
const TEST_CODE = {
  regex: '^\\.{1,2}/(.*/)?test/',
  message: 'Source does not import test code.',
};

function forbidWorkspaces(...workspaceNames) {
  return {
    regex: `^(@tabard/|(\\.\\./)+)(${workspaceNames.join('|')})(/|$)`,
    message: 'mobile and server import only contract, and nothing imports dev.',
  };
}

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const MOBILE_RESTRICTIONS = [forbidWorkspaces('server', 'dev'), WEB_LIBRARIES];
const APP_RESTRICTIONS = [
  ...MOBILE_RESTRICTIONS,
  TEST_CODE,
  NATIVE_ONLY_LIBRARIES,
  NATIVE_IMPLEMENTATIONS,
];

/**
 * A module of server/src imports only the modules that follow it here, so no two import each other.
 * context.ts is outside the order: it is wiring, but every module imports its type.
 */
const SERVER_MODULES = [
  // Wiring
  ['main', 'cli', 'startServer', 'app', 'jobList'],
  // Use cases
  ['checkin', 'enrollment', 'fleet', 'imports', 'health'],
  // Resources
  [
    'organisations',
    'groups',
    'policies',
    'certificates',
    'members',
    'messages',
    'commands',
    'assets',
    'actions',
    'usage',
    'locations',
    'deviceFilter',
  ],
  ['deviceState'],
  ['payloads', 'alerts', 'audit', 'auth'],
  // Infrastructure
  ['jobs', 'encryption', 'db', 'http', 'config'],
  ['logger', 'OperatorError', 'sourceDirectory', 'groupBy', 'time'],
].flat();

/** The same order for mobile/src. */
const MOBILE_MODULES = [
  ['app', 'navigation', 'screens', 'forms', 'native', 'components'],
  ['payloads', 'routing', 'hooks', 'queries', 'context'],
  ['session', 'sync', 'notifications', 'location'],
  ['theme', 'api', 'storage', 'services', 'utils'],
].flat();

/** Adds the order of `modules` to the patterns that `getPatterns` returns for each entry of `directory`. */
function restrictModules(directory, modules, getPatterns) {
  return readdirSync(new URL(directory, import.meta.url), {
    withFileTypes: true,
  })
    .filter(entry => !/^\.|\.d\.ts$|^context\.ts$/.test(entry.name))
    .map(entry => {
      const name = entry.name.replace(/\.tsx?$/, '');
      if (!modules.includes(name)) {
        throw new Error(
          `Add ${directory}/${name} to its module order in eslint.config.mjs`,
        );
      }
      const [glob, rootPattern] = entry.isDirectory()
        ? [`${name}/**/*.{ts,tsx}`, '(\\.\\./)+']
        : [entry.name, '\\./'];
      const higherModules = modules.slice(0, modules.indexOf(name));
      return restrictImports(
        [`${directory}/${glob}`],
        [
          ...getPatterns(name),
          {
            regex: `^${rootPattern}(${higherModules.join('|')})(/|$)`,
            caseSensitive: true,
            message: `${name} imports only the modules that follow it in eslint.config.mjs.`,
          },
        ],
      );
    });
}

const HERMES_MESSAGE = 'Hermes, which runs the app on a tablet, lacks this.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    { name: 'structuredClone', message: HERMES_MESSAGE },
    { name: 'TextDecoder', message: HERMES_MESSAGE },
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
  ],
};

export default defineConfig(
  globalIgnores([
    '**/build/',
    '**/dist/',
    '**/coverage/',
    '**/test-results/',
    'mobile/ios/',
    'mobile/android/',
  ]),
  {
    files: ['mobile/**/*.{js,ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    extends: [reactNativeConfig],
    // `void` marks a promise that is started on purpose and handles its own errors.
    rules: { 'no-void': 'off' },
  },
  {
    files: ['mobile/**/*.js'],
    languageOptions: { parserOptions: { requireConfigFile: false } },
  },
  {
    files: ['**/*.{ts,tsx,mjs}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{contract,server,mobile}/src/**/*.{ts,tsx}', 'mobile/App.tsx'],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{contract,mobile}/src/**/*.{ts,tsx}', 'mobile/{App.tsx,index.js}'],
    rules: HERMES_RULES,
  },
  restrictImports(
    ['contract/**/*.ts'],
    [forbidWorkspaces('server', 'mobile', 'dev')],
  ),
  restrictImports(['server/**/*.ts'], [forbidWorkspaces('mobile', 'dev')]),
  restrictModules('server/src', SERVER_MODULES, () => [
    forbidWorkspaces('mobile', 'dev'),
    TEST_CODE,
  ]),
  restrictImports(['mobile/**/*.{js,ts,tsx}'], MOBILE_RESTRICTIONS),
  restrictImports(['mobile/App.tsx'], APP_RESTRICTIONS),
  restrictModules('mobile/src', MOBILE_MODULES, name =>
    name === 'native' ? [...MOBILE_RESTRICTIONS, TEST_CODE] : APP_RESTRICTIONS,
  ),
);
