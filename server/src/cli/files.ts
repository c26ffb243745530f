import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { OperatorError } from '../OperatorError';

/** npm runs a script in the repository root, and passes the user's own directory as INIT_CWD. */
export function resolveUserPath(filePath: string): string {
  return resolve(process.env.INIT_CWD ?? '.', filePath);
}

export async function readUserFile(filePath: string): Promise<Buffer> {
  const bytes = await readFile(resolveUserPath(filePath)).catch(
    (error: Error) => {
      throw new OperatorError(`Cannot read ${filePath}: ${error.message}`, {
        cause: error,
      });
    },
  );
  if (bytes.length === 0) {
    throw new OperatorError(`${filePath} is empty`);
  }
  return bytes;
}
