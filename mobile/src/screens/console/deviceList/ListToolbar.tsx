import type { DeviceListQuery } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconAction } from '../../../components/buttons/Action';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import { sizes, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { SelectAllChip } from './selection/SelectAllChip';
import type { DeviceSelection } from './selection/useDeviceSelection';

export type DeviceSort = DeviceListQuery['sort'];

const SORT_LABELS: Record<DeviceSort, string> = {
  name: 'By name',
  last_checkin: 'By last seen',
};

interface ListToolbarProps {
  sort: DeviceSort;
  matchCount: number | undefined;
  selection: DeviceSelection;
  onSortChange: (sort: DeviceSort) => void;
  onExport: () => void;
}

export function ListToolbar({
  sort,
  matchCount,
  selection,
  onSortChange,
  onExport,
}: ListToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      <AppText
        aria-live="polite"
        variant="section"
        color="muted"
        style={styles.count}
      >
        {matchCount !== undefined && formatCount(matchCount, 'result')}
      </AppText>
      {selection.isActive ? (
        <SelectAllChip selection={selection} />
      ) : (
        <>
          <ToolbarButton
            icon="swap-vertical"
            label={SORT_LABELS[sort]}
            onPress={() =>
              onSortChange(sort === 'name' ? 'last_checkin' : 'name')
            }
          />
          <ToolbarButton
            icon="share-outline"
            label="Export"
            onPress={onExport}
          />
        </>
      )}
    </View>
  );
}

function ToolbarButton({ icon, label, onPress }: IconAction): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name={icon} size={16} color="secondary" />
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  count: { flexGrow: 1 },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
