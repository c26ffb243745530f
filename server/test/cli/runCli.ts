import { startProcess } from '../support/startProcess';

/** Resolves to `{exitCode, stdout, stderr}`. `input` is piped to standard input. */
export function runCli(commandArguments, environment, input) {
  return startProcess(
    ['--import', 'tsx', 'server/src/cli/main.ts', ...commandArguments],
    environment,
    input,
  ).result;
}

/** The result of a command that fails with `message` as its only output. */
export function createFailureResult(message) {
  return { exitCode: 1, stdout: '', stderr: `${message}\n` };
}
