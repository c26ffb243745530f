import type { AuditAction, AuditChange, AuditSubject } from '@tabard/contract';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';

export interface Actor {
  orgId: string;
  /** Null for the command line. */
  userId: string | null;
}

type AfterCommitTask = (context: ServerContext) => Promise<void>;

export interface AdminWrite extends Actor {
  transaction: DatabaseTransaction;
  now: Date;
  auditEventId: number;
  /** `runAdminWrite` awaits `task`. Its failure is only logged, because the write has succeeded. */
  afterCommit(task: AfterCommitTask): void;
}

interface WriteRequest {
  action: AuditAction;
  requestId?: string;
}

export interface WriteOutcome<Result> {
  /** Stored as JSON for a repeated request: ids and counts, but no secret or personal data. */
  result: Result;
  subject: AuditSubject;
  changes?: AuditChange[];
  /** Other records whose Activity lists the event, such as the policies of an assignment. */
  relatedIds?: readonly string[];
  /** The number of commands that were inserted with this write's `auditEventId`. */
  commandCount?: number;
}

/** Returns undefined for a repeated `requestId`, after waiting for its first transaction to commit. */
async function insertEvent(
  transaction: DatabaseTransaction,
  { orgId, userId }: Actor,
  { action, requestId }: WriteRequest,
  now: Date,
): Promise<number | undefined> {
  const event = await transaction
    .insertInto('audit_events')
    .values({
      org_id: orgId,
      actor_user_id: userId,
      action,
      request_id: requestId,
      created_at: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return event?.id;
}

async function getStoredResult<Result>(
  transaction: DatabaseTransaction,
  { userId }: Actor,
  { action, requestId }: WriteRequest,
): Promise<Result> {
  const { result } = await transaction
    .selectFrom('audit_events')
    .select('result')
    .where('actor_user_id', '=', userId)
    .where('action', '=', action)
    .where('request_id', '=', requestId ?? null)
    .executeTakeFirstOrThrow();
  return result as Result;
}

async function saveOutcome(
  transaction: DatabaseTransaction,
  auditEventId: number,
  outcome: WriteOutcome<unknown>,
): Promise<void> {
  const { subject, changes = [], relatedIds = [], result = null } = outcome;
  await transaction
    .updateTable('audit_events')
    .set({
      subject: JSON.stringify(subject),
      changes: JSON.stringify(changes),
      result: JSON.stringify(result),
      command_count: outcome.commandCount,
    })
    .where('id', '=', auditEventId)
    .execute();
  await sql`
    INSERT INTO audit_event_subjects (subject_id, audit_event_id)
    SELECT DISTINCT subject_id, ${auditEventId}::bigint
    FROM unnest(${[subject.id, ...relatedIds]}::text[]) AS subject_id
    WHERE subject_id IS NOT NULL
  `.execute(transaction);
}

/**
 * Commits `applyWrite` and its audit event in one transaction, and returns its `result`. When the
 * same actor repeats an action's `requestId`, it returns the first `result` and writes nothing.
 */
export async function runAdminWrite<Result>(
  context: ServerContext,
  { orgId, userId }: Actor,
  request: WriteRequest,
  applyWrite: (write: AdminWrite) => Promise<WriteOutcome<Result>>,
): Promise<Result> {
  const actor = { orgId, userId };
  const tasks: AfterCommitTask[] = [];
  const result = await context.db.transaction().execute(async transaction => {
    const now = context.clock.now();
    const auditEventId = await insertEvent(transaction, actor, request, now);
    if (auditEventId === undefined) {
      return getStoredResult<Result>(transaction, actor, request);
    }
    const outcome = await applyWrite({
      ...actor,
      transaction,
      now,
      auditEventId,
      afterCommit: task => tasks.push(task),
    });
    await saveOutcome(transaction, auditEventId, outcome);
    return outcome.result;
  });
  for (const runTask of tasks) {
    await runTask(context).catch((error: unknown) =>
      context.logger.error(
        { err: error, action: request.action },
        'Task after commit failed',
      ),
    );
  }
  return result;
}
