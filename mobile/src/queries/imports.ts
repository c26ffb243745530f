import type {
  ImportFile,
  ImportPreview,
  ImportProgress,
  ImportResult,
  NewImport,
} from '@tabard/contract';
import { useQuery } from '@tanstack/react-query';
import { createImport, getImportStatus, previewImport } from '../api/imports';
import { useApi } from '../context/SessionContext';
import { POLLING_KEY } from './polling';
import { useWrite, type Write } from './useWrite';

export const PROGRESS_INTERVAL_MS = 1000;

/** Not a query, which would upload the file again at each refetch. */
export function usePreviewImport(): (
  file: ImportFile,
) => Promise<ImportPreview> {
  const api = useApi();
  return file => previewImport(api, file);
}

export function useCreateImport(): Write<NewImport, ImportResult> {
  return useWrite((api, newImport, requestId) =>
    createImport(api, { ...newImport, request_id: requestId }),
  );
}

/** The progress of the caller's running import or preview. Null until the server reports any. */
export function useImportProgress(): ImportProgress | null {
  const api = useApi();
  const { data = null } = useQuery({
    queryKey: [POLLING_KEY, 'importProgress'],
    // Only the server process that runs the import knows its progress.
    queryFn: async ({ client, queryKey }) =>
      (await getImportStatus(api)).progress ??
      client.getQueryData<ImportProgress>(queryKey) ??
      null,
    refetchInterval: PROGRESS_INTERVAL_MS,
    gcTime: 0,
  });
  return data;
}
