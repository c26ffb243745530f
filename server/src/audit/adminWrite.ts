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

interface WriteScope extends Actor {
  transaction: DatabaseTransaction;
  now: Date;
}

export interface AdminWrite extends WriteScope {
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
  /** The request left everything as it was, so Activity does not list it. */
  isUnchanged?: boolean;
}

async function insertEvent(
  { transaction, orgId, userId, now }: WriteScope,
  { action, requestId }: WriteRequest,
): Promise<number> {
  const event = await transaction
    .insertInto('audit_events')
    .values({
      org_id: orgId,
      actor_user_id: userId,
      action,
      request_id: requestId,
      created_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return event.id;
}

/** A concurrent repeat of `requestId` waits for the advisory lock and then finds the first one's event. */
async function findEarlierEvent(
  { transaction, userId }: WriteScope,
  { action, requestId }: WriteRequest,
): Promise<{ result: unknown } | undefined> {
  if (requestId === undefined) {
    return undefined;
  }
  const lockName = `${action}:${userId}:${requestId}`;
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(
    transaction,
  );
  return transaction
    .selectFrom('audit_events')
    .select('result')
    .where('actor_user_id', '=', userId)
    .where('action', '=', action)
    .where('request_id', '=', requestId)
    .executeTakeFirst();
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
      subject: outcome.isUnchanged ? undefined : JSON.stringify(subject),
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

/** For the one write that `runAdminWrite` cannot wrap, because it creates the event's organisation. */
export async function recordAuditEvent(
  scope: WriteScope,
  action: AuditAction,
  outcome: WriteOutcome<unknown>,
): Promise<void> {
  const auditEventId = await insertEvent(scope, { action });
  await saveOutcome(scope.transaction, auditEventId, outcome);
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
  const tasks: AfterCommitTask[] = [];
  const result = await context.db.transaction().execute(async transaction => {
    const scope = { orgId, userId, transaction, now: context.clock.now() };
    const earlierEvent = await findEarlierEvent(scope, request);
    if (earlierEvent) {
      return earlierEvent.result as Result;
    }
    const auditEventId = await insertEvent(scope, request);
    const outcome = await applyWrite({
      ...scope,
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
