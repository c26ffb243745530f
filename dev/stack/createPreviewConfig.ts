import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

// React Native libraries ship their browser implementations as .web.* files, and JSX in .js files.
const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx'];
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** `serverUrl` is the app's default server, and `enrollmentCode` prefills the simulated camera. */
export function createPreviewConfig(
  serverUrl = '',
  enrollmentCode = '',
): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL('../preview', import.meta.url)),
    publicDir: '../../mobile/assets/bundled',
    logLevel: 'warn',
    plugins: [react()],
    define: {
      __DEV__: 'true',
      global: 'globalThis',
      'import.meta.env.SERVER_URL': JSON.stringify(serverUrl),
      'import.meta.env.ENROLLMENT_CODE': JSON.stringify(enrollmentCode),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
      },
    },
    build: { rolldownOptions: { moduleTypes: MODULE_TYPES } },
  };
}
