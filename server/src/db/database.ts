import { hash } from 'node:crypto';
import {
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  type Transaction,
} from 'kysely';
import pg from 'pg';
import { rethrowDriverError } from './errors';
import type { AccountTables } from './tables/accounts';
import type { AssetTables } from './tables/assets';
import type { AuditTables } from './tables/audit';
import type { CommandTables } from './tables/commands';
import type { DeviceTables } from './tables/devices';
import type { EnrollmentTables } from './tables/enrollment';
import type { MessageTables } from './tables/messages';
import type { MonitoringTables } from './tables/monitoring';
import type { PolicyTables } from './tables/policies';

export type Tables = AccountTables &
  AssetTables &
  AuditTables &
  DeviceTables &
  PolicyTables &
  EnrollmentTables &
  MessageTables &
  CommandTables &
  MonitoringTables;
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

interface DatabaseOptions {
  /** Each connection keeps every statement that has parameters, so the number of distinct texts must be bounded. */
  preparesStatements?: boolean;
}

async function acquireClient(
  pool: pg.Pool,
  { preparesStatements }: DatabaseOptions,
): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch(rethrowDriverError);

  function runQuery(text: string, values: unknown[]): Promise<unknown> {
    const name =
      preparesStatements && values.length > 0 ? hash('sha1', text) : undefined;
    return client.query({ name, text, values }).catch((error: Error) => {
      // After query_timeout the connection still waits for its response, and ROLLBACK would queue behind it.
      if (!(error instanceof pg.DatabaseError)) {
        void client.end();
      }
      rethrowDriverError(error);
    });
  }

  return {
    // The type also has an overload for cursors, which Kysely calls only when `cursor` is configured.
    query: runQuery as PostgresPoolClient['query'],
    release: client.release,
  };
}

export function createDatabase(
  pool: pg.Pool,
  options: DatabaseOptions = {},
): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: {
        connect: () => acquireClient(pool, options),
        end: () => pool.end(),
      },
    }),
  });
}
