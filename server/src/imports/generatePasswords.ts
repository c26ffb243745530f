import { randomInt } from 'node:crypto';
import { hashPassword } from '../auth/passwords';
import type { ImportRequest } from './ImportRequest';
import type { MemberFields } from './planMemberImport';

// Letters only, so that no spreadsheet reads a password as a number, a date or a formula.
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz';
const PASSWORD_TEMPLATE = 'xxxx-xxxx-xxxx-xxxx';
const HASH_BATCH_SIZE = 250;

export interface MemberWithPassword extends MemberFields {
  password: string;
  password_hash: string;
}

async function addPassword(member: MemberFields): Promise<MemberWithPassword> {
  const password = PASSWORD_TEMPLATE.replaceAll('x', () =>
    PASSWORD_ALPHABET.charAt(randomInt(PASSWORD_ALPHABET.length)),
  );
  return { ...member, password, password_hash: await hashPassword(password) };
}

/** The hashes of a batch run in parallel on Node's thread pool. */
export async function generatePasswords(
  members: readonly MemberFields[],
  reportProgress: ImportRequest['reportProgress'],
): Promise<MemberWithPassword[]> {
  const results: MemberWithPassword[] = [];
  for (let offset = 0; offset < members.length; offset += HASH_BATCH_SIZE) {
    const batch = members.slice(offset, offset + HASH_BATCH_SIZE);
    results.push(...(await Promise.all(batch.map(addPassword))));
    reportProgress(
      `Generating passwords: ${results.length} of ${members.length}`,
    );
  }
  return results;
}
