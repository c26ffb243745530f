import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { newPasswordSchema } from '@tabard/contract';
import { OperatorError } from '../OperatorError';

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
