import { randomUUID } from 'node:crypto';
import {
  importFileSchema,
  importPreviewSchema,
  importResultSchema,
  importStatusSchema,
  MAX_IMPORT_FILE_BYTES,
  MAX_PREVIEW_ROWS,
  newImportSchema,
  type ImportPreview,
  type ImportProgress,
  type ImportResult,
  type NewImport,
} from '@tabard/contract';
import pLimit from 'p-limit';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import { listStoredPasswords, storePasswords } from './members/passwords';
import { runImport } from './runImport';

/** Above the base64 size of the largest file, so that a slightly larger one gets the schema's message. */
const MAX_BODY_BYTES = 1.4 * MAX_IMPORT_FILE_BYTES;
// Each import holds its file in memory, and a running one holds a database connection.
const MAX_RUNNING_IMPORTS = 2;
const MAX_WAITING_IMPORTS = 2;

export function registerImportRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  const limit = pLimit(MAX_RUNNING_IMPORTS);
  const progressBySessionId = new Map<string, ImportProgress>();

  async function runSessionImport(
    session: Session,
    { content_base64, request_id = randomUUID(), ...options }: NewImport,
    isDryRun: boolean,
  ): Promise<ImportPreview & Pick<ImportResult, 'passwords'>> {
    if (limit.pendingCount >= MAX_WAITING_IMPORTS) {
      throw new ApiError(
        'rate_limited',
        'Other imports are still running. Try again in a minute.',
      );
    }
    const passwordKey = { user_id: session.userId, request_id };
    const preview = await limit(() =>
      runImport(context, {
        ...options,
        request_id,
        isDryRun,
        actor: session,
        csvBytes: Buffer.from(content_base64, 'base64'),
        maxListedRows: MAX_PREVIEW_ROWS,
        reportProgress: progress =>
          progressBySessionId.set(session.id, progress),
        savePasswords: (passwords, write) =>
          storePasswords(context, write, passwordKey, passwords),
      }),
    ).finally(() => progressBySessionId.delete(session.id));
    return {
      ...preview,
      passwords: await listStoredPasswords(context, passwordKey),
    };
  }

  app.post(
    '/imports/preview',
    {
      config: { access: 'admin' },
      bodyLimit: MAX_BODY_BYTES,
      schema: {
        summary: 'Report what importing a CSV file would do, and write nothing',
        body: importFileSchema,
        response: { 200: importPreviewSchema },
      },
    },
    ({ session, body }) => runSessionImport(session, body, true),
  );

  app.post(
    '/imports',
    {
      config: { access: 'admin' },
      bodyLimit: MAX_BODY_BYTES,
      schema: {
        summary: 'Import assets, members or data use from a CSV file',
        body: newImportSchema,
        response: { 200: importResultSchema },
      },
    },
    ({ session, body }) => runSessionImport(session, body, false),
  );

  app.get(
    '/imports/status',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Get the progress of the caller's running import or preview",
        response: { 200: importStatusSchema },
      },
    },
    async ({ session }) => ({
      progress: progressBySessionId.get(session.id) ?? null,
    }),
  );
}
