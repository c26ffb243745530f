import {
  importPreviewSchema,
  importResultSchema,
  importStatusSchema,
  type ImportFile,
  type ImportPreview,
  type ImportResult,
  type ImportStatus,
  type NewImport,
} from '@tabard/contract';
import type { ApiClient } from './client';
import { parseBody } from './responses';

// The server hashes a password for each new member.
const IMPORT_TIMEOUT_MS = 600_000;

export async function previewImport(
  api: ApiClient,
  file: ImportFile,
): Promise<ImportPreview> {
  const response = await api.post('/imports/preview', file, {
    timeout: IMPORT_TIMEOUT_MS,
  });
  return parseBody(importPreviewSchema, response);
}

export async function createImport(
  api: ApiClient,
  newImport: NewImport,
): Promise<ImportResult> {
  const response = await api.post('/imports', newImport, {
    timeout: IMPORT_TIMEOUT_MS,
  });
  return parseBody(importResultSchema, response);
}

export async function getImportStatus(api: ApiClient): Promise<ImportStatus> {
  const response = await api.get('/imports/status');
  return parseBody(importStatusSchema, response);
}
