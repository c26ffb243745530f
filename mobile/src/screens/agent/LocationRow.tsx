import { LOCATION_DENIED_LABEL } from '@tabard/contract';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/rows/ListRow';
import type { RowContentProps } from '../../components/rows/RowContent';
import { useServices } from '../../context/ServicesContext';
import type { LocationStatus } from '../../location/locationReporter';
import type { LocationTracker } from '../../services/LocationTracker';
import { useSettingsLauncher } from './useSettingsLauncher';

interface StatusRow extends RowContentProps {
  openSettings?(tracker: LocationTracker): Promise<void>;
}

const UNDETERMINED_ROW: StatusRow = {
  title: 'Location reporting off',
  subtitle: 'It starts once you allow it.',
};

const STATUS_ROWS: Record<LocationStatus, StatusRow> = {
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
    openSettings: tracker => tracker.openPermissionSettings(),
  },
  disabled: {
    title: 'Location is switched off on this tablet',
    subtitle: 'A policy requires it. Switch it on in Settings.',
    iconTone: 'danger',
    openSettings: tracker => tracker.openLocationSettings(),
  },
  on: {
    title: 'Location reporting on',
    subtitle: 'Your IT administrator can see where this tablet is.',
    iconTone: 'success',
  },
};

export function LocationRow({ status }: { status: LocationStatus }): ReactNode {
  const { locationTracker } = useServices();
  const launchSettings = useSettingsLauncher();
  const { openSettings, ...content } = STATUS_ROWS[status];
  return (
    <ListRow
      {...content}
      icon="location-outline"
      onPress={
        openSettings &&
        (() => launchSettings(() => openSettings(locationTracker)))
      }
    />
  );
}
