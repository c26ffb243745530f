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

/** A module of server/src imports only the modules that follow it here, so no two import each other. */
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
  ['logger', 'OperatorError', 'groupBy', 'time'],
].flat();

/** Every module imports context.ts for its type, and context.ts itself imports from `auth` on. */
function restrictServerImports(entry) {
  const name = entry.name.replace(/\.ts$/, '');
  const index = SERVER_MODULES.indexOf(name === 'context' ? 'auth' : name);
  if (index === -1) {
    throw new Error(`Add server/src/${name} to SERVER_MODULES`);
  }
  const [glob, rootPattern] = entry.isDirectory()
    ? [`${name}/**/*.ts`, '(\\.\\./)+']
    : [entry.name, '\\./'];
  const higherModules = {
    regex: `^${rootPattern}(${SERVER_MODULES.slice(0, index).join('|')})(/|$)`,
    message: `${name} imports only the modules after it in SERVER_MODULES.`,
  };
  return restrictImports(
    [`server/src/${glob}`],
    [forbidWorkspaces('mobile', 'dev'), TEST_CODE, higherModules],
  );
}

const SERVER_RESTRICTIONS = readdirSync(
  new URL('server/src', import.meta.url),
  { withFileTypes: true },
)
  .filter(entry => !entry.name.startsWith('.'))
  .map(restrictServerImports);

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
  SERVER_RESTRICTIONS,
  restrictImports(['mobile/**/*.{js,ts,tsx}'], MOBILE_RESTRICTIONS),
  restrictImports(
    ['mobile/src/**/*.{ts,tsx}', 'mobile/App.tsx'],
    [
      ...MOBILE_RESTRICTIONS,
      TEST_CODE,
      NATIVE_ONLY_LIBRARIES,
      NATIVE_IMPLEMENTATIONS,
    ],
  ),
  restrictImports(
    ['mobile/src/native/**/*.{ts,tsx}'],
    [...MOBILE_RESTRICTIONS, TEST_CODE],
  ),
);
