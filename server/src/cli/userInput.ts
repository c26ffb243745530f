import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { BYTES_PER_MEGABYTE, newPasswordSchema } from '@tabard/contract';
import { OperatorError } from '../OperatorError';

const MAX_FILE_MB = 100;

/** npm runs a script in the repository root, and passes the user's own directory as INIT_CWD. */
export function resolveUserPath(filePath: string): string {
  return resolve(process.env.INIT_CWD ?? '.', filePath);
}

export async function readUserFile(filePath: string): Promise<Buffer> {
  function throwReadError(error: Error): never {
    throw new OperatorError(`Cannot read ${filePath}: ${error.message}`, {
      cause: error,
    });
  }
  const absolutePath = resolveUserPath(filePath);
  const { size } = await stat(absolutePath).catch(throwReadError);
  if (size > MAX_FILE_MB * BYTES_PER_MEGABYTE) {
    throw new OperatorError(`${filePath} is larger than ${MAX_FILE_MB} MB`);
  }
  const bytes = await readFile(absolutePath).catch(throwReadError);
  if (bytes.length === 0) {
    throw new OperatorError(`${filePath} is empty`);
  }
  return bytes;
}

/** Reads from a hidden prompt, or the first line of standard input when that is piped. */
export async function readPassword(message: string): Promise<string> {
  if (!process.stdin.isTTY) {
    const [firstLine = ''] = (await text(process.stdin)).split(/\r?\n/);
    return firstLine;
  }
  return promptPassword({ message }, { output: process.stderr }).catch(
    (error: Error) => {
      throw error.name === 'ExitPromptError'
        ? new OperatorError('Cancelled')
        : error;
    },
  );
}

export async function readNewPassword(email: string): Promise<string> {
  const password = await readPassword(`New password for ${email}`);
  const [issue] = newPasswordSchema.safeParse(password).error?.issues ?? [];
  if (issue) {
    throw new OperatorError(`The password is not valid. ${issue.message}`);
  }
  if (
    process.stdin.isTTY &&
    (await readPassword('Repeat the password')) !== password
  ) {
    throw new OperatorError('The passwords do not match');
  }
  return password;
}
