import { describeConnectionError } from '@tabard/server/src/db/pools';
import { OperatorError } from '@tabard/server/src/OperatorError';
import { runMaintenanceQuery } from '@tabard/server/test/support/temporaryDatabase';
import pg from 'pg';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

async function createDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`,
  ).catch((error: Error) => {
    throw new OperatorError(
      `Cannot create the database ${databaseName}: ${error.message}`,
      { cause: error },
    );
  });
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
  } catch (error) {
    const isMissing =
      error instanceof pg.DatabaseError &&
      error.code === UNKNOWN_DATABASE_SQLSTATE;
    if (!isMissing || !client.database) {
      throw new OperatorError(describeConnectionError(error), { cause: error });
    }
    await createDatabase(client.database);
  } finally {
    await client.end();
  }
}
