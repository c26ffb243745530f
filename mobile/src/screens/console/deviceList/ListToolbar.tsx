import type { DeviceListQuery } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconAction } from '../../../components/buttons/Action';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import type { DeviceMatches } from '../../../queries/devices';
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
  filterChips: ReactNode;
  sort: DeviceSort;
  matchCount: number | undefined;
  selectableMatches: DeviceMatches | undefined;
  selection: DeviceSelection;
  onSortChange: (sort: DeviceSort) => void;
  onExport: () => void;
}

/** The filter chips and the list's controls, which share one line in a landscape window. */
export function ListToolbar({
  filterChips,
  sort,
  matchCount,
  selectableMatches,
  selection,
  onSortChange,
  onExport,
}: ListToolbarProps): ReactNode {
  const { hasSidebar } = useWindowLayout();
  const hasLargeText = useHasLargeText();
  const isOneLine = hasSidebar && !hasLargeText;
  return (
    <View style={isOneLine ? styles.line : styles.stack}>
      <View style={isOneLine && styles.chips}>{filterChips}</View>
      <View style={styles.controls}>
        <AppText
          aria-live="polite"
          variant="section"
          color="muted"
          style={styles.count}
        >
          {matchCount !== undefined && formatCount(matchCount, 'result')}
        </AppText>
        {selection.isActive && selectableMatches && (
          <SelectAllChip
            // Remounting drops a response for the previous filter.
            key={JSON.stringify(selectableMatches.filter)}
            matches={selectableMatches}
            selection={selection}
          />
        )}
        {!selection.isActive && (
          <View style={styles.buttons}>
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
          </View>
        )}
      </View>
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
  stack: { gap: spacing.cardGap },
  // The gap exceeds the padding that `ChipRow` scrolls through.
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  chips: { flex: 1 },
  controls: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  count: { flexGrow: 1 },
  buttons: { flexDirection: 'row', gap: spacing.lg },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
