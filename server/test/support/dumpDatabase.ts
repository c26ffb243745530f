import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Returns the output of pg_dump as SQL text. */
export async function dumpDatabase(databaseUrl) {
  const { stdout } = await promisify(execFile)('pg_dump', [databaseUrl], {
    maxBuffer: Infinity,
  });
  return stdout;
}
