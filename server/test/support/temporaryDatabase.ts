import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { describeConnectionError } from '../../src/db/pools';
import { OperatorError } from '../../src/OperatorError';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** The address of `databaseName` on the server that DATABASE_URL names, or else on localhost. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

export async function runMaintenanceQuery(
  statement: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: unknown) => {
    throw new OperatorError(describeConnectionError(error), { cause: error });
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `tabard_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceQuery(`CREATE DATABASE ${databaseName}`);
  return {
    url: getDatabaseUrl(databaseName),
    async drop() {
      await runMaintenanceQuery(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
