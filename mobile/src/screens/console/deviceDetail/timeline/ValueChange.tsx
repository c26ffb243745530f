import type { FieldChange } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/icons/Icon';
import { AppText } from '../../../../components/text/AppText';
import { radii, spacing, useStyles, type Palette } from '../../../../theme';
import { formatTrackedValue, TRACKED_FIELD_LABELS } from './trackedFields';

interface ValueChangeProps {
  change: FieldChange;
  hasFieldLabel?: boolean;
}

export function ValueChange({
  change,
  hasFieldLabel,
}: ValueChangeProps): ReactNode {
  const styles = useStyles(createStyles);
  const label = TRACKED_FIELD_LABELS[change.field];
  const oldText = formatTrackedValue(change.field, change.old_value);
  const newText = formatTrackedValue(change.field, change.new_value);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} from ${oldText} to ${newText}`}
      style={styles.change}
    >
      {hasFieldLabel && <AppText variant="caption">{label}</AppText>}
      <AppText variant="caption" color="muted" style={styles.value}>
        {oldText}
      </AppText>
      <Icon name="arrow-forward" size={14} color="muted" />
      <AppText variant="label" style={styles.value}>
        {newText}
      </AppText>
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    change: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.input,
      backgroundColor: palette.pressed,
    },
    value: { maxWidth: '100%' },
  });
}
