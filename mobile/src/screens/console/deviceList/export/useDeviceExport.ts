import type { DeviceExportQuery } from '@tabard/contract';
import { downloadDeviceExport } from '../../../../api/devices';
import { useServices } from '../../../../context/ServicesContext';
import { useApi } from '../../../../context/SessionContext';
import { useToast } from '../../../../context/ToastContext';
import { logError } from '../../../../utils/logError';

/** Without `asOfDate` it exports current values. Rejects when the download fails. */
export type ExportDevices = (asOfDate?: string) => Promise<void>;

/** Not a mutation, which would refetch every query. */
export function useDeviceExport(
  query: DeviceExportQuery,
  today: string,
): ExportDevices {
  const api = useApi();
  const { fileDownloader } = useServices();
  const { showToast } = useToast();
  return async asOfDate => {
    const path = await downloadDeviceExport(
      api,
      fileDownloader,
      { ...query, as_of: asOfDate },
      `devices-${asOfDate ?? today}.csv`,
    );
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
