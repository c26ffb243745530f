import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useStyles, type Palette } from '../../theme';
import { AppText } from '../text/AppText';

const MAX_DISPLAYED_COUNT = 99;

/** The accessible name of a control that shows a `CountBadge`. */
export function formatLabelWithCount(label: string, count: number): string {
  return count > 0 ? `${label}, ${count}` : label;
}

export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles(createStyles);
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="badge" color="inverse" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    badge: {
      minWidth: 18,
      height: 18,
      paddingHorizontal: 5,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: palette.primary,
    },
  });
}
