import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { LOOPBACK_HOST } from './ports';

const MOBILE_DIRECTORY = new URL('../../mobile', import.meta.url);
const CLI_PATH = fileURLToPath(
  new URL('cli.js', import.meta.resolve('react-native/package.json')),
);

/** Metro runs in a child process, which ends with this one. */
export function startMetro(port: number): void {
  const metro = spawn(
    process.execPath,
    [
      CLI_PATH,
      'start',
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--no-interactive',
    ],
    { cwd: MOBILE_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  metro.on('exit', exitCode => {
    if (exitCode) {
      console.error(
        `Metro exited with code ${exitCode}. Run "npm start --workspace mobile" to see its output.`,
      );
    }
  });
  process.on('exit', () => metro.kill());
}
