import { randomInt } from 'node:crypto';
import type { GeneratedPassword } from '@tabard/contract';
import pLimit from 'p-limit';
import type { AdminWrite } from '../../audit/adminWrite';
import { hashPassword } from '../../auth/passwords';
import type { ServerContext } from '../../context';
import { decryptBytes, encryptBytes } from '../../encryption/cipher';
import type { ScheduledJob } from '../../jobs/startJobs';
import { addMilliseconds, MINUTE_MS } from '../../time';
import type { ImportRequest } from '../ImportRequest';
import { findStoredMembers, type MemberAddition } from './planMembers';

// Letters only, so that no spreadsheet reads a password as a number, a date or a formula.
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz';
const PASSWORD_TEMPLATE = 'xxxx-xxxx-xxxx-xxxx';
/** Keeps the queue of hashes short, because sign-ins wait in the same one. */
const CONCURRENT_HASH_COUNT = 3;
const RETENTION_MS = 60 * MINUTE_MS;

export interface MemberWithPassword extends MemberAddition {
  password: string;
  password_hash: string;
}

/** Identifies the request whose response carries the passwords. */
interface PasswordKey {
  user_id: string;
  request_id: string;
}

export function generatePasswords(
  members: readonly MemberAddition[],
  reportProgress: ImportRequest['reportProgress'],
): Promise<MemberWithPassword[]> {
  let doneCount = 0;
  return pLimit(CONCURRENT_HASH_COUNT).map(members, async member => {
    const password = PASSWORD_TEMPLATE.replaceAll('x', () =>
      PASSWORD_ALPHABET.charAt(randomInt(PASSWORD_ALPHABET.length)),
    );
    const password_hash = await hashPassword(password);
    doneCount += 1;
    reportProgress({
      label: 'Generating passwords',
      done_count: doneCount,
      total_count: members.length,
    });
    return { ...member, password, password_hash };
  });
}

/** Keeps the passwords for `RETENTION_MS`, so that a lost response does not lose them. */
export async function storePasswords(
  { config }: ServerContext,
  { transaction, now }: AdminWrite,
  key: PasswordKey,
  passwords: GeneratedPassword[],
): Promise<void> {
  await transaction
    .insertInto('import_passwords')
    .values({
      ...key,
      encrypted_passwords: encryptBytes(
        config.encryptionKey,
        Buffer.from(JSON.stringify(passwords)),
      ),
      expires_at: addMilliseconds(now, RETENTION_MS),
    })
    .execute();
}

/** Leaves out an address that no member has any more, as after an erasure. */
export async function listStoredPasswords(
  { db, config, clock }: ServerContext,
  key: PasswordKey,
): Promise<GeneratedPassword[]> {
  const row = await db
    .selectFrom('import_passwords')
    .select('encrypted_passwords')
    .where(eb => eb.and(key))
    .where('expires_at', '>', clock.now().toISOString())
    .executeTakeFirst();
  if (!row) {
    return [];
  }
  const passwords: GeneratedPassword[] = JSON.parse(
    decryptBytes(config.encryptionKey, row.encrypted_passwords).toString(),
  );
  const members = await findStoredMembers(
    db,
    passwords.map(({ email }) => email),
  );
  return passwords.filter(({ email }) => members.has(email));
}

export const IMPORT_PASSWORD_JOB: ScheduledJob = {
  name: 'delete-expired-import-passwords',
  cron: '*/15 * * * *',
  async run({ db, clock }) {
    await db
      .deleteFrom('import_passwords')
      .where('expires_at', '<=', clock.now().toISOString())
      .execute();
  },
};
