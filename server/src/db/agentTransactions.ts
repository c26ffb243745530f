import pLimit from 'p-limit';
import type { Database, DatabaseTransaction } from './database';
import { POOL_OPTIONS } from './pools';

export const MAX_AGENT_TRANSACTIONS = POOL_OPTIONS.general.size - 4;

export type AgentTransactionRunner = <Result>(
  runStatements: (transaction: DatabaseTransaction) => Promise<Result>,
) => Promise<Result>;

/**
 * A tablet's write holds a connection for as long as a bulk action has its device locked. Writes
 * past `MAX_AGENT_TRANSACTIONS` wait in memory, so that the rest of the pool serves other requests.
 */
export function createAgentTransactionRunner(
  db: Database,
): AgentTransactionRunner {
  const limitConcurrency = pLimit(MAX_AGENT_TRANSACTIONS);
  return runStatements =>
    limitConcurrency(() => db.transaction().execute(runStatements));
}
