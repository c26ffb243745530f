import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

export const REPOSITORY_ROOT = fileURLToPath(
  new URL('../../..', import.meta.url),
);

/**
 * Starts Node in the repository's root, with only the variables of `environment`.
 * `result` resolves to `{exitCode, stdout, stderr}`. The process is killed when the test finishes.
 */
export function startProcess(nodeArguments, environment, input = '') {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY_ROOT,
    env: {
      HOME: process.env.HOME,
      PGPASSWORD: process.env.PGPASSWORD,
      PGPORT: process.env.PGPORT,
      ...environment,
    },
  });
  const output = { stdout: '', stderr: '' };
  for (const streamName of ['stdout', 'stderr']) {
    child[streamName].setEncoding('utf8').on('data', text => {
      output[streamName] += text;
    });
  }
  child.stdin.end(input);
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    ...output,
  }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await result;
  });
  return { child, output, result };
}
