import { writeFile } from 'node:fs/promises';
import { stringify } from 'csv-stringify/sync';
import { OperatorError } from '../OperatorError';
import type { MemberWithPassword } from './generatePasswords';

/** Creates a file that only its owner can read. Fails when `filePath` exists. */
export async function writePasswordFile(
  filePath: string,
  members: MemberWithPassword[],
): Promise<void> {
  const csvText = stringify(members, {
    columns: ['email', 'display_name', 'password'],
    header: true,
    bom: true,
    escape_formulas: true,
    quoted: true,
  });
  await writeFile(filePath, csvText, {
    flag: 'wx',
    mode: 0o600,
    flush: true,
  }).catch((error: Error) => {
    throw new OperatorError(
      `Nothing was imported, because the password file cannot be created (${error.message}). Choose another path with --password-file`,
      { cause: error },
    );
  });
}
