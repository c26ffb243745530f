import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/icons/Icon';
import {
  CountBadge,
  formatLabelWithCount,
} from '../../components/icons/CountBadge';
import { AppText } from '../../components/text/AppText';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import type { TabItem } from './useTabItems';

interface SidebarGroupProps {
  label: string;
  items: TabItem[];
}

export function SidebarGroup({ label, items }: SidebarGroupProps): ReactNode {
  const styles = useStyles(createStyles);
  if (items.length === 0) {
    return null;
  }
  return (
    <View role="tablist" aria-label={label}>
      <AppText variant="badge" color="muted" style={styles.groupLabel}>
        {label}
      </AppText>
      {items.map(item => (
        <Touchable
          key={item.name}
          role="tab"
          aria-label={formatLabelWithCount(item.label, item.count)}
          aria-selected={item.isSelected}
          feedback="highlight"
          onPress={item.onPress}
          style={[styles.row, item.isSelected && styles.selectedRow]}
        >
          <Icon name={item.icon} size={21} />
          <AppText variant="row" style={styles.rowLabel}>
            {item.label}
          </AppText>
          <CountBadge count={item.count} />
        </Touchable>
      ))}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    groupLabel: {
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.sm,
      letterSpacing: 0.8,
      textTransform: 'uppercase',
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.cardGap,
      padding: spacing.md,
      borderRadius: radii.card,
    },
    selectedRow: { backgroundColor: palette.selected },
    rowLabel: { flex: 1 },
  });
}
