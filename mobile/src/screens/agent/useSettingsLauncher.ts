import { useToast } from '../../context/ToastContext';
import { logError } from '../../utils/logError';

/** Some tablets lack a system settings page, so the returned function reports a failure to open one. */
export function useSettingsLauncher(): (
  openSettings: () => Promise<void>,
) => void {
  const { showToast } = useToast();
  return openSettings => {
    openSettings().catch((error: unknown) => {
      logError(error);
      showToast({
        message: 'That page could not be opened. Use the Settings app.',
        tone: 'error',
      });
    });
  };
}
