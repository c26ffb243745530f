import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { BreakableText } from '../text/BreakableText';

interface ValueChangeProps {
  /** The field's name. Only screen readers get it, unless `hasLabel` is set. */
  label: string;
  /** Undefined for a field's first value. */
  oldText: string | undefined;
  newText: string;
  hasLabel?: boolean;
}

export function ValueChange({
  label,
  oldText,
  newText,
  hasLabel,
}: ValueChangeProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="group"
      aria-label={
        oldText === undefined
          ? `${label}: ${newText}`
          : `${label} from ${oldText} to ${newText}`
      }
      style={styles.change}
    >
      {hasLabel && (
        <AppText variant="caption" style={styles.value}>
          {label}
        </AppText>
      )}
      {oldText !== undefined && (
        <>
          <BreakableText variant="caption" color="muted" style={styles.value}>
            {oldText}
          </BreakableText>
          <Icon name="arrow-forward" size={14} color="muted" />
        </>
      )}
      <BreakableText variant="label" style={styles.value}>
        {newText}
      </BreakableText>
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
