import type { FleetSummary } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../../components/buttons/Touchable';
import { StatusBadge } from '../../../../components/status/StatusBadge';
import { formatCount } from '../../../../utils/formatNumber';
import { buildStatusOption } from './filterOptions';
import type { DeviceFilters } from './useDeviceFilters';

interface UnenrollRequestChipProps {
  summary: FleetSummary;
  filters: DeviceFilters;
}

/** Present while an employee waits for an admin's answer. */
export function UnenrollRequestChip({
  summary,
  filters,
}: UnenrollRequestChipProps): ReactNode {
  const option = buildStatusOption(summary, 'retire_requested');
  return (
    option.count > 0 && (
      <Touchable
        onPress={() => filters.setOption('status', option)}
        style={styles.chip}
      >
        <StatusBadge
          label={formatCount(option.count, 'unenroll request')}
          tone="warning"
          icon="exit-outline"
          isLarge
        />
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({ chip: { justifyContent: 'center' } });
