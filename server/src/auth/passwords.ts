import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** Each hash takes a core and its own memory, and a wave of sign-ins must leave some of both. */
const limitHashCount = pLimit(2);

/** The library's defaults are Argon2id with 19 MiB, 2 passes and 1 lane. */
export function hashPassword(password: string): Promise<string> {
  return limitHashCount(() => hash(password.normalize()));
}

/** Takes equally long without `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return limitHashCount(() => verify(passwordHash, password.normalize()));
}
