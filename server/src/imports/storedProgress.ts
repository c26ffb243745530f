import type { ImportProgress } from '@tabard/contract';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { addMilliseconds, MINUTE_MS } from '../time';
import type { ImportRequest } from './ImportRequest';

/** Hides the progress of a process that ended during an import. */
const EXPIRY_MS = MINUTE_MS;

async function saveProgress(
  { db, clock }: ServerContext,
  sessionId: string,
  progress: ImportProgress | null,
): Promise<void> {
  const row = { progress, expires_at: addMilliseconds(clock.now(), EXPIRY_MS) };
  await db
    .insertInto('import_progress')
    .values({ session_id: sessionId, ...row })
    .onConflict(conflict => conflict.column('session_id').doUpdateSet(row))
    .execute();
}

/** Stores what `action` reports, so that every server process can return it. */
export async function runWithStoredProgress<Result>(
  context: ServerContext,
  sessionId: string,
  action: (reportProgress: ImportRequest['reportProgress']) => Promise<Result>,
): Promise<Result> {
  const writeQueue = pLimit(1);
  // `action` does not wait for a write, which needs a second connection while its transaction holds one.
  function queueWrite(progress: ImportProgress | null): Promise<void> {
    writeQueue.clearQueue();
    return writeQueue(saveProgress, context, sessionId, progress).catch(
      (error: unknown) =>
        context.logger.warn({ err: error }, 'Saving import progress failed'),
    );
  }
  return action(queueWrite).finally(() => queueWrite(null));
}

export async function getStoredProgress(
  { db, clock }: ServerContext,
  sessionId: string,
): Promise<ImportProgress | null> {
  const row = await db
    .selectFrom('import_progress')
    .select('progress')
    .where('session_id', '=', sessionId)
    .where('expires_at', '>', clock.now().toISOString())
    .executeTakeFirst();
  return row?.progress ?? null;
}
