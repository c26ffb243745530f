import { BULK_REQUEST_TIMEOUT_MS } from '../api/client';
import { downloadFile } from '../api/downloadFile';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { logError } from '../utils/logError';

interface ExportRequest {
  url: string;
  params: object;
  fileName: string;
}

/** Returns a function that downloads a CSV file and opens it. It rejects when the download fails. */
export function useCsvExport(): (request: ExportRequest) => Promise<void> {
  const api = useApi();
  const { fileDownloader } = useServices();
  const { showToast } = useToast();
  return async request => {
    const path = await downloadFile(api, fileDownloader, {
      ...request,
      timeout: BULK_REQUEST_TIMEOUT_MS,
    });
    try {
      // The viewer reads the file after this resolves, so it cannot be deleted here.
      await fileDownloader.openFile(path);
      showToast({ message: 'Exported', tone: 'success' });
    } catch (error) {
      logError(error);
      showToast({
        message: 'Install a spreadsheet app to open this file.',
        tone: 'error',
      });
    }
  };
}
