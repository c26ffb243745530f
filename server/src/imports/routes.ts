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
  type ImportResult,
  type NewImport,
} from '@tabard/contract';
import pLimit from 'p-limit';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import type { ApiServer } from '../http/ApiServer';
import { decodeText } from './csv/records';
import { listStoredPasswords, storePasswords } from './members/passwords';
import { runImport } from './runImport';
import { getStoredProgress, runWithStoredProgress } from './storedProgress';

/** Above the base64 size of the largest file, so that a slightly larger one gets the schema's message. */
const MAX_BODY_BYTES = 1.4 * MAX_IMPORT_FILE_BYTES;
// Each import holds its file in memory, and a running one holds a database connection.
const MAX_RUNNING_IMPORTS = 2;
const MAX_WAITING_IMPORTS = 2;

/** Removes the file from `body`, which stays in memory until the response. */
function takeFileText(body: NewImport): string {
  const bytes = Buffer.from(body.content_base64, 'base64');
  body.content_base64 = '';
  return decodeText(bytes);
}

export function registerImportRoutes(
  app: ApiServer,
  context: ServerContext,
): void {
  const limit = pLimit(MAX_RUNNING_IMPORTS);

  async function runSessionImport(
    session: Session,
    body: NewImport,
    isDryRun: boolean,
  ): Promise<ImportPreview & Pick<ImportResult, 'passwords'>> {
    if (limit.pendingCount >= MAX_WAITING_IMPORTS) {
      throw new ApiError(
        'rate_limited',
        'Other imports are still running. Try again in a minute.',
      );
    }
    const csvText = takeFileText(body);
    const { request_id = randomUUID() } = body;
    const passwordKey = { user_id: session.userId, request_id };
    const preview = await limit(() =>
      runWithStoredProgress(context, session.id, reportProgress =>
        runImport(context, {
          ...body,
          request_id,
          isDryRun,
          actor: session,
          csvText,
          maxListedRows: MAX_PREVIEW_ROWS,
          reportProgress,
          savePasswords: (passwords, write) =>
            storePasswords(context, write, passwordKey, passwords),
        }),
      ),
    );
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
      progress: await getStoredProgress(context, session.id),
    }),
  );
}
