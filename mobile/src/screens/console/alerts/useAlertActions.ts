import type { AdminAlert } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { markAlertRead, markAllAlertsRead } from '../../../api/alerts';
import { useApi } from '../../../context/SessionContext';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useAppNavigation } from '../../../routing/useAppNavigation';

interface AlertActions {
  /** Also marks the alert read. Its identity is stable. */
  openAlert(alert: AdminAlert): void;
  markAllRead(): void;
}

export function useAlertActions(): AlertActions {
  const api = useApi();
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const { mutate: markRead } = useMutation({
    mutationFn: (alertId: string) => markAlertRead(api, alertId),
    onError: (error, alertId): void =>
      showError(error, () => markRead(alertId)),
  });
  const { mutate: markAllRead } = useMutation({
    mutationFn: () => markAllAlertsRead(api),
    onError: (error): void => showError(error, markAllRead),
  });

  const openAlert = useCallback(
    (alert: AdminAlert) => {
      if (alert.read_at === null) {
        markRead(alert.id);
      }
      if (alert.certificate_id !== null) {
        navigation.push('Policies', {
          segment: 'certificates',
          certificateId: alert.certificate_id,
        });
      } else if (alert.device_id !== null) {
        navigation.push('DeviceDetail', { deviceId: alert.device_id });
      }
    },
    [markRead, navigation],
  );

  return { openAlert, markAllRead };
}
