import { LOCATION_DENIED_LABEL } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import type { RowContentProps } from '../../../components/rows/RowContent';
import { useServices } from '../../../context/ServicesContext';
import { useLocationStatus } from '../../../hooks/agentHooks';
import type { LocationStatus } from '../../../location/locationReporter';
import { useSettingsLauncher } from '../useSettingsLauncher';

const UNDETERMINED_ROW: RowContentProps = {
  title: 'Location reporting off',
  subtitle: 'It starts once you allow it.',
};

const STATUS_ROWS: Record<LocationStatus, RowContentProps> = {
  off: {
    title: 'Location reporting off',
    subtitle: 'No policy asks for your location.',
  },
  needs_permission: UNDETERMINED_ROW,
  requesting: UNDETERMINED_ROW,
  denied: {
    title: LOCATION_DENIED_LABEL,
    subtitle: 'A policy requires it. Allow it in Settings.',
    iconTone: 'danger',
  },
  on: {
    title: 'Location reporting on',
    subtitle: 'Your IT administrator can see where this tablet is.',
    iconTone: 'success',
  },
};

export function LocationRow(): ReactNode {
  const locationStatus = useLocationStatus();
  const { locationTracker } = useServices();
  const launchSettings = useSettingsLauncher();
  return (
    <ListRow
      {...STATUS_ROWS[locationStatus]}
      icon="location-outline"
      onPress={
        locationStatus === 'denied'
          ? () => launchSettings(() => locationTracker.openPermissionSettings())
          : undefined
      }
    />
  );
}
